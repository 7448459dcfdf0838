import type { Database } from '../local/database';
import { findShare, givenName, isStoreGone } from '../local/places';
import type { HeldShare, NotebookRecord, PendingChange } from '../local/records';
import type { Clock } from '../model/ports';
import { Problem } from '../model/problem';
import { parseInvite } from '../wire/invite';
import type { Changes, PushReply } from '../wire/types';
import { isDenial, type Api, type Denial } from './api';
import { applyDenial, applyReply, startRequest } from './apply-reply';
import { endStorelessShares } from './end-shares';
import { repeatExits, type ExitSender } from './exits';
import { RetriedTask } from './retried-task';
import { sendableQueue } from './uploads';

/** A single failed poll is common on a mobile network, so it does not show the cloud-off icon. */
const FAILED_PULLS_TO_SHOW = 2;

/** The server rate-limits wrong invites, so a phone tries to rejoin with its link no more often than this. */
const REJOIN_PAUSE_MS = 60_000;

/** The share through which to reach a notebook, if any is in force. */
function routeShare(notebook: NotebookRecord | undefined): HeldShare | undefined {
  const inForce = notebook?.shares.filter(({ denial }) => !denial);
  // A store's share is asked first. If all turn out to be stopped, the notebook's ends last and leaves a single copy.
  return inForce?.find(({ storeId }) => storeId !== null) ?? inForce?.[0];
}

/** Pushes and pulls. Each notebook has one push at a time and its own backoff, so none holds up another. */
export class Syncer {
  private readonly pushes = new Map<string, RetriedTask>();
  private readonly failedPulls = new Map<string, number>();
  private readonly beingAsked = new Set<string>();
  private readonly lastRejoins = new Map<string, number>();

  constructor(
    private readonly db: Database,
    private readonly api: Api,
    private readonly exits: ExitSender,
    private readonly clock: Clock,
  ) {}

  /** Sends whatever waits, except where a retry is already set. */
  sendSoon(): void {
    for (const id of this.notebooksWithWork()) this.pushFor(id).start();
  }

  /** Sends all of a notebook's queue that its shares in force can carry, and rejects at the first failure. */
  sendNow(notebookId: string): Promise<void> {
    return this.pushFor(notebookId).runNow();
  }

  async flush(): Promise<void> {
    this.lastRejoins.clear();
    await Promise.allSettled([this.exits.flush(), ...this.notebooksWithWork().map((id) => this.sendNow(id))]);
  }

  /** Also asks again about the notebook's denied shares, and rejects if it is left with none in force. */
  async pull(notebookId: string, wait = 0, signal?: AbortSignal): Promise<void> {
    const notebook = (): NotebookRecord | undefined => this.db.read().notebooks.get(notebookId);
    const denied = notebook()?.shares.filter(({ denial }) => denial) ?? [];
    const asking = Promise.allSettled(denied.map((share) => this.askAgain(notebookId, share)));
    if (denied.length > 0 && (wait === 0 || !routeShare(notebook()))) await asking;
    if (!notebook()?.cursor) return;
    try {
      const share = routeShare(notebook());
      if (!share) throw new Problem('offline');
      const answer = await this.exchange(notebookId, share.id, (since) => this.api.pull(share.id, since, wait, signal));
      this.failedPulls.delete(notebookId);
      if (isDenial(answer)) return;
      if (this.pushes.get(notebookId)?.failures) this.sendNow(notebookId).catch(() => {});
      if (answer.more) await this.pull(notebookId, 0, signal);
    } catch (error) {
      if (!signal?.aborted) this.failedPulls.set(notebookId, (this.failedPulls.get(notebookId) ?? 0) + 1);
      throw error;
    } finally {
      this.showHealth();
    }
  }

  /** Makes a request with the notebook's cursor, and saves what the answer says. */
  async exchange(
    notebookId: string,
    shareId: string,
    request: (since: string | undefined) => Promise<Changes | PushReply | Denial>,
    pushed?: readonly PendingChange[],
  ): Promise<Changes | Denial> {
    const sent = startRequest(this.db.read(), notebookId);
    const reply = await request(sent.since);
    await this.db.transact<unknown>((tx) =>
      isDenial(reply) ? applyDenial(tx, sent, shareId, reply) : applyReply(tx, { ...sent, reply, pushed }),
    );
    return reply;
  }

