import { createHash } from 'node:crypto';
import type { Item } from '../../model/types';
import { testIdentity } from '../identity';
import { openNodeSql } from '../node-sql';
import type { Http, HttpReply, Sql } from '../../model/ports';
import { Problem } from '../../model/problem';
import { openReplica, type Outline, type Replica } from '../../replica';
import { unreliable } from './network';
import type { World } from './world';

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

  private readonly database = openNodeSql();

  constructor(
    private readonly world: World,
    readonly name: string,
  ) {
    this.token = Buffer.from(world.dice.bytes(32)).toString('hex');
    this.tokenHash = createHash('sha256').update(this.token).digest('hex');
  }

  async start(): Promise<void> {
    const { time, dice, oracle } = this.world;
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
    const show: Parameters<Replica['subscribe']>[0] = (update) => {
      const before = { items: new Map(this.items), outline: this.outline };
      for (const { id } of update.closed) this.items.delete(id);
      for (const item of update.items) this.items.set(item.id, item);
      this.outline = update.outline ?? this.outline;
      oracle.sawUpdate(this, update, before);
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

  private async poll(replica: Replica, notebookId: string, polled: Set<string>): Promise<void> {
    if (polled.has(notebookId)) return;
    polled.add(notebookId);
    while (this.replica === replica && this.outline.shares.some((share) => share.notebookId === notebookId)) {
      await replica.pull(notebookId, { wait: 5 }).catch((error) => {
        if (!(error instanceof Problem)) this.world.oracle.fail('crash', String(error.stack));
        return new Promise<void>((resolve) => this.world.time.after(3000, resolve));
      });
    }
    polled.delete(notebookId);
  }

  private link(): Http {
    const { server, time, dice, weather, oracle } = this.world;
    const restoresBefore = new WeakMap<HttpReply, number>();
    const watched: Http = async (request) => {
      const { restores } = this.world;
      const reply = await server.http(this.token)(request);
      oracle.sawReply(this, request, reply);
      restoresBefore.set(reply, restores);
      return reply;
    };
    const send = unreliable(watched, time, dice, weather, () => this.isOffline);
    return async (request) => {
      oracle.sawRequest(this, request);
      const [, , shareId, action] = request.path.split(/[/?]/);
      const isFarewell = shareId && action !== 'accept' && !this.outline.shares.some(({ id }) => id === shareId);
      const reply = await send(request);
      if (isFarewell) return reply;
      const witness = oracle.of(this);
      witness.restoresHeardOf = Math.max(witness.restoresHeardOf, restoresBefore.get(reply) ?? 0);
      return reply;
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
