import { identify } from '../../hub/access';
import { sha256 } from '../../hub/testing/stand-in';
import type { Item, Share } from '../../model/types';
import { testIdentity } from '../identity';
import { openNodeSql } from '../node-sql';
import type { Http, HttpReply, HttpRequest, Sql } from '../../model/ports';
import { Problem } from '../../model/problem';
import { openReplica, type Outline, type Replica, type Update } from '../../replica';
import { Person } from './history';
import { unreliable } from './network';
import type { World } from './world';

/** What an update took off the screen. */
export interface Gone {
  items: ReadonlyMap<string, Item>;
  shares: readonly Share[];
}

/** The app as the replica meets it: a screen fed by updates, a poll for each notebook, and a process that can die. */
export class Phone {
  /** Null while the app is dead. */
  replica: Replica | null = null;
  /** Built from updates alone. */
  readonly items = new Map<string, Item>();
  outline: Outline = { notebooks: [], stores: [], shares: [], intakeId: '', canRecover: false };
  isOffline = false;
  clockError = 0;
  /** Kills the app after this many more database calls, which may be in the middle of a transaction. */
  callsToLive = Infinity;
  readonly token: string;
  readonly tokenHash: string;
  readonly memberId: string;
  readonly person = new Person();

  private readonly database = openNodeSql();

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.token = Buffer.from(world.dice.bytes(32)).toString('hex');
    ({ tokenHash: this.tokenHash, memberId: this.memberId } = identify(this.token, sha256));
  }

  async start(): Promise<void> {
    const { time, dice } = this.world;
    const life = { isOver: false };
    const replica = await openReplica({
      sql: this.mortalSql(life),
      http: this.link(),
      clock: { now: () => time.now() + this.clockError, after: (ms, run) => time.after(ms, run) },
      randomBytes: dice.bytes,
      identity: testIdentity,
    });
    this.replica = replica;
    const polled = new Set<string>();
    const show = (update: Update): void => {
      this.show(update);
      for (const { notebookId } of this.outline.shares) void this.poll(replica, notebookId, polled);
    };
    const snapshot = replica.snapshot();
    const gone = [...this.items.keys()].filter((id) => !snapshot.items.some((item) => item.id === id));
    show({ ...snapshot, closed: gone.map((id) => ({ id, tickedBy: null })), notices: [] });
    replica.subscribe(show);
  }

  stop(): void {
    void this.replica?.close();
    this.replica = null;
  }

  dispose(): void {
    this.stop();
    this.database.close();
  }

  private show(update: Update): void {
    const { world, items } = this;
    if (update.closed.some(({ id }) => !items.has(id))) {
      return world.verdict.fail('screen', `${this.name} was told to close what it did not show`);
    }
    const outline = update.outline ?? this.outline;
    const gone: Gone = {
      items: new Map(update.closed.map(({ id }) => [id, items.get(id)!])),
      shares: this.outline.shares.filter((share) => !outline.shares.some(({ id }) => id === share.id)),
    };
    const appeared = update.items.filter(({ id }) => !items.has(id));
    for (const { id } of update.closed) items.delete(id);
    for (const item of update.items) items.set(item.id, item);
    this.outline = outline;
    for (const { inviteLink } of outline.shares) world.links.add(inviteLink);
    world.logUpdate(this, update, gone);
    world.shares.sawUpdate(this, update, gone);
    world.items.sawUpdate(this, update, gone, appeared);
  }

  private async poll(replica: Replica, notebookId: string, polled: Set<string>): Promise<void> {
    if (polled.has(notebookId)) return;
    polled.add(notebookId);
    while (this.replica === replica && this.outline.shares.some((share) => share.notebookId === notebookId)) {
      await replica.pull(notebookId, { wait: 5 }).catch((error) => {
        if (!(error instanceof Problem)) this.world.verdict.fail('crash', String(error.stack));
        return new Promise<void>((resolve) => this.world.time.after(3000, resolve));
      });
    }
    polled.delete(notebookId);
  }

  private link(): Http {
    const { world } = this;
    const watched = async (request: HttpRequest, hasToken: boolean): Promise<HttpReply> => {
      const reply = await world.server.http(hasToken ? this.token : undefined)(request);
      world.logTraffic(`${this.name} is answered (${request.method} ${request.path})`, reply);
      world.shares.sawReply(this, reply);
      world.items.sawReply(this, reply.body as object);
      return reply;
    };
    const send = unreliable(watched, world.time, world.dice, world.weather, () => this.isOffline);
    return (request) => {
      world.logTraffic(`${this.name} sends`, request);
      world.shares.sawRequest(this, request);
      return send(request);
    };
  }

  private mortalSql(life: { isOver: boolean }): Sql {
    const { database } = this;
    const mortal = <Result>(call: () => Promise<Result>): Promise<Result> => {
      if (!life.isOver && this.replica && --this.callsToLive < 0) {
        life.isOver = true;
        this.callsToLive = Infinity;
        this.world.log(`${this.name} is killed`);
        this.stop();
        database.exec('ROLLBACK').catch(() => {});
        this.world.time.after(this.world.dice.below(3000), () => void this.start());
      }
      // A dead process does not go on to handle an error: it just never continues.
      return life.isOver ? new Promise(() => {}) : call();
    };
    return {
      exec: (script) => mortal(() => database.exec(script)),
      run: (statement, params) => mortal(() => database.run(statement, params)),
      all: (query, params) => mortal(() => database.all(query, params)),
    };
  }
}
