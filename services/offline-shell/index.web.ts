const ignore = (): void => {};

/** Keeps the app and its lists for use with no signal. Call it after first paint, since it downloads the whole app. */
export function startOfflineShell(): void {
  // The development server has no service worker, and an insecure page may not have one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  // The app works without either, and the next visit asks again.
  navigator.storage.persist().catch(ignore);
  navigator.serviceWorker.register('/service-worker.js').then(checkForUpdates, ignore);
}

/** Browsers look for a new version when a page loads, but an app on the home screen can stay loaded for weeks. */
function checkForUpdates(registration: ServiceWorkerRegistration): void {
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') registration.update().catch(ignore);
  });
}
