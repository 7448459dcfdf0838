import { observable, runInAction } from 'mobx';
import { placeKey, placeOf } from '../core/model/line';
import type { Member, Place, Share } from '../core/model/types';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import { peopleIn, type LabelsState } from './labels';
import type { ListsState } from './lists';
import { explain, type NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';
import type { SettingsState } from './settings';
import type { TextField } from './text-field';

const isUnused = ({ members }: Share): boolean => members.every(({ isMe }) => isMe);

/** Starting and ending shares, and saying who sees what. */
export class SharingState {
  /** By place: null while its share is being made, and the reason after that has failed. */
  private readonly attempts = observable.map<string, string | null>();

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
  ) {}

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

  /** The shares that cover any part of the page that shows. */
  get showingShares(): Share[] {
    const { outline } = this;
    const store = outline.store(this.pages.showingStoreId);
    if (store) return outline.sharesOver(placeOf(store));
    return outline.shares.filter(({ notebookId }) => !outline.copies.some(({ id }) => id === notebookId));
  }

  /** Who else sees the page that shows. On All, one sentence for each part that has a share of its own. */
  get audience(): string[] {
    const { outline, labels, showingShares: shares } = this;
    if (shares.length === 0) return outline.shares.length > 0 ? [t('audience.private')] : [];
    const isWhole =
      this.pages.showingStoreId || (shares.length === 1 && shares[0]!.storeId === null && !labels.isMixed);
    if (isWhole) return [t('audience.page', { people: peopleIn(shares) })];
    return shares.map((share) => {
      const place = share.storeId ? labels.name(share) : labels.notebook(share.notebookId);
      return t('audience.part', { place, people: peopleIn([share]) });
    });
  }

  /** The person's own tabs that nobody else sees, All among them if it has items of its own. */
  get privateTabs(): string[] {
    const { ownId: notebookId } = this.outline;
    const storeless =
      this.lists.linesAt({ notebookId, storeId: null }).length > 0 ? [{ notebookId, storeId: null }] : [];
    const places = [...storeless, ...this.outline.storesOf(notebookId).map(placeOf)];
    return places.filter((place) => !this.outline.isShared(place)).map((place) => this.labels.name(place));
  }

  /** Set while the place's share is being made, and after that has failed. */
  creation(place: Place): { error: string | null } | null {
    const error = this.attempts.get(placeKey(place));
    return error === undefined ? null : { error };
  }

  /** Makes the share of one's own place, if there is none. Only a tap may call this, since it uploads the list. */
  async ensure(place: Place): Promise<void> {
    const key = placeKey(place);
    if (!this.server || place.notebookId !== this.outline.ownId || this.outline.shareOf(place)) return;
    if (this.attempts.get(key) === null) return;
    runInAction(() => this.attempts.set(key, null));
    try {
      await this.replica.share(place.storeId, this.settings.current.memberName);
      runInAction(() => this.attempts.delete(key));
    } catch (error) {
      runInAction(() => this.attempts.set(key, explain(error)));
    }
  }

  askToShareAfresh(shares: readonly Share[]): void {
    const run = async (): Promise<void> => {
      for (const { id } of shares) await this.replica.shareAfresh(id);
    };
    this.dialogs.confirm(t('share.afreshTitle'), t('share.afreshEffect'), {
      label: t('share.afresh'),
      danger: false,
      run,
    });
  }

  /** One sentence for each other share through which some of this one's items are seen. */
  describeOverlaps(share: Share): string[] {
    return this.overlaps(share).map((other) => {
      const store = this.outline.store(other.storeId)?.name;
      if (isUnused(other)) return store ? t('share.alsoStoreLink', { store }) : t('share.alsoNotebookLink');
      const people = peopleIn([other]);
      return store ? t('share.alsoStore', { people, store }) : t('share.alsoNotebook', { people });
    });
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

  /** Opening a store's share sheet makes its link, so unused ones go with the notebook's unless the owner keeps them. */
  askToStop(share: Share): void {
    const unused = share.storeId === null ? this.overlaps(share).filter(isUnused) : [];
    const stores = unused.map((other) => this.labels.share(other)).join(', ');
    const run = async (withUnused: boolean): Promise<void> => {
      for (const { id } of withUnused ? [...unused, share] : [share]) {
        if (this.outline.shares.some((held) => held.id === id)) await this.replica.stopSharing(id);
      }
    };
    this.dialogs.confirm(
      t('share.stopTitle', { name: this.labels.share(share) }),
      [t('share.stopEffect'), ...this.describeOverlaps(share)].join(' '),
      { label: t('share.stop'), run },
      stores ? { label: t('share.stopUnused', { stores }), isChecked: true } : undefined,
    );
  }

  askToLeave(share: Share): void {
    this.dialogs.confirm(
      t('share.leaveTitle', { name: this.labels.share(share) }),
      t('share.leaveEffect'),
      { label: t('share.leave'), run: (keepCopy) => this.replica.leave(share.id, { keepCopy }) },
      { label: t('share.keepCopy'), isChecked: !!this.outline.notebook(share.notebookId)?.broughtOwn },
    );
  }

  askToRemove(share: Share, { id, name }: Member): void {
    const others = this.overlaps(share).filter(({ members }) => members.some((member) => member.id === id));
    const places = others.map((other) => this.labels.share(other)).join(', ');
    const message = `${t('share.removeEffect')} ${places && t('share.removeStillSees', { places })}`.trim();
    const run = (): Promise<void> => this.replica.removeMember(share.id, id);
    this.dialogs.confirm(t('share.removeTitle', { name }), message, { label: t('share.removeConfirm'), run });
  }

  private overlaps({ id, notebookId, storeId }: Share): Share[] {
    return this.outline.shares.filter(
      (other) => other.id !== id && other.notebookId === notebookId && (other.storeId === null || storeId === null),
    );
  }
}
