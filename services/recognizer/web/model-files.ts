import type { Progress } from './messages';

export interface ModelFile {
  url: string;
  /** In bytes. A response gives only its compressed length. */
  size: number;
}

const CACHE_NAME = 'speech-model';
/** A download that brings nothing for this long is given up, so that the next capture can try again. */
const STALL_MS = 30_000;

/**
 * Fetches the large files once, and keeps them for use with no signal in place of any older ones. The service worker
 * leaves them alone, so that the lists are ready offline long before these have arrived.
 */
export async function loadModelFiles<Name extends string>(
  files: Record<Name, ModelFile>,
  onProgress: (progress: Progress) => void,
): Promise<Record<Name, Uint8Array>> {
  const wanted = Object.entries<ModelFile>(files);
  const cache = await caches.open(CACHE_NAME).catch(() => null);
  for (const request of (await cache?.keys()) ?? []) {
    if (!wanted.some(([, { url }]) => request.url.endsWith(url))) await cache?.delete(request);
  }

  const total = wanted.reduce((sum, [, { size }]) => sum + size, 0);
  const stall = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let arrived = 0;

  function receive(bytes: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), STALL_MS);
    onProgress((arrived += bytes) / total);
  }

  async function load({ url, size }: ModelFile): Promise<Uint8Array> {
    const kept = await cache?.match(url);
    if (kept) {
      arrived += size;
      return new Uint8Array(await kept.arrayBuffer());
    }
    receive(0);
    const response = await fetch(url, { signal: stall.signal });
    const reader = response.body!.getReader();
    const bytes = new Uint8Array(size);
    let filled = 0;
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      bytes.set(part.value, filled);
      filled += part.value.length;
      receive(part.value.length);
    }
    if (filled !== size) throw new Error(`${url} answered ${response.status} with ${filled} of ${size} bytes`);
    // With no room to keep it, speech still works while there is a signal.
    await cache?.put(url, new Response(bytes)).catch(() => {});
    return bytes;
  }

  const loaded = await Promise.all(wanted.map(async ([name, file]) => [name, await load(file)]));
  clearTimeout(timer);
  onProgress(null);
  return Object.fromEntries(loaded);
}
