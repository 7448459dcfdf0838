import { randomBytes } from 'node:crypto';
import { openStandIn, type StandIn } from '../hub/testing/stand-in';
import { groupBy } from '../model/collections';
import { faceOf, lineKey, spokenLabel } from '../model/line';
import type { Http, HttpReply, HttpRequest } from '../model/ports';
import type { Item, Place, Share } from '../model/types';
import {
  openReplica,
  Problem,
  type Destination,
  type NewItem,
  type Notice,
  type Replica,
  type Update,
} from '../replica';
import { parseInvite } from '../wire/invite';
import { openNodeSql } from './node-sql';
import { VirtualTime } from './virtual-time';

export function newItem(name: string, destination: Destination, amount: string | null = null): NewItem {
  return { name, amount, category: 'other', iconKey: 'bag', destination };
}

const newToken = (): string => randomBytes(32).toString('hex');
const fingerprintOf = (token: string): string => token.slice(0, 8);

/** The stand-in, or a way to reach a real server. */
interface Server {
  http(token: string): Http;
}

/** A real replica on real SQLite, with short ways to do what a person does. */
export class TestPhone {
  replica!: Replica;
  token = newToken();
  wasTokenUsed = false;
  clockError = 0;
  offline = false;
  /** Stands between the phone and the server, to hold, drop or change a request or its reply. */
  intercept: ((request: HttpRequest, send: () => Promise<HttpReply>) => Promise<HttpReply>) | null = null;
  readonly requests: HttpRequest[] = [];
  readonly replies: HttpReply[] = [];
  readonly updates: Update[] = [];

  constructor(
    private readonly home: Household<Server>,
    readonly sql = openNodeSql(),
  ) {}

  /** Also after a kill: nothing is saved or sent on the way out. */
  async start(fingerprint: string | null = fingerprintOf(this.token)): Promise<this> {
    await this.replica?.close();
    const { time, server } = this.home;
    const http: Http = async (request) => {
      this.requests.push(request);
      this.wasTokenUsed = true;
      if (this.offline) throw new Error('offline');
      const { token } = this;
      const send = () => server.http(token)(request);
      const reply = await (this.intercept ? this.intercept(request, send) : send());
      this.replies.push(reply);
      return reply;
    };
    const clock = { now: () => time.now() + this.clockError, after: time.after.bind(time) };
    const replace = async () => {
      [this.token, this.wasTokenUsed] = [newToken(), false];
      return fingerprintOf(this.token);
    };
    const identity = { fingerprint, wasUsed: this.wasTokenUsed, replace };
    this.replica = await openReplica({ sql: this.sql, http, clock, randomBytes, identity });
    this.replica.subscribe((update) => this.updates.push(update));
    return this;
  }

  get outline() {
    return this.replica.snapshot().outline;
  }

  get status() {
    return this.replica.snapshot().status;
  }

  get ownId(): string {
    return this.outline.notebooks[0]!.id;
  }

  get notices(): Notice[] {
    return this.updates.flatMap((update) => update.notices);
  }

  /** Tab names in order, a read-only copy's marked as such. */
  get tabs(): string[] {
    return this.outline.stores.map((store) => this.marked(store, store.name));
  }

  /** Sorted rows such as "grocer: milk". */
  get list(): string[] {
    const { items } = this.replica.snapshot();
    return items.map((item) => this.placed(item, item.name)).sort();
  }

  /** Sorted lines as a screen shows them, such as "grocer: apples, 5". */
  get lines(): string[] {
    const lines = groupBy(this.replica.snapshot().items, (item) => lineKey(item, item.name));
    return [...lines.values()].map((rows) => this.placed(rows[0], spokenLabel(faceOf(rows)))).sort();
  }

  ids(...names: string[]): string[] {
    return this.replica
      .snapshot()
      .items.filter(({ name }) => names.includes(name))
      .map(({ id }) => id);
  }

  item(name: string): Item {
    return this.replica.snapshot().items.find((item) => item.name === name)!;
  }

  place(storeName: string): Place & { storeId: string } {
    const store = this.outline.stores.find(({ name }) => name === storeName)!;
    return { notebookId: store.notebookId, storeId: store.id };
  }

  /** To a tab, which is made in the intake notebook if there is none, or with null, to the intake's All. */
  add(storeName: string | null, ...names: string[]): Promise<void> {
    const notebookId = this.outline.intakeId;
    const elsewhere = storeName === null ? { notebookId, storeId: null } : { notebookId, newStore: storeName };
    const destination = storeName !== null && this.tabs.includes(storeName) ? this.place(storeName) : elsewhere;
    return this.replica.addItems(names.map((name) => newItem(name, destination)));
  }

  tick(...names: string[]): Promise<void> {
    return this.replica.tick(this.ids(...names));
  }

  async share(storeName: string | null, memberName: string | null = null): Promise<Share> {
    const share = await this.replica.share(storeName && this.place(storeName).storeId, memberName);
    await this.replica.flush();
    return share;
  }

  join(share: Share, options: { memberName?: string; bringOwn?: boolean } = {}): Promise<Place> {
    return this.replica.accept(parseInvite(share.inviteLink)!, { memberName: null, bringOwn: false, ...options });
  }

  async pull(): Promise<void> {
    await Promise.all(this.outline.notebooks.map(({ id }) => this.replica.pull(id, { wait: 0 })));
  }

  private placed(item: Item, text: string): string {
    return this.marked(item, `${this.outline.stores.find(({ id }) => id === item.storeId)?.name ?? 'All'}: ${text}`);
  }

  private marked({ notebookId }: { notebookId: string }, text: string): string {
    return this.outline.notebooks.find(({ id }) => id === notebookId)?.kind === 'copy' ? `(copy) ${text}` : text;
  }
}

/** A pull rejects when the server denies all of a notebook's shares, which some tests are about. */
function ignoreOffline(error: unknown): void {
  if (!(error instanceof Problem && error.code === 'offline')) throw error;
}

/** Phones around one server, on a clock that moves only when told to. */
export class Household<Kind extends Server = StandIn> {
  private readonly phones: TestPhone[] = [];

  constructor(
    readonly server: Kind,
    readonly time = new VirtualTime(),
  ) {}

  static async open(): Promise<Household> {
    const time = new VirtualTime();
    return new Household(await openStandIn({ clock: time }), time);
  }

  /** With the token of another phone, it is that phone after its database was lost. */
  async phone(sql?: TestPhone['sql'], usedToken?: string): Promise<TestPhone> {
    const phone = new TestPhone(this, sql);
    if (usedToken) [phone.token, phone.wasTokenUsed] = [usedToken, true];
    await phone.start();
    this.phones.push(phone);
    return phone;
  }

  /** Lets every phone that is online push and pull until nothing is left to say. */
  async sync(): Promise<void> {
    for (let round = 0; round < 3; round += 1) {
      for (const phone of this.phones.filter(({ offline }) => !offline)) {
        await phone.pull().catch(ignoreOffline);
        await phone.replica.flush();
      }
    }
  }
}

/** Ann shares "grocer", which has these items, and Bob has joined. */
export async function shareGrocerIn<Kind extends Server>(home: Household<Kind>, ...names: string[]) {
  const [ann, bob] = [await home.phone(), await home.phone()];
  await ann.replica.addStore(ann.ownId, 'grocer');
  await ann.add('grocer', ...names);
  const share = await ann.share('grocer', 'Ann');
  await bob.join(share, { memberName: 'Bob' });
  await home.sync();
  return { home, ann, bob, share };
}

export async function sharedGrocer(...names: string[]) {
  return shareGrocerIn(await Household.open(), ...names);
}
