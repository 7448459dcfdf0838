import { SerialQueue } from '../model/collections';
import type { Sql } from '../model/ports';
import { Problem } from '../model/problem';
import { migrate } from './migrations';
import { readTables, save } from './storage';
import { Transaction, type DatabaseState } from './transaction';
import type { Notice, Snapshot, SyncStatus, Update } from './types';
import { View } from './view';

const NO_CHANGE = { items: [], closed: [], outline: null };

/** The phone's data. Every change goes to disk first, then to memory, and only then to subscribers. */
export class Database {
  /** Called after each transaction. */
  onCommit: (tx: Transaction, isNewOutline: boolean) => void = () => {};

  private readonly tasks = new SerialQueue();
  private readonly listeners = new Set<(update: Update) => void>();
  private readonly view: View;
  private status: SyncStatus;
  private isFailing = false;
  private isClosed = false;

  private constructor(
    private readonly state: DatabaseState,
    /** Notices from opening are kept until somebody subscribes. */
    private waitingNotices: Notice[],
  ) {
    this.view = new View(this.read());
    this.status = this.currentStatus();
  }

  /** `prepare` runs as a transaction before anything is shown. */
  static async open(
    ports: Pick<DatabaseState, 'sql' | 'clock' | 'randomBytes'>,
    prepare: (tx: Transaction) => void,
  ): Promise<Database> {
    await migrate(ports.sql);
    const tables = await readTables(ports.sql);
    const lastSeq = [...tables.pending_changes.values()].reduce((last, { seq }) => Math.max(last, seq), 0);
    const state = { ...ports, tables, lastSeq, lastStampAt: 0 };
    const tx = new Transaction(state);
    prepare(tx);
    await save(ports.sql, tx.writes());
    tx.commit();
    return new Database(state, tx.notices);
  }

  /** A view of the saved data, for reading only: nothing written to it is kept. */
  read(): Transaction {
    return new Transaction(this.state);
  }

  /** Runs between transactions, for what the tables in memory do not hold. */
  withSql<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.isClosed ? Promise.reject(new Problem('save-failed')) : this.tasks.run(() => work(this.state.sql));
  }

  transact<Result>(work: (tx: Transaction) => Result | Promise<Result>): Promise<Result> {
    return this.withSql(async (sql) => {
      const tx = this.read();
      const result = await work(tx);
      await save(sql, tx.writes());
      tx.commit();
      this.waitingNotices.push(...tx.notices);
      const change = this.view.refresh(tx);
      this.onCommit(tx, change.outline !== null);
      this.announce(change);
      return result;
    });
  }

  snapshot(): Snapshot {
    return { items: [...this.view.items.values()], outline: this.view.outline, status: this.status };
  }

  subscribe(listener: (update: Update) => void): () => void {
    this.listeners.add(listener);
    this.announce(NO_CHANGE);
    return () => void this.listeners.delete(listener);
  }

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
    this.announce(NO_CHANGE);
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.tasks.run(async () => this.listeners.clear());
  }

  private currentStatus(): SyncStatus {
    const { notebooks, pending_changes: queue } = this.state.tables;
    const shares = [...notebooks.values()].flatMap((notebook) => notebook.shares);
    return { pending: queue.size, failing: shares.some(({ denial }) => denial || this.isFailing) };
  }

  private announce(change: Pick<Update, 'items' | 'closed' | 'outline'>): void {
    const status = this.currentStatus();
    const statusChanged = status.pending !== this.status.pending || status.failing !== this.status.failing;
    this.status = status;
    if (this.listeners.size === 0) return;
    const notices = this.waitingNotices;
    this.waitingNotices = [];
    if (!statusChanged && !change.outline && change.items.length + change.closed.length + notices.length === 0) return;
    for (const listener of [...this.listeners]) listener({ ...change, status, notices });
  }
}
