import type * as Parts from './parts';

let parts: typeof Parts | undefined;

/** Every screen but Join waits for `loadLanguage`, and so does a start by any link but an invite. */
export function language(): typeof Parts {
  if (!parts) throw new Error('The parser has not been loaded');
  return parts;
}

export async function loadLanguage(): Promise<void> {
  parts = await import('./parts');
}
