import { unpackItem } from '../../model/packed';
import type { HttpReply, HttpRequest } from '../../model/ports';
import { isStub } from '../../model/rows';
import type { Place, Share } from '../../model/types';
import type { Update } from '../../replica';
import type { PushReply } from '../../wire/types';
import { isIn, keyOf, kindOf, sharesOver, type Moment, type Removal } from './history';
import type { Gone, Phone } from './phone';
import type { Verdict } from './verdict';
import type { World } from './world';

/** Names end in a word that is unique in the run, such as "text12". */
function textsIn(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/(?<=[" ])text\d+(?=")/g) ?? [];
}

function listOn(phone: Phone, share: Place): { text: string; ids: string } {
  const stores = phone.outline.stores.filter(({ id, notebookId }) => isIn(share, { notebookId, storeId: id }));
  const items = [...phone.items.values()].filter((item) => isIn(share, item)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const sameOnAllPhones = [...stores, ...items].map((row) => ({ ...row, notebookId: null, renamedFrom: null }));
  return { text: JSON.stringify(sameOnAllPhones), ids: items.map(({ id }) => id).join() };
}

/** Promises 1, 4 and 5: members see the same list, nobody else sees any of it, and only a person ends a share. */
export class SharesCheck {
  readonly removals: Removal[] = [];
  /** When each share's owner first asked to stop it, also by deleting the store. */
  readonly stops = new Map<string, Moment>();
  readonly deletedStoreIds = new Set<string | null>();

  constructor(private readonly world: World) {}

  /** Whether someone who once held the share may have no way back into it. */
  hasShutOut(shareId: string): boolean {
    return this.stops.has(shareId) || this.removals.some((removal) => removal.shareId === shareId);
  }

  noteStop(shareId: string): void {
    const { time, losses } = this.world;
    if (!this.stops.has(shareId)) this.stops.set(shareId, { at: time.now(), losses });
  }

  sawUpdate(phone: Phone, update: Update, gone: Gone): void {
    for (const share of gone.shares) this.checkEnd(phone, share, update);
    const { person, outline } = phone;
    const stores = outline.stores.map(({ id, notebookId, name }) => ({ notebookId, storeId: id, name }));
    for (const shown of update.outline ? [...phone.items.values(), ...stores] : update.items) {
      for (const text of textsIn(shown.name).filter((one) => !person.releasedTexts.has(one))) {
        const isMeant = person.wantsToBringOwn || ('id' in shown && person.movedKeys.has(keyOf(shown)));
        if (kindOf(outline, shown.notebookId) === 'joined' && person.privateTexts.has(text) && !isMeant) {
          this.world.verdict.fail('promise 4', `${phone.name}'s private ${text} went into a joined notebook unasked`);
        }
        (sharesOver(outline, shown).length > 0 ? person.releasedTexts : person.privateTexts).add(text);
      }
    }
  }

  sawRequest({ person, name }: Phone, { path, body }: HttpRequest): void {
    const { verdict } = this.world;
    if (path === '/shares') {
      const { store } = body as { store: { id: string } | null };
      if (!person.offeredStoreIds.has(store?.id ?? null)) verdict.fail('promise 4', `${name} shares unasked`);
      for (const text of textsIn(store)) person.releasedTexts.add(text);
    }
    const leaked = textsIn(body).filter((text) => !person.releasedTexts.has(text));
    if (leaked.length > 0) verdict.fail('promise 4', `${name} sent ${leaked}, which it never shared`);
  }

  sawReply(phone: Phone, { status, body }: HttpReply): void {
    const { verdict, losses } = this.world;
    const { cursor, items = [], stores = [], results } = body as Partial<PushReply>;
    if (status === 400 || results?.includes('invalid')) verdict.fail('protocol', `${phone.name} sent nonsense`);
    if (!cursor || items.length + stores.length === 0) return;
    for (const text of textsIn([items, stores])) phone.person.releasedTexts.add(text);

    const granted = this.world
      .serverShares()
      .filter(({ id }) => cursor.includes(id))
      .filter(({ members, stopped }) =>
        members.some((member) => member.tokenHash === phone.tokenHash && (!stopped || member.number === 1)),
      )
      .map(({ storeId }) => storeId);
    const whole = items.map(unpackItem).filter((row) => !isStub(row));
    const places = [...whole.map(({ fields }) => fields.storeId), ...stores.map(({ id }) => id)];
    if (!granted.includes(null) && places.some((storeId) => !granted.includes(storeId))) {
      verdict.fail('promise 4', `${phone.name} got a row outside its shares`);
    }
    for (const removal of this.standingRemovals(phone).filter(({ shareId }) => cursor.includes(shareId))) {
      verdict.failUnless(
        removal.losses < losses && 'letBackIn',
        'promise 4',
        `${phone.name} was removed, and got rows`,
      );
    }
  }

  checkAtRest(verdict: Verdict): void {
    const firstLists = new Map<string, string>();
    for (const phone of this.world.phones) {
      const { name, items, outline } = phone;
      const snapshot = phone.replica!.snapshot();
      if (snapshot.status.pending > 0) verdict.fail('promise 1', `${name}'s queue never empties`);
      const isScreenTrue =
        snapshot.items.length === items.size && snapshot.items.every((one) => items.get(one.id) === one);
      if (!isScreenTrue) verdict.fail('screen', `${name}'s updates do not add up to its snapshot`);

      for (const share of outline.shares) {
        const { text, ids } = listOn(phone, share);
        const first = firstLists.get(share.id) ?? text;
        firstLists.set(share.id, first);
        if (share.condition !== 'in-force') verdict.fail('promise 5', `${name}'s ${share.id} stays ${share.condition}`);
        if (ids !== this.openOnServer(share)) verdict.fail('promise 1', `${name} and the server differ on ${share.id}`);
        if (text !== first) verdict.fail('promise 1', `${name} shows ${text} and another ${first}`);
        if (this.standingRemovals(phone).some(({ shareId }) => shareId === share.id)) {
          verdict.fail('promise 4', `${name} was removed, and still holds ${share.id}`);
        }
      }
    }
  }

  private openOnServer({ id, storeId }: Share): string {
    const tables = [...this.world.server.repository.backup().values()].find(({ shares }) => shares.has(id));
    const open = [...(tables?.items.values() ?? [])].filter(
      (item) => item.isOpen && (!storeId || item.storeId === storeId),
    );
    return open
      .map((item) => item.id)
      .sort()
      .join();
  }

  /** Those after which the person has opened no newer link. */
  private standingRemovals(phone: Phone): Removal[] {
    return this.removals
      .filter(({ member, isConfirmed }) => member === phone && isConfirmed)
      .filter(({ shareId, oldLinks }) =>
        [...phone.person.openedLinks].every((link) => !link.includes(shareId) || oldLinks.has(link)),
      );
  }

  private checkEnd(phone: Phone, { id, storeId, condition }: Share, { notices }: Update): void {
    const isMerged = notices.some((notice) => notice.kind === 'store-merged' && notice.fromId === storeId);
    if (
      isMerged &&
      condition === 'unknown' &&
      !phone.person.leftShareIds.has(id) &&
      !notices.some(({ kind }) => kind === 'share-ended')
    ) {
      this.world.verdict.allow('storeMerged', `${phone.name} lost ${id}`);
      this.noteStop(id);
    }
    if (this.deletedStoreIds.has(storeId)) this.noteStop(id);
    if (this.stops.has(id) || phone.person.leftShareIds.has(id)) return;
    const removals = this.removals.filter(({ shareId, member }) => shareId === id && member === phone);
    const untold = removals.find(({ wasTold }) => !wasTold);
    if (untold) untold.wasTold = true;
    else this.world.verdict.failUnless(removals.length > 0 && 'removedAgain', 'promise 5', `${phone.name} lost ${id}`);
  }
}
