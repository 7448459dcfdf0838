import type { Item, Place } from '../../model/types';
import { parseInvite } from '../../wire/invite';
import type { Replica } from '../../replica';
import { keyOf, kindOf } from './oracle';
import type { Phone } from './phone';
import type { World } from './world';

type Action = (world: World, phone: Phone, replica: Replica) => Promise<unknown> | void;

const HOUR = 3_600_000;

function someItem({ dice }: World, phone: Phone): Item | undefined {
  return dice.pick([...phone.items.values()].filter((item) => kindOf(phone.outline, item.notebookId) !== 'copy'));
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

const add: Action = (world, phone, replica) => {
  const isToNewStore = world.dice.chance(15);
  const destination = isToNewStore
    ? { notebookId: phone.outline.intakeId, newStore: someStoreName(world) }
    : somePlace(world, phone);
  const name = () => `${world.unique('item')} ${world.unique('text')}`;
  const item = () => ({ name: name(), amount: null, category: 'other' as const, iconKey: 'bag', destination });
  return replica.addItems(Array.from({ length: 1 + world.dice.below(2) }, item));
};

const tick: Action = async (world, phone, replica) => {
  const { oracle, dice } = world;
  const item = someItem(world, phone);
  if (!item) return;
  const { id } = item;
  oracle.excuse(keyOf(item), 1);
  await replica.tick([id]);
  oracle.of(phone).ticks.add(id);
  if (!dice.chance(25)) return;

  await pause(world, 1500);
  if (phone.replica !== replica || !oracle.of(phone).ticks.delete(id)) return;
  oracle.untickers.set(id, (oracle.untickers.get(id) ?? new Set<string>()).add(phone.name));
  world.log(`${phone.name} unticks ${item.name}`);
  await replica.untick([id]);
  if (phone.items.has(id)) oracle.excuse(keyOf(item), -1);
};

const remove: Action = async (world, phone, replica) => {
  const item = someItem(world, phone);
  if (!item) return;
  world.oracle.excuse(keyOf(item), 1);
  const undoId = await replica.deleteItems([item.id]);
  if (!world.dice.chance(40)) return;
  await pause(world, 6000);
  await replica.undoDelete(undoId);
  if (phone.items.has(item.id)) world.oracle.excuse(keyOf(item), -1);
};

const edit: Action = (world, phone, replica) => {
  const item = someItem(world, phone);
  const change =
    world.dice.chance(60) && item
      ? { name: `${keyOf(item)} ${world.unique('text')}` }
      : { amount: `${world.dice.below(9)}` };
  return item && replica.editItems([item.id], change);
};

const move: Action = (world, phone, replica) => {
  const item = someItem(world, phone);
  if (!item) return;
  world.oracle.forked.add(keyOf(item));
  const name = world.dice.chance(30) ? `${keyOf(item)} ${world.unique('text')}` : undefined;
  return replica.editItems([item.id], { place: somePlace(world, phone), name });
};

const changeStore: Action = (world, phone, replica) => {
  const { dice } = world;
  const store = dice.pick(phone.outline.stores);
  if (!store || dice.chance(25)) return replica.addStore(phone.outline.intakeId, someStoreName(world));
  if (dice.chance(30)) return replica.deleteStore(store.id);
  const edits = [
    { name: someStoreName(world) },
    { position: dice.below(50) / 10 },
    { aisleOrder: [...store.aisleOrder].reverse() },
  ];
  return replica.editStore(store.id, dice.pick(edits)!);
};

const share: Action = async (world, phone, replica) => {
  const { stores, notebooks } = phone.outline;
  const store = world.dice.pick(stores.filter(({ notebookId }) => notebookId === notebooks[0]!.id));
  const storeId = world.dice.chance(65) && store ? store.id : null;
  const { offered } = world.oracle.of(phone);
  offered.add(storeId);
  const unsubscribe = replica.subscribe(({ notices }) => {
    for (const notice of notices)
      if (notice.kind === 'store-merged' && notice.fromId === storeId) offered.add(notice.intoId);
  });
  world.links.push((await replica.share(storeId, phone.name).finally(unsubscribe)).inviteLink);
};

const join: Action = (world, phone, replica) => {
  const link = world.dice.pick(world.links.slice(-4));
  const bringOwn = world.dice.chance(20);
  world.oracle.of(phone).wantsToBringOwn ||= bringOwn;
  return link ? replica.accept(parseInvite(link)!, { memberName: phone.name, bringOwn }) : undefined;
};

const endShare: Action = ({ dice }, phone, replica) => {
  const held = dice.pick(phone.outline.shares);
  return held && (held.role === 'owner' ? replica.stopSharing(held.id) : replica.leave(held.id));
};

const handleCopy: Action = ({ dice, oracle }, phone, replica) => {
  const copy = dice.pick(phone.outline.notebooks.filter(({ kind }) => kind === 'copy'));
  if (!copy) return;
  const keys = [...phone.items.values()].filter(({ notebookId }) => notebookId === copy.id).map(keyOf);
  const keeps = dice.chance(70);
  for (const key of keys) {
    if (keeps) oracle.forked.add(key);
    else oracle.excuse(key, 1);
  }
  return keeps ? replica.adoptCopy(copy.id) : replica.discardCopy(copy.id);
};

const goOfflineOrOnline: Action = ({ dice }, phone, replica) => {
  phone.isOffline = !phone.isOffline && dice.chance(60);
  return phone.isOffline ? undefined : replica.flush();
};

const setClock: Action = ({ dice }, phone) => {
  phone.clockError = dice.pick([0, HOUR, -HOUR, 8760 * HOUR, -8760 * HOUR, 30_000])!;
};

const kill: Action = ({ dice }, phone) => {
  phone.callsToLive = dice.below(6);
};

const restartServer: Action = (world) => world.restartServer();

export const OPENING = { add, changeStore, share, join };

const WEIGHTED = {
  add: [add, 18],
  tick: [tick, 14],
  remove: [remove, 4],
  edit: [edit, 8],
  move: [move, 11],
  changeStore: [changeStore, 8],
  share: [share, 5],
  join: [join, 12],
  endShare: [endShare, 3],
  handleCopy: [handleCopy, 1],
  goOfflineOrOnline: [goOfflineOrOnline, 7],
  setClock: [setClock, 2],
  kill: [kill, 3],
  restartServer: [restartServer, 4],
} as const;

/** Each action, as many times as its weight. */
export const ACTIONS = Object.entries(WEIGHTED).flatMap(([name, [run, weight]]) =>
  Array.from({ length: weight }, () => ({ name, run })),
);
