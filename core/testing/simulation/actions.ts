import { faceOf, placeKey } from '../../model/line';
import type { Item, Place } from '../../model/types';
import type { Replica } from '../../replica';
import { parseInvite } from '../../wire/invite';
import { keyOf, kindOf, sharesOver } from './history';
import type { Phone } from './phone';
import type { World } from './world';

export type Action = (world: World, phone: Phone, replica: Replica) => Promise<unknown> | void;

const HOUR = 3_600_000;

/** An action on the rows of one line that the phone shows. */
function onLine(act: (world: World, phone: Phone, replica: Replica, rows: Item[]) => Promise<unknown>): Action {
  return (world, phone, replica) => {
    const items = [...phone.items.values()].filter((item) => kindOf(phone.outline, item.notebookId) !== 'copy');
    // The latest are picked more often, so that two people meet on one line.
    const picked = world.dice.pick(world.dice.chance(40) ? items.slice(-3) : items);
    if (!picked) return;
    const rows = items.filter((item) => item.name === picked.name && placeKey(item) === placeKey(picked));
    return act(world, phone, replica, rows);
  };
}

function idsOf(rows: readonly Item[]): string[] {
  return rows.map(({ id }) => id);
}

function somePlace({ dice }: World, { outline }: Phone): Place {
  const stores = outline.stores.filter((store) => kindOf(outline, store.notebookId) !== 'copy');
  const alls = [outline.intakeId, outline.notebooks[0]!.id].map((notebookId) => ({ notebookId, storeId: null }));
  return dice.pick<Place>([...alls, ...stores.map(({ id, notebookId }) => ({ notebookId, storeId: id }))])!;
}

/** Often one that another phone may be making too. */
function someStoreName(world: World): string {
  return world.dice.pick(['Costco', 'costco', 'grocer', 'pharmacy', world.unique('text')])!;
}

function pause({ time, dice }: World, upToMs: number): Promise<void> {
  return new Promise((resolve) => time.after(dice.below(upToMs), resolve));
}

function noteFinished({ items, time }: World, rows: readonly Item[]): void {
  for (const add of rows.map((row) => items.addOf(row))) {
    add.finishes += 1;
    add.finishedAt = time.now();
  }
}

/** After an untick or an Undo. A row that someone else has finished too stays away. */
function noteBack({ items }: World, phone: Phone, rows: readonly Item[]): void {
  for (const row of rows) if (phone.items.has(row.id)) items.addOf(row).finishes -= 1;
}

const add: Action = (world, phone, replica) => {
  const { dice } = world;
  const destination = dice.chance(15)
    ? { notebookId: phone.outline.intakeId, newStore: someStoreName(world) }
    : somePlace(world, phone);
  const item = () => {
    const key = world.unique('item');
    const amount = dice.chance(30) ? '3' : null;
    return { name: `${key} ${world.unique('text')}`, amount, category: 'other' as const, iconKey: key, destination };
  };
  return replica.addItems(Array.from({ length: 1 + dice.below(2) }, item));
};

/** Says something that is already listed: plainly, with its amount, with another, or as "two more". */
const repeat = onLine((world, _phone, replica, rows) => {
  const { name, amount, notebookId, storeId } = faceOf(rows);
  const said = world.dice.pick([{ amount: null }, { amount }, { amount: '7' }, { amount: '2', more: true }])!;
  const destination = { notebookId, storeId };
  return replica.addItems([{ ...said, name, category: 'other', iconKey: world.unique('item'), destination }]);
});

const tick = onLine(async (world, phone, replica, rows) => {
  const made = { by: phone, at: world.time.now(), amount: faceOf(rows).amount, isWithdrawn: false };
  noteFinished(world, rows);
  await replica.tick(idsOf(rows));
  const ticks = rows.map((item) => ({ ...made, item, shareIds: sharesOver(phone.outline, item) }));
  world.items.ticks.push(...ticks);
  if (!world.dice.chance(25)) return;

  await pause(world, 1500);
  if (phone.replica !== replica) return;
  world.log(`${phone.name} unticks ${rows.map(keyOf)}`);
  for (const withdrawn of ticks) withdrawn.isWithdrawn = true;
  await replica.untick(idsOf(rows));
  noteBack(world, phone, rows);
});

const remove = onLine(async (world, phone, replica, rows) => {
  noteFinished(world, rows);
  const undoId = await replica.deleteItems(idsOf(rows));
  if (!world.dice.chance(40)) return;
  await pause(world, 6000);
  await replica.undoDelete(undoId);
  noteBack(world, phone, rows);
});

const edit = onLine((world, _phone, replica, rows) => {
  for (const row of rows) world.items.addOf(row).wasEdited = true;
  const change = world.dice.chance(60) ? { name: world.unique('text') } : { amount: `${1 + world.dice.below(9)}` };
  return replica.editItems(idsOf(rows), change);
});

const move = onLine((world, phone, replica, rows) => {
  for (const row of rows) {
    world.items.addOf(row).wasEdited = true;
    phone.person.movedKeys.add(keyOf(row));
  }
  const name = world.dice.chance(30) ? world.unique('text') : undefined;
  return replica.editItems(idsOf(rows), { place: somePlace(world, phone), name });
});

