import type { Item, Place } from '../../model/types';
import type { Changes } from '../../wire/types';
import type { HttpReply, HttpRequest } from '../../model/ports';
import type { Outline, Update } from '../../replica';
import type { Phone } from './phone';
import type { World } from './world';

// Every text in a run is unique, such as "item7 text12": the first word follows an item through renames and new ids.

export function keyOf(item: Pick<Item, 'name'>): string {
  return item.name.split(' ')[0]!;
}

export function isIn(share: Place, place: Place): boolean {
  return place.notebookId === share.notebookId && [null, place.storeId].includes(share.storeId);
}

export function kindOf(outline: Outline, notebookId: string) {
  return outline.notebooks.find(({ id }) => id === notebookId)?.kind;
}

function textsIn(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/(?<=[" ])text\d+(?=")/g) ?? [];
}

interface Shown {
  items: Map<string, Item>;
  outline: Outline;
}

/** What one person did and saw. */
class Witness {
  /** Texts that this phone may send: it has shown them in a shared place, or the server sent them. */
  readonly released = new Set<string>();
  readonly privateTexts = new Set<string>();
  /** Stores that the person asked to share, and null for their notebook. */
  readonly offered = new Set<string | null>();
  wantsToBringOwn = false;
  /** Items seen ticked, and by whom if the screen said so. */
  readonly seenTicked = new Map<string, { key: string | null; by: string | null }>();
  /** The person's own ticks that stand. */
  readonly ticks = new Set<string>();
  /** The ids of the items that the phone last showed as ticked, kept when a share ends. */
  readonly knownTicked = new Set<string>();
  /** The number of restores that the server had been through when it last answered this phone, farewells aside. */
  restoresHeardOf = 0;
}

/** Checks the four promises from what the screens showed and what travelled, never from the replica's insides. */
export class Oracle {
  readonly failures: string[] = [];
  readonly added = new Set<string>();
  /** For each item, the ticks and deletes that stand, and anything else that may rightly have made it vanish. */
  readonly excuses = new Map<string, number>();
  /** Items that someone moved or copied, so that they may live on under a second id. */
  readonly forked = new Set<string>();
  readonly untickers = new Map<string, Set<string>>();
  /** Items that a phone gave up, and so could not hand back to a restored server. */
  readonly givenUp = new Set<string>();

  /** Shares whose owner has seen them end. */
  readonly stoppedShareIds = new Set<string>();
  /** Ticks that a restore lost, and that no phone was in a position to send again. */
  unrecoverableTicks = 0;

  private readonly witnesses = new Map<Phone, Witness>();

  constructor(private readonly world: World) {}

  of(phone: Phone): Witness {
    if (!this.witnesses.has(phone)) this.witnesses.set(phone, new Witness());
    return this.witnesses.get(phone)!;
  }

  fail(promise: string, detail: string): void {
    this.failures.push(`${promise}: ${detail}`);
    this.world.log(`FAILED ${promise}: ${detail}`);
  }

  excuse(key: string, by: 1 | -1): void {
    this.excuses.set(key, (this.excuses.get(key) ?? 0) + by);
  }

  sawUpdate(phone: Phone, update: Update, before: Shown): void {
    this.world.logUpdate(phone, update, before.items);
    const witness = this.of(phone);
    for (const notice of update.notices) {
      if (notice.kind === 'refused') for (const name of notice.kept) this.forked.add(keyOf({ name }));
    }
    for (const { id, tickedBy } of update.closed) {
      const item = before.items.get(id);
      if (!item) this.fail('screen', `${phone.name} was told to close what it did not show`);
      if (!item || !tickedBy) continue;
      witness.seenTicked.set(id, { key: keyOf(item), by: tickedBy.isMe ? phone.name : tickedBy.name });
      witness.knownTicked.add(id);
    }
    for (const item of update.items) {
      this.added.add(keyOf(item));
      witness.knownTicked.delete(item.id);
      // A line that was on screen all along, such as one in an earlier copy, has not come back.
      if (!before.items.has(item.id)) this.checkStaysTicked(phone, item);
    }
    this.noteBroughtIn(phone, update, before);
    this.forgetEndedShares(phone, before);
    this.notePrivacy(phone, update);
  }

