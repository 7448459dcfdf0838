import { randomId, type Clock, type RandomBytes, type Sql } from '../model/ports';
import type { Change } from '../model/reducer';
import { isFarFuture, isOpen, type ItemRow, type Stamp } from '../model/rows';
import type { DeviceRecord, ItemRecord, PendingChange, Records, Tables, Writes } from './records';
import { readItemsById, readOrphans, readSharedItems } from './storage';
import type { Notice } from './types';

/** A table as one transaction sees it. What is saved stays untouched until `commit`. */
export class Table<Value> {
  /** Undefined marks a deletion. */
  readonly writes = new Map<string, Value | undefined>();
  /** Records as they were before this transaction: those fetched from disk for it, and those that it replaced. */
  readonly before = new Map<string, Value>();

  constructor(private readonly saved: Map<string, Value>) {}

  get(id: string): Value | undefined {
    return this.writes.has(id) ? this.writes.get(id) : (this.before.get(id) ?? this.saved.get(id));
  }

  set(id: string, value: Value): void {
    this.writes.set(id, value);
  }

  delete(id: string): void {
    this.writes.set(id, undefined);
  }

  clear(): void {
    for (const id of [...this.saved.keys(), ...this.writes.keys()]) this.delete(id);
  }

  /** The records in memory and those just written. It leaves out records that were only loaded from disk. */
  values(): Value[] {
    const values: Value[] = [];
    this.saved.forEach((value, id) => {
      if (!this.writes.has(id)) values.push(value);
    });
    this.writes.forEach((value) => {
      if (value !== undefined) values.push(value);
    });
    return values;
  }

  commit(staysInMemory: (value: Value) => boolean = () => true): void {
    this.writes.forEach((value, id) => {
      const replaced = this.saved.get(id);
      if (replaced !== undefined) this.before.set(id, replaced);
      if (value !== undefined && staysInMemory(value)) this.saved.set(id, value);
      else this.saved.delete(id);
    });
  }
}

const DEVICE = 'device';

/** A clock that is off by less than this is left alone, so that most replies need not write the offset. */
const CLOCK_SLACK_MS = 1000;

/** What all transactions share. The two counters only rise, even when a transaction fails. */
export interface DatabaseState {
  sql: Sql;
  clock: Clock;
  randomBytes: RandomBytes;
  tables: Tables;
  lastSeq: number;
  lastStampAt: number;
}

/** One transaction's view of the phone's data, and its writes. */
export class Transaction {
  readonly notebooks: Table<Records['notebooks']>;
  readonly stores: Table<Records['stores']>;
  /** Only open items are in memory. Call `loadItems` before reading a finished one. */
  readonly items: Table<ItemRecord>;
  readonly queue: Table<PendingChange>;
  readonly undos: Table<Records['undo_entries']>;
  readonly exits: Table<Records['exits']>;
  readonly memos: Table<unknown>;
  readonly notices: Notice[] = [];
  /** Set to delete every finished item. */
  forgetsHistory = false;

  private readonly devices: Table<DeviceRecord>;

  constructor(private readonly state: DatabaseState) {
    const { tables } = state;
    this.devices = new Table(tables.device);
    this.notebooks = new Table(tables.notebooks);
    this.stores = new Table(tables.stores);
    this.items = new Table(tables.items);
    this.queue = new Table(tables.pending_changes);
    this.undos = new Table(tables.undo_entries);
    this.exits = new Table(tables.exits);
    this.memos = new Table(tables.memos);
  }

  get isBlank(): boolean {
    return !this.devices.get(DEVICE);
  }

  get device(): DeviceRecord {
    const device = this.devices.get(DEVICE);
    if (!device) throw new Error('The database has not been set up.');
    return device;
  }

  set device(device: DeviceRecord) {
    this.devices.set(DEVICE, device);
  }

  /** The server's time, as far as the phone knows it. */
  now(): number {
    return Math.max(1, Math.round(this.state.clock.now() + this.device.clockOffset));
  }