const changeStore: Action = (world, phone, replica) => {
  const { dice } = world;
  const store = dice.pick(phone.outline.stores);
  if (!store || dice.chance(25)) return replica.addStore(phone.outline.intakeId, someStoreName(world));
  if (dice.chance(30)) {
    world.shares.deletedStoreIds.add(store.id);
    return replica.deleteStore(store.id);
  }
  const edits = [
    { name: someStoreName(world) },
    { position: dice.below(50) / 10 },
    { aisleOrder: [...store.aisleOrder].reverse() },
  ];
  return replica.editStore(store.id, dice.pick(edits)!);
};

const share: Action = (world, phone, replica) => {
  const { stores, notebooks } = phone.outline;
  const store = world.dice.pick(stores.filter(({ notebookId }) => notebookId === notebooks[0]!.id));
  const storeId = world.dice.chance(65) && store ? store.id : null;
  const { offeredStoreIds } = phone.person;
  offeredStoreIds.add(storeId);
  const unsubscribe = replica.subscribe(({ notices }) => {
    for (const notice of notices)
      if (notice.kind === 'store-merged' && notice.fromId === storeId) offeredStoreIds.add(notice.intoId);
  });
  return replica.share(storeId, phone.name).finally(unsubscribe);
};

const shareAfresh: Action = ({ dice }, { outline }, replica) => {
  const lost = dice.pick(outline.shares.filter(({ role, condition }) => role === 'owner' && condition === 'unknown'));
  return lost && replica.shareAfresh(lost.id);
};

export function openLink({ person, replica, name }: Phone, link: string, bringOwn: boolean): Promise<Place> {
  person.wantsToBringOwn ||= bringOwn;
  person.openedLinks.add(link);
  return replica!.accept(parseInvite(link)!, { memberName: name, bringOwn });
}

const join: Action = ({ dice, links }, phone) => {
  const link = dice.pick([...links].slice(-4));
  return link ? openLink(phone, link, dice.chance(20)) : undefined;
};

export function leave({ person, replica }: Phone, shareId: string, keepCopy: boolean): Promise<void> {
  person.leftShareIds.add(shareId);
  return replica!.leave(shareId, { keepCopy });
}

const endShare: Action = ({ dice, shares }, phone, replica) => {
  const held = dice.pick(phone.outline.shares);
  if (held?.role !== 'owner') return held && leave(phone, held.id, dice.chance(40));
  shares.noteStop(held.id);
  return replica.stopSharing(held.id);
};

const removeMember: Action = async ({ dice, shares, phones, links, losses }, { outline }, replica) => {
  const held = dice.pick(outline.shares.filter(({ role }) => role === 'owner'));
  const listed = dice.pick(held?.members.filter(({ isMe }) => !isMe) ?? []);
  const member = phones.find(({ memberId }) => memberId === listed?.id);
  if (!held || !member) return;
  const removal = { shareId: held.id, member, oldLinks: new Set(links), losses, isConfirmed: false, wasTold: false };
  shares.removals.push(removal);
  await replica.removeMember(held.id, member.memberId);
  removal.isConfirmed = true;
};

const handleCopy: Action = (world, phone, replica) => {
  const copy = world.dice.pick(phone.outline.notebooks.filter(({ kind }) => kind === 'copy'));
  if (!copy) return;
  const rows = [...phone.items.values()].filter(({ notebookId }) => notebookId === copy.id);
  if (world.dice.chance(30)) {
    noteFinished(world, rows);
    return replica.discardCopy(copy.id);
  }
  for (const row of rows) phone.person.movedKeys.add(keyOf(row));
  return replica.adoptCopy(copy.id);
};

const goOfflineOrOnline: Action = ({ dice }, phone, replica) => {
  phone.isOffline = !phone.isOffline && dice.chance(60);
  return phone.isOffline ? undefined : replica.flush();
};

const setClock: Action = (world, phone) => {
  if (!world.mishaps.wrongClocks) return;
  world.wasClockChanged = true;
  phone.clockError = world.dice.pick([0, HOUR, -HOUR, 8760 * HOUR, -8760 * HOUR, 30_000])!;
};

const kill: Action = ({ dice }, phone) => {
  phone.callsToLive = dice.below(6);
};

const restartServer: Action = (world) => world.restartServer();

const breakProxy: Action = async (world) => {
  world.weather.dropsTokens = true;
  await pause(world, 4000);
  world.weather.dropsTokens = false;
};

export const OPENING = { add, changeStore, share, join };

const WEIGHTED = {
  add: [add, 16],
  repeat: [repeat, 10],
  tick: [tick, 14],
  remove: [remove, 4],
  edit: [edit, 7],
  move: [move, 10],
  changeStore: [changeStore, 8],
  share: [share, 5],
  shareAfresh: [shareAfresh, 3],
  join: [join, 12],
  endShare: [endShare, 3],
  removeMember: [removeMember, 2],
  handleCopy: [handleCopy, 1],
  goOfflineOrOnline: [goOfflineOrOnline, 7],
  setClock: [setClock, 3],
  kill: [kill, 3],
  restartServer: [restartServer, 5],
  breakProxy: [breakProxy, 1],
} as const;

/** Each action, as many times as its weight. */
export const ACTIONS = Object.entries(WEIGHTED).flatMap(([name, [run, weight]]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);
