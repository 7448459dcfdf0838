import type { Place } from '../../../list/types';
import { keyOf } from './oracle';
import type { Phone } from './phone';
import type { World } from './world';

function listOn(phone: Phone, share: Place): string {
  const isIn = (place: Place) => place.notebookId === share.notebookId && [null, place.storeId].includes(share.storeId);
  const stores = phone.outline.stores.filter(({ id, notebookId }) => isIn({ notebookId, storeId: id }));
  const items = [...phone.items.values()].filter(isIn).sort((a, b) => (a.id < b.id ? -1 : 1));
  return JSON.stringify([stores, items], (key, value) => (key === 'notebookId' ? undefined : value));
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

/** What must hold once the network has healed and everyone has caught up. */
export function checkAtRest(world: World): void {
  const { phones, oracle, server } = world;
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
  for (const phone of phones) {
    const reopened = shown.find(({ id }) => oracle.of(phone).ticks.has(id));
    if (reopened) oracle.fail('promise 3', `${phone.name}'s tick of ${reopened.name} is lost`);
  }
}
