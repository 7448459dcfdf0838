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
    sweptTo: null,
    onceKeys: [],
  };
}

/** Every shared list goes on under new ids, because the person may join the very same notebooks again. */
function loseShares(tx: Transaction): void {
  const shared = tx.notebooks.values().filter(({ shares }) => shares.length > 0);
  for (const { id, kind, ownerName } of shared) {
    const newId = addNotebook(tx, tx.newId(), kind === 'own' ? 'own' : 'copy', ownerName);
    copyLists(tx, id, newId);
    tx.eraseNotebook(id);
    if (kind === 'own') tx.device = { ...tx.device, ownId: newId };
  }
  tx.exits.clear();
  tx.forgetsHistory = true;
  if (shared.length > 0) tx.notices.push({ kind: 'identity-lost' });
}

/** A null fingerprint means that the token could not be read just now, which says nothing about whose it is. */
export function checkIdentity(tx: Transaction, fingerprint: string | null): void {
  if (tx.isBlank) return resetDevice(tx, fingerprint);
  const known = tx.device.fingerprint;
  if (fingerprint === null || fingerprint === known) return;
  if (known !== null) loseShares(tx);
  tx.device = { ...tx.device, fingerprint };
}
