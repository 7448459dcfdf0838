import type { Item, Place } from '../../model/types';
import { isIn, keyOf } from './oracle';
import type { Phone } from './phone';
import type { World } from './world';

function listOn(phone: Phone, share: Place): string {
  const stores = phone.outline.stores.filter(({ id, notebookId }) => isIn(share, { notebookId, storeId: id }));
  const items = [...phone.items.values()].filter((item) => isIn(share, item)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const perPhone = ['notebookId', 'renamedFrom'];
  return JSON.stringify([stores, items], (key, value) => (perPhone.includes(key) ? undefined : value));
}

function checkSameLists({ phones, oracle }: World, openOnServer: (shareId: string) => string[]): void {
  const lists = new Map<string, { phone: Phone; list: string }>();
  for (const phone of phones) {
    const snapshot = phone.replica!.snapshot();
    if (snapshot.status.pending > 0) oracle.fail('promise 1', `${phone.name}'s queue never empties`);
    const isScreenTrue =
      snapshot.items.length === phone.items.size && snapshot.items.every((item) => phone.items.get(item.id) === item);
    if (!isScreenTrue) oracle.fail('screen', `${phone.name}'s updates do not add up to its snapshot`);

    for (const share of phone.outline.shares) {
      const list = listOn(phone, share);
      const first = lists.get(share.id) ?? { phone, list };
      lists.set(share.id, first);
      if (first.list !== list)
        oracle.fail('promise 1', `${first.phone.name} shows ${first.list} and ${phone.name} ${list}`);
      const shown = (JSON.parse(list)[1] as { id: string }[]).map(({ id }) => id);
      if (shown.join() !== openOnServer(share.id).join())
        oracle.fail('promise 1', `${phone.name} and the server differ`);
    }
  }
}

/**
 * The one loss that no design prevents while a phone that shares nothing is silent: a restore has revived a stopped
 * share, and every phone that knows of the tick has either not heard from the server since, or is a stranger to it.
 */
function isUnrecoverable({ phones, oracle, restored, restores }: World, viewer: Phone, item: Item): boolean {
  const through = viewer.outline.shares.filter((share) => isIn(share, item));
  if (oracle.of(viewer).ticks.has(item.id)) return false;
  if (through.length === 0 || !through.every(({ id }) => oracle.stoppedShareIds.has(id))) return false;
  const revived = [...(restored?.values() ?? [])].find(({ shares }) => through.every(({ id }) => shares.has(id)));
  if (!revived) return false;
  const members = [...revived.shares.values()]
    .filter(({ storeId }) => [null, item.storeId].includes(storeId))
    .flatMap((share) => share.members);
  return phones
    .filter((phone) => oracle.of(phone).knownTicked.has(item.id))
    .every((phone) => {
      const isMember = members.some(({ tokenHash }) => tokenHash === phone.tokenHash);
      return !isMember || oracle.of(phone).restoresHeardOf < restores;
    });
}

function checkTicksStand(world: World): void {
  const { phones, oracle } = world;
  for (const viewer of phones) {
    for (const item of viewer.items.values()) {
      const ticker = phones.find((phone) => oracle.of(phone).ticks.has(item.id));
      if (!ticker) continue;
      if (isUnrecoverable(world, viewer, item)) oracle.unrecoverableTicks += 1;
      else oracle.fail('promise 3', `${ticker.name}'s tick of ${item.name} is lost`);
    }
  }
}

/** What must hold once the network has healed and everyone has caught up. */
export function checkAtRest(world: World): void {
  const { phones, oracle, server } = world;
  for (const error of server.backgroundErrors) oracle.fail('crash', String(error));
  checkSameLists(world, (shareId) => {
    const tables = [...server.repository.backup().values()].find(({ shares }) => shares.has(shareId));
    const storeId = tables?.shares.get(shareId)?.storeId;
    const open = [...(tables?.items.values() ?? [])].filter(
      (item) => item.isOpen && (!storeId || item.storeId === storeId),
    );
    return open.map(({ id }) => id).sort();
  });

  const shown = phones.flatMap((phone) => [...phone.items.values()]);
  for (const key of oracle.added) {
    const isExcused = (oracle.excuses.get(key) ?? 0) > 0 || (world.restores > 0 && oracle.givenUp.has(key));
    if (!isExcused && !shown.some((item) => keyOf(item) === key)) oracle.fail('promise 2', `${key} is lost`);
  }
  checkTicksStand(world);
}