  sawRequest(phone: Phone, request: HttpRequest): void {
    this.world.logTraffic(`${phone.name} sends`, request);
    const witness = this.of(phone);
    if (request.path === '/shares') {
      const { store } = request.body as { store: { id: string } | null };
      if (!witness.offered.has(store?.id ?? null)) this.fail('promise 4', `${phone.name} shares without being asked`);
      for (const text of textsIn(store)) witness.released.add(text);
    }
    const leaked = textsIn(request.body).filter((text) => !witness.released.has(text));
    if (leaked.length > 0) this.fail('promise 4', `${phone.name} sent ${leaked}, which it never shared`);
  }

  sawReply(phone: Phone, request: HttpRequest, reply: HttpReply): void {
    this.world.logTraffic(`${phone.name} is answered (${request.method} ${request.path})`, reply);
    if (reply.status === 400 || (reply.body as { results?: string[] }).results?.includes('invalid')) {
      this.fail('protocol', `the server could not read what ${phone.name} sent`);
    }
    for (const text of textsIn(reply.body)) this.of(phone).released.add(text);
    const { cursor, items, stores } = reply.body as Partial<Changes>;
    if (!cursor || !items || !stores) return;

    const granted = this.world
      .serverShares()
      .filter(({ id }) => cursor.split('.').includes(id))
      .filter(({ members, stopped }) =>
        members.some((member) => member.tokenHash === phone.tokenHash && (!stopped || member.number === 1)),
      )
      .map(({ storeId }) => storeId);
    const places = [...items.filter((item) => item.length > 4).map((item) => item[1]), ...stores.map(({ id }) => id)];
    if (!granted.includes(null) && places.some((storeId) => !granted.includes(storeId as string))) {
      this.fail('promise 4', `${phone.name} got a row outside its shares`);
    }
  }

  private checkStaysTicked(phone: Phone, item: Item): void {
    const witness = this.of(phone);
    if (witness.ticks.has(item.id)) this.fail('promise 3', `${item.name} is back on ${phone.name}, who ticked it`);
    for (const [id, { key, by }] of witness.seenTicked) {
      const isSame = id === item.id || (key === keyOf(item) && !this.forked.has(key));
      if (!isSame) continue;
      const untickers = this.untickers.get(id);
      if (by === null ? untickers : untickers?.has(by)) witness.seenTicked.delete(id);
      else this.fail('promise 3', `${item.name} is back on ${phone.name}, though ${by} ticked it`);
    }
  }

  /** Bringing one's own lists into a joined notebook moves each of their items. */
  private noteBroughtIn(phone: Phone, update: Update, before: Shown): void {
    if (!this.of(phone).wantsToBringOwn) return;
    const arrived = update.items.filter(({ notebookId }) => kindOf(phone.outline, notebookId) === 'joined').map(keyOf);
    for (const item of update.closed.flatMap(({ id }) => before.items.get(id) ?? [])) {
      if (kindOf(before.outline, item.notebookId) === 'own' && arrived.includes(keyOf(item)))
        this.forked.add(keyOf(item));
    }
  }

  /** A tick that had not arrived when a member's share ended stays unknown to the owner, who may share the item again under a new id. */
  private forgetEndedShares(phone: Phone, before: Shown): void {
    const ended = before.outline.shares.filter((share) => !phone.outline.shares.some(({ id }) => id === share.id));
    for (const { id, role } of ended) if (role === 'owner') this.stoppedShareIds.add(id);
    if (!ended.some(({ role }) => role === 'member')) return;
    for (const seen of this.of(phone).seenTicked.values()) seen.key = null;
    this.of(phone).ticks.clear();
    for (const item of before.items.values()) if (!phone.items.has(item.id)) this.givenUp.add(keyOf(item));
  }

  private notePrivacy(phone: Phone, update: Update): void {
    const witness = this.of(phone);
    const { outline } = phone;
    const stores = outline.stores.map(({ id, notebookId, name }) => ({ notebookId, storeId: id, name }));
    for (const shown of update.outline ? [...phone.items.values(), ...stores] : update.items) {
      const isShared = outline.shares.some((share) => isIn(share, shown));
      for (const text of textsIn(shown.name)) {
        const isJoined = kindOf(outline, shown.notebookId) === 'joined';
        const wasSecret = witness.privateTexts.has(text) && !witness.released.has(text);
        if (isJoined && wasSecret && !witness.wantsToBringOwn && !this.forked.has(keyOf(shown))) {
          this.fail('promise 4', `${phone.name}'s private ${text} went into a joined notebook unasked`);
        }
        (isShared ? witness.released : witness.privateTexts).add(text);
      }
    }
  }
}
