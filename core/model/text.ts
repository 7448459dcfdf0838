import { Problem } from './problem';

/** Typed text as it is stored: composed, on one line, single-spaced. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function exceeds(text: string, limit: number): boolean {
  return text.length > limit && (text.length > 2 * limit || [...text].length > limit);
}

/** Tidied, or null if nothing is left. It applies the server's own limit, so that no saved text is refused later. */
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
