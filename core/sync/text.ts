import { Problem } from './problem';

/** One line with single spaces, or null if nothing is left. The server takes whatever this lets through. */
export function optionalText(text: string | null, limit: number): string | null {
  const clean = (text ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
  if ([...clean].length > limit) throw new Problem('invalid');
  return clean || null;
}

export function requiredText(text: string, limit: number): string {
  const clean = optionalText(text, limit);
  if (clean === null) throw new Problem('invalid');
  return clean;
}
