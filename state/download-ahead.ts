import { when } from 'mobx';
import { browser } from '../services/browser';
import { startOfflineShell } from '../services/offline-shell';
import type { AppState } from '.';

/** Long enough for the first page to be drawn and touched before anything is downloaded. */
const SETTLE_MS = 600;

/** Fetches what later visits and the first capture will need. */
export function downloadAhead({ capture, settings }: AppState): void {
  const { hasSpoken, cameByInvite } = settings.current;
  // The speech model is ten times the rest of the app. A Home Screen app cannot tell whether an invite led to it.
  const sparesData = cameByInvite || browser.savesData || !browser.keepsLists || browser.iosWindow === 'home-screen';
  setTimeout(() => {
    if (browser.keepsLists) startOfflineShell();
    if (hasSpoken || !sparesData) capture.warmUp();
  }, SETTLE_MS);
  if (!hasSpoken) void when(() => capture.isOpen).then(() => settings.change({ hasSpoken: true }));
}
