// Bundled by scripts/web/service-worker.mjs.
import { cacheNames, clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const SHELL_FILES: PrecacheEntry[];
/** The DOM's types and a service worker's cannot be in one project, so these are the parts in use. */
declare const self: {
  addEventListener(type: 'install', listener: (event: ExtendableEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { matchAll(options: { includeUncontrolled: true }): Promise<unknown[]> };
  registration: ServiceWorkerRegistration;
};
type ExtendableEvent = Parameters<PrecacheController['install']>[0];

const API = /^\/(shares|health)(\/|\?|$)/;
const BUILT_FILES = /^\/(_expo|assets|speech)\//;

const shell = new PrecacheController();
shell.addToCacheList(SHELL_FILES);
const servePage = shell.createHandlerBoundToURL('/index.html');

// A new version takes over once it is whole, so the next load gets it. Open pages go on with the old one's files.
self.addEventListener('install', (event) => {
  shell.install(event);
  self.skipWaiting();
});
clientsClaim();

async function dropOldVersions(event: ExtendableEvent): Promise<void> {
  const openPages = await self.clients.matchAll({ includeUncontrolled: true });
  if (openPages.length > 0 || self.registration.installing || self.registration.waiting) return;
  await shell.activate(event);
}

registerRoute(new PrecacheRoute(shell, { directoryIndex: '', cleanURLs: false }));
registerRoute(
  new NavigationRoute(
    (options) => {
      options.event.waitUntil(dropOldVersions(options.event));
      return servePage(options);
    },
    { denylist: [API] },
  ),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && BUILT_FILES.test(url.pathname),
  async ({ request }) => (await caches.match(request, { cacheName: cacheNames.precache })) ?? fetch(request),
);
