import { groupBy } from '../../model/collections';
import { faceOf, lineKey } from '../../model/line';
import { unpackItem } from '../../model/packed';
import { isStub } from '../../model/rows';
import type { Item } from '../../model/types';
import type { Update } from '../../replica';
import type { Changes } from '../../wire/types';
import { Add, keyOf, kindOf, sharesOver, type Moment, type Tick } from './history';
import type { Gone, Phone } from './phone';
import type { Exception, Verdict } from './verdict';
import type { World } from './world';

/** Stamps run a little ahead of a true clock, because no two on a phone are alike. */
const STAMP_SLACK_MS = 20;
/** A stamp that is further than this from the true time came from a clock that the phone had not yet corrected. */
const CLOCK_SLACK_MS = 20_000;

/**
 * Promises 2 and 3: an add is never lost, and a ticked item never comes back. Also the rules for repeats and amounts.
 */
export class ItemsCheck {
  readonly ticks: Tick[] = [];

  private readonly adds = new Map<string, Add>();
  /** When the server first showed each member's latest tick of a row. */
  private readonly arrivals = new Map<string, Moment & { stamp: number }>();
  /** The rows and members of the unticks that the server has shown. */
  private readonly withdrawals = new Set<string>();
  /** The rows and members for which the server has shown neither text nor ticks. */
  private readonly withheld = new Set<string>();

  constructor(private readonly world: World) {}

  addOf(item: Item): Add {
    if (!this.adds.has(keyOf(item))) this.adds.set(keyOf(item), new Add(item, this.world.time.now()));
    return this.adds.get(keyOf(item))!;
  }

  sawUpdate(phone: Phone, update: Update, gone: Gone, appeared: readonly Item[]): void {
    const { person } = phone;
    for (const { unsent } of update.outline?.notebooks ?? [])
      for (const { name } of unsent) person.toldUnsent.add(name);
    const hasLeft = gone.shares.some(({ id }) => person.leftShareIds.has(id));
    for (const { id, tickedBy } of update.closed) {
      const item = gone.items.get(id)!;
      const by = tickedBy?.isMe ? phone : this.world.phones.find(({ name }) => name === tickedBy?.name);
      if (tickedBy) person.seenTicked.set(id, { key: keyOf(item), by });
      this.addOf(item).wasLeft ||= hasLeft;
    }
    const wasRefused = update.notices.some(({ kind }) => kind === 'refused');
    for (const item of update.items) {
      const add = this.addOf(item);
      const isBrought = person.wantsToBringOwn && kindOf(phone.outline, item.notebookId) === 'joined';
      const isMeant = person.movedKeys.has(keyOf(item)) || isBrought || hasLeft || wasRefused;
      add.wasCopied ||= isMeant && add.ids.size > 0 && !add.ids.has(item.id);
      add.ids.add(item.id);
      add.names.add(item.name);
      if (item.amountKind === 'total') add.totals.add(item.amount);
    }
    for (const item of update.outline ? phone.items.values() : update.items) {
      for (const id of sharesOver(phone.outline, item)) this.addOf(item).shareIds.add(id);
    }
    for (const item of appeared) this.checkStaysTicked(phone, item);
  }

  sawReply({ memberId }: Phone, { items = [] }: Partial<Changes>): void {
    const { time, losses } = this.world;
    for (const row of items.map(unpackItem)) {
      if (isStub(row) && row.ticks.length === 0) this.withheld.add(`${row.id}/${memberId}`);
      for (const [by, stamp, withdrawn] of row.ticks) {
        const key = `${row.id}/${by}`;
        const isNew = stamp > (this.arrivals.get(key)?.stamp ?? 0);
        if (withdrawn) this.withdrawals.add(key);
        else if (isNew) this.arrivals.set(key, { stamp, at: time.now(), losses });
      }
    }
  }

  checkAtRest(verdict: Verdict): void {
    const { phones, losses, shares } = this.world;
    const shown = phones.flatMap((phone) => [...phone.items.values()]);
    const [shownKeys, shownIds] = [new Set(shown.map(keyOf)), new Set(shown.map(({ id }) => id))];

    for (const [key, add] of this.adds) {
      if (shownKeys.has(key) || add.finishes > 0) continue;
      const covering = this.ticks
        .filter((tick) => this.asksNothingNew(add, tick))
        // After an untick, the ticked item stands for its repeats, but only if it came back.
        .filter(({ item, by, at, isWithdrawn }) => {
          const isBack = shownKeys.has(keyOf(item)) || this.addOf(item).finishedAt > at;
          return isBack || !isWithdrawn || !this.withdrawals.has(`${item.id}/${by.memberId}`);
        });
      if (covering.some(({ at }) => add.at <= at + STAMP_SLACK_MS)) continue;
      const isCutOff = losses > 0 && [...add.shareIds].some((id) => shares.hasShutOut(id));
      const wasUnticked = this.ticks.some(({ item, isWithdrawn }) => isWithdrawn && keyOf(item) === key);
      const lost = isCutOff && (add.wasLeft ? 'lostAdd' : wasUnticked && 'lostUntick');
      const exception = covering.length > 0 && this.world.wasClockChanged ? 'wrongClock' : lost;
      verdict.failUnless(exception, 'promise 2', `${key} is lost`);
    }
    for (const tick of this.ticks.filter(({ isWithdrawn, item }) => !isWithdrawn && shownIds.has(item.id))) {
      verdict.failUnless(this.whyLost(tick), 'promise 3', `${tick.by.name}'s tick of ${keyOf(tick.item)} is lost`);
    }
    for (const item of shown) this.checkRepeatIsCovered(verdict, item);
    for (const phone of phones) {
      const lines = groupBy(phone.items.values(), (item) => lineKey(item, item.name));
      for (const rows of lines.values()) this.checkMoreAddsUp(verdict, rows);
    }
  }

