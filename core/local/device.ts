import type { Identity } from '../model/ports';
import { copyLists } from './copies';
import { addNotebook } from './places';
import type { Transaction } from './transaction';

export function resetDevice(tx: Transaction, fingerprint: string | null): void {
  for (const { id } of tx.notebooks.values()) tx.eraseNotebook(id);
  for (const table of [tx.undos, tx.exits, tx.memos]) table.clear();
  tx.forgetsHistory = true;
  const ownId = addNotebook(tx, tx.newId(), 'own', null);
  tx.device = {
    ownId,
    intakeId: ownId,
    fingerprint,
    memberId: '',
    namedAt: 0,
    clockOffset: 0,
    serverEpoch: null,
    cleanedTo: null,
    onceKeys: [],
  };
}

/** Moves a notebook's open lists into a new notebook, under new ids, and removes the old one. */
export function replaceNotebook(tx: Transaction, oldId: string, newId: string, kind: 'own' | 'copy'): void {
  addNotebook(tx, newId, kind, tx.notebooks.get(oldId)?.ownerName ?? null);
  copyLists(tx, oldId, newId);
  tx.eraseNotebook(oldId);
  if (kind === 'own') tx.device = { ...tx.device, ownId: newId };
}

/**
 * Turns shared lists into private ones and copies. They get new ids, since the person may join the same lists again.
 */
function loseShares(tx: Transaction): void {
  const shared = tx.notebooks.values().filter(({ shares }) => shares.length > 0);
  for (const { id, kind } of shared) replaceNotebook(tx, id, tx.newId(), kind === 'own' ? 'own' : 'copy');
  tx.forgetsHistory = true;
  if (shared.length > 0) tx.notices.push({ kind: 'identity-lost' });
}

/** Unsent Leaves and Stops are dropped, because only the earlier token could have sent them. */
export function adoptToken(tx: Transaction, fingerprint: string): void {
  tx.exits.clear();
  tx.device = { ...tx.device, fingerprint, mayHaveLostShares: false, isClearing: false };
}

/**
 * Notices a token or a database that was lost without the other. A token that cannot be read just now changes nothing.
 */
export function checkIdentity(tx: Transaction, { fingerprint, wasUsed }: Identity): void {
  if (tx.isBlank) resetDevice(tx, null);
  const known = tx.device.fingerprint;
  if (fingerprint === null || fingerprint === known) return;
  if (known === null) {
    tx.device = { ...tx.device, fingerprint, mayHaveLostShares: wasUsed && tx.device.memberId === '' };
  } else {
    loseShares(tx);
    adoptToken(tx, fingerprint);
  }
}