  /** The stamp for a new row or tick. No two are alike, so they keep the order in which they were made. */
  newStamp(): Stamp {
    this.state.lastStampAt = Math.max(this.now(), this.state.lastStampAt + 1);
    return [this.state.lastStampAt, this.device.memberId];
  }

  /** Makes later stamps beat a time that the phone has seen, unless that came from a clock that is far ahead. */
  stampAfter(at: number): void {
    if (!isFarFuture(at, this.now())) this.state.lastStampAt = Math.max(at, this.state.lastStampAt);
  }

  /** The phone's own time, uncorrected. */
  clockTime(): number {
    return this.state.clock.now();
  }

  /**
   * Corrects the clock offset, unless the server's time lies between the request and now, as it does for a slow reply.
   */
  noteServerTime(now: number, sentAt: number): void {
    if (now >= sentAt + this.device.clockOffset - CLOCK_SLACK_MS && now <= this.now() + CLOCK_SLACK_MS) return;
    this.device = { ...this.device, clockOffset: Math.round(now - this.clockTime()) };
    this.state.lastStampAt = 0;
  }

  newId(): string {
    return randomId(this.state.randomBytes);
  }

  enqueue(notebookId: string, change: Change, move?: Pick<PendingChange, 'from'>): void {
    const seq = ++this.state.lastSeq;
    this.queue.set(String(seq), { seq, notebookId, change, ...move });
  }

  dequeue({ seq }: PendingChange): void {
    this.queue.delete(String(seq));
  }

  /**
   * First in, first out, except that `restore` changes go first: the server may lack the rows that the rest are about.
   */
  queued(notebookId: string): PendingChange[] {
    const rank = ({ change }: PendingChange): number => (change.op.startsWith('restore') ? 0 : 1);
    const entries = this.queue.values().filter((entry) => entry.notebookId === notebookId);
    return entries.sort((a, b) => rank(a) - rank(b) || a.seq - b.seq);
  }

  async loadItems(ids: readonly string[]): Promise<void> {
    const absent = ids.filter((id) => !this.items.get(id));
    if (absent.length > 0) this.remember(await readItemsById(this.state.sql, absent));
  }

  /** All of a notebook's shared items, finished ones too. */
  async loadSharedItems(notebookId: string): Promise<ItemRow[]> {
    const records = await readSharedItems(this.state.sql, notebookId);
    this.remember(records);
    return records.flatMap(({ row }) => this.items.get(row.id)?.row ?? []);
  }

  readOrphans(after: number, count: number): ReturnType<typeof readOrphans> {
    return readOrphans(this.state.sql, after, count);
  }

  /** Removes a notebook with its stores, its queue and its open items. */
  eraseNotebook(notebookId: string): void {
    this.notebooks.delete(notebookId);
    for (const entry of this.queued(notebookId)) this.dequeue(entry);
    for (const store of this.stores.values()) if (store.notebookId === notebookId) this.stores.delete(store.row.id);
    for (const item of this.items.values()) {
      if (item.notebookId === notebookId && isOpen(item.row)) this.items.delete(item.row.id);
    }
  }

  writes(): Writes {
    return {
      forgetsHistory: this.forgetsHistory,
      tables: {
        device: this.devices.writes,
        notebooks: this.notebooks.writes,
        stores: this.stores.writes,
        items: this.items.writes,
        pending_changes: this.queue.writes,
        undo_entries: this.undos.writes,
        exits: this.exits.writes,
        memos: this.memos.writes,
      },
    };
  }

  commit(): void {
    this.items.commit((item) => isOpen(item.row));
    const { devices, notebooks, stores, queue, undos, exits, memos } = this;
    for (const table of [devices, notebooks, stores, queue, undos, exits, memos]) table.commit();
  }

  private remember(records: readonly ItemRecord[]): void {
    for (const record of records) this.items.before.set(record.row.id, record);
  }
}
