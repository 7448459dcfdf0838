import type { Browser } from './types';

const { userAgent, maxTouchPoints, standalone, connection } = navigator as Navigator & {
  standalone?: boolean;
  connection?: { saveData: boolean };
};

// An iPad calls itself a Mac.
const isIos = /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);

export const browser: Browser = {
  isAtInvite: /^\/join(\/|$)/.test(location.pathname),
  savesData: connection?.saveData ?? false,
  keepsLists: true,
  iosWindow: isIos ? (standalone ? 'home-screen' : 'tab') : null,
};
