import type { Address } from './types';

export const address: Address = {
  server: location.origin,
  openedAt: location.href,
  openInApp: (inviteLink) => location.assign(`voiceshoppinglist://join?link=${encodeURIComponent(inviteLink)}`),
  openSettings: null,
};

// An invite's secret is in the fragment, and a browser loads nothing when only that changes.
addEventListener('hashchange', () => location.reload());
