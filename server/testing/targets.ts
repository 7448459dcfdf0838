import { openStandIn } from '../../core/hub/testing/stand-in';
import { unpackItem } from '../../core/model/packed';
import type { Http } from '../../core/model/ports';
import type { Changes } from '../../core/wire/types';
import { ENGINES, startBackend } from './backends';
import { add, Device, newId, newStore, newToken } from './device';
import { httpTo } from './raw-request';

/** Everything that answers the API. The same tests run on each. */
export const TARGETS = ['the stand-in', ...ENGINES] as const;

/** A stub's name is empty. */
export const names = ({ items }: Pick<Changes, 'items'>): string[] =>
  items.map((item) => unpackItem(item).fields.name).sort();

async function start(target: (typeof TARGETS)[number]) {
  if (target === 'the stand-in') return { connect: (await openStandIn()).http, stop: async () => undefined };
  const { nextUrl, stop } = await startBackend(target);
  return { connect: (token: string | undefined): Http => httpTo(nextUrl(), token), stop };
}

export async function openTarget(target: (typeof TARGETS)[number]) {
  const { connect, stop } = await start(target);
  const device = (): Device => new Device(connect(newToken()));

  /** A grocer's list with milk on it, shared between two. */
  async function household() {
    const [owner, member, store, milk] = [device(), device(), newStore('grocer'), newId()];
    const share = await owner.create(store, 'Ann');
    await owner.push(add(milk, 'milk', store.id));
    const { memberId } = await member.accept(share);
    await owner.pull();
    return { owner, member, memberId, store, milk, share };
  }

  return { connect, device, household, stop };
}