  private asksNothingNew(add: Add, { item, amount }: Tick): boolean {
    const ticked = this.addOf(item);
    const isSameName = [...add.names].some((name) => ticked.names.has(name));
    return ticked !== add && isSameName && [null, amount, ...ticked.totals].some((total) => add.totals.has(total));
  }

  /** A tick may also cover a copy of its own item. */
  private mayCover(add: Add, tick: Tick): boolean {
    return this.addOf(tick.item) === add || this.asksNothingNew(add, tick);
  }

  private arrivalOf({ item, by, at }: Tick): Moment | undefined {
    const arrival = this.arrivals.get(`${item.id}/${by.memberId}`);
    return arrival && arrival.at >= at ? arrival : undefined;
  }

  private whyLost(tick: Tick): Exception | false {
    const { item } = tick;
    const { person } = tick.by;
    const { losses, shares } = this.world;
    const wasTold = [...this.addOf(item).names].some((name) => person.toldUnsent.has(name));
    // If a move before the tick was unsent too, the share that ended is that of the item's earlier place.
    const shareIds = wasTold ? [...this.addOf(item).shareIds] : tick.shareIds;
    if (!shareIds.some((id) => shares.hasShutOut(id))) return false;
    const arrival = this.arrivalOf(tick);
    if (arrival) {
      const earlierStops = shareIds.flatMap((id) => shares.stops.get(id) ?? []).filter(({ at }) => at <= arrival.at);
      if (arrival.losses < losses) return 'lostTick';
      if (earlierStops.some((stop) => stop.losses < arrival.losses)) return 'revivedShare';
      // A tick that reaches the server after the owner's Stop is as good as unsent.
      if (earlierStops.length === 0) return false;
    }
    if (wasTold || shareIds.some((id) => person.leftShareIds.has(id))) return 'unsentTick';
    // A server that has lost an item's move does not take it for one that the ticker may tick.
    return losses > 0 && this.withheld.has(`${item.id}/${tick.by.memberId}`) && 'lostTick';
  }

  private checkStaysTicked({ person, name }: Phone, item: Item): void {
    for (const [id, { key, by }] of person.seenTicked) {
      if (key !== keyOf(item)) continue;
      const add = this.addOf(item);
      const own = this.ticks.filter((tick) => tick.item.id === id);
      const made = own.filter((tick) => !by || tick.by === by);
      const covering = this.ticks.filter((tick) => this.mayCover(add, tick));
      const wasCovered = made.length === 0 || this.withdrawals.has(`${id}/${by?.memberId}`);
      if ([...made, ...(wasCovered && id === item.id ? covering : [])].some(({ isWithdrawn }) => isWithdrawn)) {
        person.seenTicked.delete(id);
        continue;
      }
      const ticks = made.length > 0 ? made : covering;
      const exception = add.wasCopied ? 'moved' : ticks.map((tick) => this.whyLost(tick)).find(Boolean);
      this.world.verdict.failUnless(id !== item.id && exception, 'promise 3', `${key} is back on ${name}`);
    }
    if (this.ticks.some((tick) => tick.item.id === item.id && tick.by.person === person && !tick.isWithdrawn)) {
      this.world.verdict.fail('promise 3', `${keyOf(item)} is back on ${name}, who ticked it`);
    }
  }

  /** Judged where the order of events is beyond doubt: true clocks, no lost data, and rows that nobody changed. */
  private checkRepeatIsCovered(verdict: Verdict, item: Item): void {
    const isPlain = ({ wasEdited, ids }: Add): boolean => !wasEdited && ids.size === 1;
    const add = this.addOf(item);
    if (this.world.wasClockChanged || this.world.losses > 0 || add.first.amount !== null || !isPlain(add)) return;
    // Someone who ticks a repeat and unticks it has asked for it again.
    if (this.ticks.some((made) => made.item.id === item.id)) return;
    const tick = this.ticks
      .filter((made) => !made.isWithdrawn && made.at > add.at + STAMP_SLACK_MS)
      .filter((made) => this.arrivalOf(made) !== undefined)
      .filter((made) => made.item.name === item.name && made.item.storeId === add.first.storeId)
      .filter((made) => isPlain(this.addOf(made.item)) && !made.shareIds.some((id) => this.world.shares.hasShutOut(id)))
      .find((made) => made.shareIds.some((id) => add.shareIds.has(id)));
    if (tick) verdict.fail('repeats', `${keyOf(item)} outlived ${tick.by.name}'s tick of ${keyOf(tick.item)}`);
  }

  /** Where a line is one add and any number of "two more" that were said of it, all of them count. */
  private checkMoreAddsUp(verdict: Verdict, rows: readonly Item[]): void {
    const adds = rows.map((row) => this.addOf(row));
    const isPlain = ({ wasEdited, first }: Add): boolean =>
      !wasEdited && (first.amountKind === 'more' || first.name.startsWith(`${keyOf(first)} `));
    if (!adds.every(isPlain)) return;
    const sum = [...new Set(adds)].reduce((total, { first }) => total + Number(first.amount), 0);
    const { name, amount } = faceOf(rows);
    if (Number(amount) === sum) return;
    // A copy that lands beside its original leaves the amount to it, and someone else may just have ticked that.
    const wasMoved = adds.some(({ wasCopied, finishes }) => wasCopied && finishes > 0);
    const misdated = adds.filter(({ first, at }) => Math.abs(first.createdAt - at) > CLOCK_SLACK_MS);
    const exception = wasMoved ? 'moved' : misdated.length > 1 && 'wrongClock';
    verdict.failUnless(exception, 'amounts', `${name} shows ${amount} instead of ${sum}`);
  }
}