  close(): void {
    for (const task of this.pushes.values()) task.close();
  }

  private notebooksWithWork(): string[] {
    const { notebooks, queue } = this.db.read();
    const queuedIn = new Set(queue.values().map(({ notebookId }) => notebookId));
    return notebooks
      .values()
      .filter(({ id, shares }) => queuedIn.has(id) || shares.some((share) => share.lostRemovals?.length))
      .map(({ id }) => id);
  }

  private pushFor(notebookId: string): RetriedTask {
    const pushAll = async (onProgress: () => void): Promise<void> => {
      while (await this.pushNext(notebookId)) {
        this.failedPulls.delete(notebookId);
        onProgress();
      }
    };
    const task = this.pushes.get(notebookId) ?? new RetriedTask(this.clock, pushAll, () => this.showHealth());
    this.pushes.set(notebookId, task);
    return task;
  }

  /** Resolves to false when nothing is left that can be sent. */
  private async pushNext(notebookId: string): Promise<boolean> {
    // A restore from a backup may have undone Stops and removals. They go first, or those people would see this push.
    await this.exits.sendNow((exit) => exit.notebookId === notebookId && exit.kind === 'stop' && exit.mayBeLive);
    const shares = this.db.read().notebooks.get(notebookId)?.shares ?? [];
    for (const { id, denial, lostRemovals: [removal] = [] } of shares) {
      if (denial || !removal) continue;
      await this.exchange(notebookId, id, (since) => this.api.remove(id, removal, since));
      return true;
    }

    const queue = shares.some(({ denial }) => denial)
      ? await this.db.transact((tx) => endStorelessShares(tx, notebookId).then(() => sendableQueue(tx, notebookId)))
      : this.db.read().queued(notebookId);
    const notebook = this.db.read().notebooks.get(notebookId);
    const share = routeShare(notebook);
    // The app does not poll for the share of a deleted store, so if that one is denied, only this asks about it again.
    if (!share && notebook?.cursor && notebook.shares.every((held) => isStoreGone(this.db.read(), notebookId, held))) {
      await this.pull(notebookId);
      return true;
    }
    if (!share || queue.length === 0) return false;
    const changes = queue.map(({ change }) => change);
    const answer = await this.exchange(notebookId, share.id, (since) => this.api.push(share.id, since, changes), queue);
    if (answer === 'unauthorized') throw new Problem(answer);
    return true;
  }

  /** A server that was restored to before this person joined has forgotten them, so they join again with their link. */
  private async askAgain(notebookId: string, { id, inviteLink }: HeldShare): Promise<void> {
    if (this.beingAsked.has(id)) return;
    this.beingAsked.add(id);
    try {
      const answer = await this.exchange(notebookId, id, (since) => this.api.pull(id, since));
      const saved = this.db.read();
      const secret = parseInvite(inviteLink)?.secret;
      const isTooSoon = Math.abs(this.clock.now() - (this.lastRejoins.get(id) ?? Infinity)) < REJOIN_PAUSE_MS;
      if (answer !== 'forbidden' || !secret || isTooSoon || !findShare(saved, id)) return;
      this.lastRejoins.set(id, this.clock.now());
      const name = givenName(saved, notebookId);
      await this.exchange(notebookId, id, (since) => this.api.accept(id, { secret, name, since }));
      if (!findShare(this.db.read(), id)) await this.db.transact(repeatExits);
    } finally {
      this.beingAsked.delete(id);
    }
  }

  private showHealth(): void {
    const isFailing = ({ id, cursor }: NotebookRecord): boolean =>
      cursor !== null && (!!this.pushes.get(id)?.failures || (this.failedPulls.get(id) ?? 0) >= FAILED_PULLS_TO_SHOW);
    this.db.setFailing(this.db.read().notebooks.values().some(isFailing));
  }
}
