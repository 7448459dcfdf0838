import type { Address } from './types';

export const address: Address = {
  server: location.origin,
  openedAt: location.href,
  openInApp: (inviteLink) => location.assign(`voiceshoppinglist://join?link=${encodeURIComponent(inviteLink)}`),
  openSettings: null,
};
