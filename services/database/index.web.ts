import type { Sql } from '../../core/model/ports';
import { browser } from '../browser';
import { connect } from './connect';
import { InsecurePageError, type Handover } from './types';

// Only one tab can have the database's files open, and only unloading the page closes them. So the newest tab steals
// the "turn" lock as a signal, and waits for the "files" lock, which the older tab gives up by reloading, parked.

const PARKED = 'parked';
const HAD_FILES = 'had-files';
const CONNECT_TRIES = 40;
const CONNECT_PAUSE_MS = 50;
const untilUnload = (): Promise<never> => new Promise(() => {});

function waitWhileParked(handover: Handover): Promise<void> {
  sessionStorage.removeItem(PARKED);
  return new Promise((resume) => {
    handover.onParked(resume);
    document.addEventListener('visibilitychange', () => !document.hidden && resume());
  });
}

async function park(handover: Handover): Promise<void> {
  await handover.beforeHandover();
  sessionStorage.setItem(PARKED, 'yes');
  location.reload();
}

/** The last page's worker can outlive its lock by a moment. */
async function connectOnceFree(triesLeft: number): Promise<Sql> {
  try {
    // Browsers have no shared memory, and SQLite keeps a write-ahead log without it only under this lock.
    return await connect('EXCLUSIVE');
  } catch (error) {
    if (triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, CONNECT_PAUSE_MS));
    return connectOnceFree(triesLeft - 1);
  }
}

/** A refusal where files have been kept before is a fault to try again after, not a private window. */
async function hasFileStorage(): Promise<boolean> {
  if (localStorage.getItem(HAD_FILES)) return true;
  try {
    await navigator.storage.getDirectory();
  } catch {
    return false;
  }
  localStorage.setItem(HAD_FILES, 'yes');
  return true;
}

export async function openDatabase(handover: Handover): Promise<Sql> {
  if (!window.isSecureContext) throw new InsecurePageError();
  browser.keepsLists = await hasFileStorage();
  if (!browser.keepsLists) return connect('EXCLUSIVE', ':memory:');
  if (sessionStorage.getItem(PARKED)) await waitWhileParked(handover);
  navigator.locks.request('lists-turn', { steal: true }, untilUnload).catch(() => park(handover));
  await new Promise<void>((held) => void navigator.locks.request('lists-files', () => (held(), untilUnload())));
  return connectOnceFree(CONNECT_TRIES);
}
