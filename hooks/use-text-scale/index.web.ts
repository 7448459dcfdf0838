import { useSyncExternalStore } from 'react';

const NORMAL_PX = 16;
const listeners = new Set<() => void>();
const read = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / NORMAL_PX;
let scale = read();

// Browsers announce no change of text size, but a box that is 1rem wide changes with it.
const probe = document.body.appendChild(document.createElement('div'));
Object.assign(probe.style, { position: 'fixed', width: '1rem', height: '0' });
new ResizeObserver(() => {
  scale = read();
  listeners.forEach((listener) => listener());
}).observe(probe);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The browser's text size, where 1 is normal. */
export function useTextScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
