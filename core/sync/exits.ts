import type { Database } from '../local/database';
import type { Exit } from '../local/records';
import type { Transaction } from '../local/transaction';
import type { Clock } from '../model/ports';
import { Problem } from '../model/problem';
import type { Change } from '../model/reducer';
import { stubOf } from '../model/rows';
import type { Changes, PushReply } from '../wire/types';
import { isDenial, type Api, type Denial } from './api';
import { RetriedTask } from './retried-task';

// An exit is a Leave or a Stop sharing. The phone keeps each after sending it, and sends it again to a server that may
// have been restored from an older backup.

const DAY_MS = 24 * 3600 * 1000;
const REPEATED_FOR_MS = 365 * DAY_MS;

/** For this long an exit keeps its rows and secret, and waits for a server that has never heard of its share. */
const KEPT_WHOLE_FOR_MS = 30 * DAY_MS;

export function recordExit(tx: Transaction, exit: Omit<Exit, 'at'>): void {
  tx.exits.set(exit.shareId, { ...exit, at: tx.now() });
}

/** Makes every exit due again, for a server that may have been restored to before them. */
export function repeatExits(tx: Transaction): void {
  for (const exit of tx.exits.values()) tx.exits.set(exit.shareId, { ...exit, isDue: true, mayBeLive: true });
}

export function expireExits(tx: Transaction): void {
  for (const { rows, secret, ...exit } of tx.exits.values().filter(({ isDue }) => !isDue)) {
    const age = tx.now() - exit.at;
    if (age > REPEATED_FOR_MS) tx.exits.delete(exit.shareId);
    else if (age > KEPT_WHOLE_FOR_MS && (rows || secret)) tx.exits.set(exit.shareId, exit);
  }
}

/** Sends each exit by itself, so that one that hangs holds up nothing else. */
export class ExitSender {
  private readonly tasks = new Map<string, RetriedTask>();
  /** Exits that are still due because the server does not know their share. They wait for the next `flush`. */
  private postponed = new WeakSet<Exit>();

  constructor(
    private readonly db: Database,
    private readonly api: Api,
    private readonly clock: Clock,
  ) {}

  sendSoon(): void {
    for (const { shareId } of this.due()) this.taskFor(shareId).start();
  }

  /** Sends the due exits that `picks` chooses, and rejects if one of them fails. */
  async sendNow(picks: (exit: Exit) => boolean | undefined): Promise<void> {
    await Promise.all(
      this.due()
        .filter(picks)
        .map(({ shareId }) => this.taskFor(shareId).runNow()),
    );
  }

  async flush(): Promise<void> {
    this.postponed = new WeakSet();
    await Promise.allSettled(this.due().map(({ shareId }) => this.taskFor(shareId).runNow()));
  }

  close(): void {
    for (const task of this.tasks.values()) task.close();
  }

  private due(): Exit[] {
    return this.db
      .read()
      .exits.values()
      .filter((exit) => exit.isDue && !this.postponed.has(exit));
  }

  private taskFor(shareId: string): RetriedTask {
    const task = this.tasks.get(shareId) ?? new RetriedTask(this.clock, () => this.send(shareId));
    this.tasks.set(shareId, task);
    return task;
  }

  private async send(shareId: string): Promise<void> {
    const exit = this.due().find((due) => due.shareId === shareId);
    if (!exit) return;
    const answer = await (exit.kind === 'stop' ? this.api.erase(shareId) : this.leave(exit));
    if (answer === 'unauthorized') throw new Problem(answer);
    await this.db.transact((tx) => {
      // `repeatExits` may have replaced the record during the request, and then it has to be sent once more.
      if (tx.exits.get(shareId) !== exit) return;
      const since = !isDenial(answer) && 'since' in answer ? answer.since : exit.since;
      if (answer === 'unknown-share' && tx.now() - exit.at < KEPT_WHOLE_FOR_MS) this.postponed.add(exit);
      else tx.exits.set(shareId, { ...exit, since, isDue: false });
    });
  }

  /** Resolves to a cursor at which the server had all that this phone knows. */
  private async leave(exit: Exit): Promise<{ since: string } | Denial> {
    const leaveAt = async (since: string): Promise<{ since: string } | Denial | null> => {
      const answer = await this.api.leave(exit.shareId, since);
      return isDenial(answer) ? answer : answer.ok ? { since } : null;
    };
    const left = exit.since && (await leaveAt(exit.since));
    if (left) return left;
    const reply = await this.handOverRows(exit);
    const answer = isDenial(reply) ? reply : await leaveAt(reply.cursor);
    if (!answer) throw new Problem('offline');
    return answer;
  }

  /** Before leaving a restored server, sends it this phone's ticks and adds, which nobody else may have. */
  private async handOverRows(exit: Exit): Promise<Changes | Denial> {
    let reply = await this.enter(exit);
    if (isDenial(reply)) return reply;
    const held = await this.db.transact((tx) => tx.loadSharedItems(exit.notebookId));
    const marks = held.filter(({ ticks, deleted }) => deleted || ticks.length > 0).map((row) => stubOf(row));
    const rows = [...marks, ...(exit.rows ?? [])];
    const changes = rows.map((item): Change => ({ op: 'restore-item', item }));
    while (changes.length > 0) {
      const pushed: PushReply | Denial = await this.api.push(exit.shareId, reply.cursor, changes);
      if (isDenial(pushed)) return pushed;
      if (pushed.reset) throw new Problem('offline');
      changes.splice(0, pushed.results.length);
      reply = pushed;
    }
    return reply;
  }

  /** Gets a cursor, joining again with the kept invite if the server was restored to before this person joined. */
  private async enter({ shareId, secret }: Exit): Promise<Changes | Denial> {
    const reply = await this.api.pull(shareId, undefined);
    if (reply !== 'forbidden' || !secret) return reply;
    return this.api.accept(shareId, { secret }).catch((error: unknown) => {
      // The restored server will not know a replaced link until the owner's phone has been in touch.
      if (error instanceof Problem && error.code === 'invite-invalid') return 'unknown-share' as const;
      throw error;
    });
  }
}
