const CACHE_NAME = 'speech-model';

async function load(url: string, cache: Cache | null): Promise<Uint8Array> {
  const kept = await cache?.match(url);
  if (kept) return new Uint8Array(await kept.arrayBuffer());
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  // With no room to keep it, speech still works while there is a signal.
  await cache?.put(url, new Response(bytes)).catch(() => {});
  return bytes;
}

/**
 * Fetches the large files once, and keeps them for use with no signal in place of any older ones. The service worker
 * leaves them alone, so that the lists are ready offline long before 23 MB have arrived.
 */
export async function loadModelFiles(urls: readonly string[]): Promise<Uint8Array[]> {
  const cache = await caches.open(CACHE_NAME).catch(() => null);
  for (const request of (await cache?.keys()) ?? []) {
    if (!urls.includes(new URL(request.url).pathname)) await cache?.delete(request);
  }
  return Promise.all(urls.map((url) => load(url, cache)));
}
