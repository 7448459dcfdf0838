import type { Browser } from './types';

export const browser: Browser = { isAtInvite: false, savesData: false, keepsLists: true, iosWindow: null };
