import { exceeds, tidy } from '../model/text';
import { Problem } from './problem';

/** Tidied, or null if nothing is left. The server takes whatever this lets through. */
export function optionalText(text: string | null, limit: number): string | null {
  const clean = tidy(text ?? '');
  if (exceeds(clean, limit)) throw new Problem('invalid');
  return clean || null;
}

export function requiredText(text: string, limit: number): string {
  const clean = optionalText(text, limit);
  if (clean === null) throw new Problem('invalid');
  return clean;
}
