import { makeObservable, observable, runInAction } from 'mobx';
import { placeOf } from '../core/model/line';
import type { Member, Place, Share } from '../core/model/types';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import type { LabelsState } from './labels';
import type { ListsState } from './lists';
import { explain, type NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';
import type { SettingsState } from './settings';
import type { TextField } from './text-field';

function namesOnlyIn(members: readonly Member[], others: readonly Member[]): string {
  const extra = members.filter(({ id, isMe }) => !isMe && !others.some((other) => other.id === id));
  return extra.map(({ name }) => name).join(', ');
}

/** Starting and ending shares, and what is left of ended ones. */
export class SharingState {
  /** Set while a share is being made, and after that has failed. */
  creation: { error: string | null } | null = null;

  constructor(
    private readonly replica: Replica,
    readonly server: string | null,
    private readonly outline: OutlineState,
    private readonly lists: ListsState,
    private readonly pages: PagesState,
    private readonly labels: LabelsState,
    private readonly settings: SettingsState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {
    makeObservable(this, { creation: observable.ref });
  }

  /** What Share means on the page that shows. A joined notebook comes before one's own, which takes a second tap. */
  get showingTarget(): Place {
    const store = this.outline.store(this.pages.showingStoreId);
    if (!store) {
      const joined = this.outline.wholeNotebooks.find(({ kind }) => kind === 'joined');
      return { notebookId: joined?.id ?? this.outline.ownId, storeId: null };
    }
    const { notebookId } = store;
    const isInJoinedNotebook = notebookId !== this.outline.ownId && this.outline.holdsWhole(notebookId);
    return { notebookId, storeId: isInJoinedNotebook ? null : store.id };
  }

  /** The other people who see the page that shows. */
  get company(): Member[] {
    const { notebookId, storeId } = this.showingTarget;
    const shares = [storeId, null].map((scope) => this.outline.shareOf({ notebookId, storeId: scope }));
    const others = shares.flatMap((share) => share?.members ?? []).filter(({ isMe }) => !isMe);
    return [...new Map(others.map((member) => [member.id, member])).values()];
  }

  /** The person's own tabs that nobody else sees, All among them if it has items of its own. */
  get privateTabs(): string[] {
    const { ownId: notebookId } = this.outline;
    const storeless =
      this.lists.linesAt({ notebookId, storeId: null }).length > 0 ? [{ notebookId, storeId: null }] : [];
    const places = [...storeless, ...this.outline.storesOf(notebookId).map(placeOf)];
    return places.filter((place) => !this.outline.isShared(place)).map((place) => this.labels.name(place));
  }

  /** Makes the share of one's own place, if there is none. Only a tap may call this, since it uploads the list. */
  async ensure(place: Place): Promise<void> {
    const reach = (creation: SharingState['creation']): void => void runInAction(() => (this.creation = creation));
    if (!this.server || place.notebookId !== this.outline.ownId || this.outline.shareOf(place)) return reach(null);
    reach({ error: null });
    try {
      await this.replica.share(place.storeId, this.settings.current.memberName);
      reach(null);
    } catch (error) {
      reach({ error: explain(error) });
    }
  }

  /** Other people who see some or all of this share's items through another share. */
  private overlaps(share: Share): { share: Share; people: Member[] }[] {
    const crossing = this.outline.shares.filter(
      (other) =>
        other.id !== share.id &&
        other.notebookId === share.notebookId &&
        (other.storeId === null || share.storeId === null),
    );
    const overlaps = crossing.map((other) => ({ share: other, people: other.members.filter(({ isMe }) => !isMe) }));
    return overlaps.filter(({ people }) => people.length > 0);
  }

  /** One sentence for each of them. */
  describeOverlaps(share: Share): string[] {
    return this.overlaps(share).map((overlap) => {
      const people = overlap.people.map(({ name }) => name).join(', ');
      const store = this.outline.store(overlap.share.storeId);
      return store ? t('share.alsoStore', { people, store: store.name }) : t('share.alsoNotebook', { people });
    });
  }

  /** Says who has joined or left, given the shares as they are about to be. */
  announceMembers(next: readonly Share[]): void {
    for (const share of next) {
      const before = this.outline.shares.find(({ id }) => id === share.id)?.members ?? share.members;
      const place = this.nameOf(share);
      const [joined, left] = [namesOnlyIn(share.members, before), namesOnlyIn(before, share.members)];
      if (joined) this.notices.show({ text: t('share.joined', { people: joined, place }) });
      else if (left) this.notices.show({ text: t('share.left', { people: left, place }) });
    }
  }

  async rename(field: TextField): Promise<void> {
    const memberName = field.value || null;
    if (field.error || memberName === this.settings.current.memberName) return;
    await this.settings.change({ memberName });
    await this.notices.attempt(this.replica.renameMe(memberName));
  }

  sendNewItemsTo(notebookId: string): Promise<boolean> {
    return this.notices.attempt(this.replica.setIntake(notebookId));
  }

  /** Says what stopping or leaving will do, and then does it. */
  askToEnd(share: Share): void {
    const name = this.nameOf(share);
    const run = (): Promise<boolean> => this.notices.attempt(this.end(share));
    if (share.role === 'member') {
      return this.dialogs.confirm(t('share.leaveTitle', { name }), t('share.leaveEffect'), {
        label: t('share.leave'),
        run,
      });
    }
    const message = [t('share.stopEffect'), ...this.describeOverlaps(share)].join(' ');
    this.dialogs.confirm(t('share.stopTitle', { name }), message, { label: t('share.stop'), run });
  }

  /** Rejects if the server cannot be reached. */
  end({ id, role }: Share): Promise<void> {
    return role === 'owner' ? this.replica.stopSharing(id) : this.replica.leave(id);
  }

  adoptCopy(notebookId: string): void {
    const run = async (): Promise<void> => {
      if (await this.notices.attempt(this.replica.adoptCopy(notebookId)))
        this.notices.show({ text: t('copy.adopted') });
    };
    if (!this.outline.shares.some((share) => share.notebookId === this.outline.ownId)) return void run();
    this.dialogs.confirm(t('copy.adopt'), t('copy.adoptShared'), { label: t('copy.adopt'), danger: false, run });
  }

  askToDiscardCopy(notebookId: string): void {
    const title = t('store.deleteTitle', { name: this.labels.copy(notebookId) });
    const run = (): Promise<boolean> => this.notices.attempt(this.replica.discardCopy(notebookId));
    this.dialogs.confirm(title, t('copy.discardEffect'), { label: t('common.delete'), run });
  }

  private nameOf({ notebookId, storeId }: Share): string {
    if (storeId === null && notebookId === this.outline.ownId) return t('share.yourNotebook');
    return this.outline.store(storeId)?.name ?? this.labels.notebook(notebookId);
  }
}
