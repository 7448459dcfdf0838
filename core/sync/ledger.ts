import { migrate } from '../storage/migrations';
import { readTables } from '../storage/read';
import { save } from '../storage/write';
import { Draft, type Session } from './draft';
import { Lane } from './lane';
import { Problem } from './problem';
import { Screen } from './screen';
import type { Notice, Snapshot, SyncStatus, Update } from './types';

const NO_CHANGE = { items: [], closed: [], outline: null };

/** The phone's data. Every change goes to disk first, then to memory, and only then to the screen. */
export class Ledger {
  /** Called after each transaction. */
  onCommit = (): void => {};

  private readonly lane = new Lane();
  private readonly listeners = new Set<(update: Update) => void>();
  private readonly screen: Screen;
  private status: SyncStatus;
  private isFailing = false;
  private isClosed = false;

  private constructor(
    private readonly session: Session,
    /** Kept until somebody subscribes. */
    private untold: Notice[],
  ) {
    this.screen = new Screen(this.read());
    this.status = this.currentStatus();
  }

  /** `prepare` runs as a transaction before anything is shown. */
  static async open(
    ports: Pick<Session, 'sql' | 'clock' | 'randomBytes'>,
    prepare: (draft: Draft) => void,
  ): Promise<Ledger> {
    await migrate(ports.sql);
    const tables = await readTables(ports.sql);
    const lastSeq = [...tables.pending_changes.values()].reduce((last, { seq }) => Math.max(last, seq), 0);
    const session = { ...ports, tables, lastSeq, lastCreatedAt: 0 };
    const draft = new Draft(session);
    prepare(draft);
    await save(ports.sql, draft.writes());
    draft.commit();
    return new Ledger(session, draft.notices);
  }

  get pending(): number {
    return this.session.tables.pending_changes.size;
  }

  /** What is saved. Writes to it go nowhere. */
  read(): Draft {
    return new Draft(this.session);
  }

  transact<Result>(work: (draft: Draft) => Result | Promise<Result>): Promise<Result> {
    if (this.isClosed) return Promise.reject(new Problem('save-failed'));
    return this.lane.run(async () => {
      const draft = this.read();
      const result = await work(draft);
      await save(this.session.sql, draft.writes());
      draft.commit();
      this.untold.push(...draft.notices);
      this.onCommit();
      this.announce(this.screen.refresh(draft));
      return result;
    });
  }

  snapshot(): Snapshot {
    return { items: [...this.screen.items.values()], outline: this.screen.outline, status: this.status };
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
    return this.lane.run(async () => this.listeners.clear());
  }

  private currentStatus(): SyncStatus {
    const { notebooks } = this.session.tables;
    const sharesAnything = [...notebooks.values()].some(({ shares }) => shares.length > 0);
    return { pending: this.pending, failing: this.isFailing && sharesAnything };
  }

  private announce(change: Pick<Update, 'items' | 'closed' | 'outline'>): void {
    const status = this.currentStatus();
    const statusChanged = status.pending !== this.status.pending || status.failing !== this.status.failing;
    this.status = status;
    if (this.listeners.size === 0) return;
    const notices = this.untold;
    this.untold = [];
    if (!statusChanged && !change.outline && change.items.length + change.closed.length + notices.length === 0) return;
    for (const listener of [...this.listeners]) listener({ ...change, status, notices });
  }
}
