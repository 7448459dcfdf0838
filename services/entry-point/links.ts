import type { EntryCommand } from './types';

/** Reads `capture` and `add?text=…`, given what follows the app's scheme or the web origin. */
export function commandForPath(path: string): EntryCommand | null {
  const [, name, query] = /^\/*(capture|add)\/?(?:\?([^#]*))?(?:#|$)/i.exec(path) ?? [];
  if (!name) return null;
  if (name.toLowerCase() === 'capture') return { kind: 'capture' };
  const text = new URLSearchParams(query).get('text')?.trim();
  return text ? { kind: 'propose', text } : { kind: 'capture' };
}
