import { nameKey } from '../lexicon/keys';
import { groupBy } from '../model/collections';
import { faceOf, lineKey } from '../model/line';
import type { Clock } from '../model/ports';
import { isStub, standingTick } from '../model/rows';
import type { Item } from '../model/types';
import type { Database } from './database';
import { isWritable, resolvePlace } from './places';
import type { RecentNameRecord } from './records';
import { readRecentNames, saveRecentNames } from './storage';
import { placeOfStore } from './stores';
import type { Transaction } from './transaction';
import type { RecentName } from './types';
import { viewItem } from './view';

const REMEMBERED_NAMES = 500;

/** Names are written this long after a tick, so that the tick never waits for them. */
const SAVE_DELAY_MS = 200;

/** The names that were last ticked in this phone's lists, by anyone. They never leave the phone. */
export class RecentNames {
  /** By the key of the name, from the oldest. */
  private records = new Map<string, RecentNameRecord>();
  /** What each name's last tick replaced, which an untick puts back. */
  private readonly replaced = new Map<string, RecentNameRecord>();
  private readonly unsavedKeys = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private shown: readonly RecentName[] | null = null;
  private isChanged = false;
  private lastOrder = 0;
  private cancelSave: (() => void) | null = null;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Opening does not wait for this, but the first transaction does. */
  load(): Promise<void> {
    return this.db.withSql(async (sql) => {
      const stored = (await readRecentNames(sql)).sort(([, a], [, b]) => a.order - b.order);
      this.records = new Map(stored);
      this.lastOrder = stored.at(-1)?.[1].order ?? 0;
      this.followPlaces(this.db.read());
      this.announce();
    });
  }

  list(): readonly RecentName[] {
    const saved = this.db.read();
    return (this.shown ??= [...this.records.values()]
      .sort((a, b) => b.order - a.order)
      .map(({ name, amount, category, iconKey, place: { notebookId, storeId } }) => {
        return { name, amount, category, iconKey, place: resolvePlace(saved, notebookId, storeId) };
      }));
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  forget(name: string): Promise<void> {
    return this.db.withSql(async (sql) => {
      await saveRecentNames(sql, new Map([[nameKey(name), undefined]]));
      this.put(nameKey(name), undefined);
      this.announce();
    });
  }

  /** Takes in a transaction that has just been committed. */
  follow(tx: Transaction, isNewOutline: boolean): void {
    const ticked: { item: Item; at: number }[] = [];
    tx.items.writes.forEach((record, id) => {
      if (!record || isStub(record.row) || record.row.deleted) return;
      const before = tx.items.before.get(id);
      const [was, is] = [before && standingTick(before.row), standingTick(record.row)];
      if (is && !was) ticked.push({ item: viewItem(tx, record), at: is[1] });
      if (was && !is) this.takeBack(nameKey(record.row.fields.name), was[1]);
    });
    ticked.sort((a, b) => a.at - b.at);
    for (const line of groupBy(ticked, ({ item, at }) => `${at}/${lineKey(item, item.name)}`).values()) {
      this.remember(faceOf(line.map(({ item }) => item)), line[0].at);
    }
    if (isNewOutline) this.followPlaces(tx);
    this.announce();
  }

  save(): Promise<void> {
    this.cancelSave?.();
    this.cancelSave = null;
    return this.db.withSql(async (sql) => {
      await saveRecentNames(sql, new Map([...this.unsavedKeys].map((key) => [key, this.records.get(key)])));
      this.unsavedKeys.clear();
    });
  }

  private remember({ name, amount, category, iconKey, notebookId, storeId }: Item, tickedAt: number): void {
    const key = nameKey(name);
    const earlier = this.records.get(key);
    // A repeat that the same tick covers must not replace the amount that the person saw.
    if (earlier?.tickedAt === tickedAt) return;
    const place = { notebookId, storeId };
    this.put(key, { name, amount, category, iconKey, place, tickedAt, order: ++this.lastOrder });
    if (earlier) this.replaced.set(key, earlier);
    const [oldest] = this.records.keys();
    if (oldest && this.records.size > REMEMBERED_NAMES) this.put(oldest, undefined);
  }

  private takeBack(key: string, tickedAt: number): void {
    if (this.records.get(key)?.tickedAt === tickedAt) this.put(key, this.replaced.get(key));
  }

  /** Forgets the names of lists that have left the phone, and moves those of a merged store. */
  private followPlaces(tx: Transaction): void {
    this.replaced.clear();
    this.isChanged ||= this.records.size > 0;
    const merges = tx.notices.filter((notice) => notice.kind === 'store-merged');
    for (const [key, record] of [...this.records]) {
      const { notebookId, storeId } = record.place;
      const into = tx.stores.get(merges.find(({ fromId }) => fromId === storeId)?.intoId ?? '');
      if (!isWritable(tx, resolvePlace(tx, notebookId, storeId))) this.put(key, undefined);
      else if (into) this.put(key, { ...record, place: placeOfStore(into) });
    }
  }

  private put(key: string, record: RecentNameRecord | undefined): void {
    if (record?.order !== this.records.get(key)?.order) this.records.delete(key);
    if (record) this.records.set(key, record);
    this.replaced.delete(key);
    this.unsavedKeys.add(key);
    this.isChanged = true;
    // After a failure the keys are still unsaved, and go with the next save.
    this.cancelSave ??= this.clock.after(SAVE_DELAY_MS, () => void this.save().catch(() => {}));
  }

  private announce(): void {
    if (!this.isChanged) return;
    this.isChanged = false;
    this.shown = null;
    for (const listener of [...this.listeners]) listener();
  }
}
