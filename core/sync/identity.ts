import { copyLists } from './copies';
import type { Draft } from './draft';
import { addNotebook } from './places';

export function startAfresh(draft: Draft, fingerprint: string | null): void {
  for (const { id } of draft.notebooks.values()) draft.eraseNotebook(id);
  for (const table of [draft.undos, draft.farewells, draft.memos]) table.clear();
  draft.forgetsHistory = true;
  const ownId = addNotebook(draft, draft.newId(), 'own', null);
  draft.device = {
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
function loseShares(draft: Draft): void {
  const shared = draft.notebooks.values().filter(({ shares }) => shares.length > 0);
  for (const { id, kind, ownerName } of shared) {
    const heirId = addNotebook(draft, draft.newId(), kind === 'own' ? 'own' : 'copy', ownerName);
    copyLists(draft, id, heirId);
    draft.eraseNotebook(id);
    if (kind === 'own') draft.device = { ...draft.device, ownId: heirId };
  }
  draft.farewells.clear();
  draft.forgetsHistory = true;
  if (shared.length > 0) draft.notices.push({ kind: 'identity-lost' });
}

/** A null fingerprint means that the token could not be read just now, which says nothing about whose it is. */
export function checkIdentity(draft: Draft, fingerprint: string | null): void {
  if (draft.isBlank) return startAfresh(draft, fingerprint);
  const known = draft.device.fingerprint;
  if (fingerprint === null || fingerprint === known) return;
  if (known !== null) loseShares(draft);
  draft.device = { ...draft.device, fingerprint };
}
