import type { Aisle } from '../core/lexicon/aisles';
import { meansAll } from '../core/model/destination';
import { placeOf } from '../core/model/line';
import { moved } from '../core/model/collections';
import type { Store } from '../core/model/types';
import { Problem, type Replica } from '../core/replica';
import { t } from '../translations';
import type { DestinationsState } from './destinations';
import type { DialogChoice, DialogsState, StoreNameRequest } from './dialogs';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';
import type { SameNameStores } from './same-name-stores';
import type { SharingState } from './sharing';

/** Making, renaming, ordering and deleting stores. */
export class StoresState {
  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly pages: PagesState,
    private readonly destinations: DestinationsState,
    private readonly sameName: SameNameStores,
    private readonly sharing: SharingState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {}

  askForNew(): void {
    const save = async (name: string): Promise<void> =>
      this.pages.show(
        await this.replica.addStore(this.destinations.storeless(this.destinations.page).notebookId, name),
      );
    this.askForName({ title: t('store.new'), submitLabel: t('store.add'), initial: '', save });
  }

  openMenu(store: Store, editOrder: () => void): void {
    const merge = this.sameName.mergeFor(store.id);
    const choices = [
      { label: t('store.rename'), run: () => this.askToRename(store) },
      { label: t('store.order'), run: editOrder },
      ...this.moves(store),
      ...(merge ? [{ label: t('merge.offer', { name: store.name }), run: () => this.sameName.askToMerge(merge) }] : []),
      ...this.removal(store),
    ];
    this.dialogs.open({ kind: 'choices', title: store.name, choices });
  }

  setOrder(id: string, aisleOrder: readonly Aisle[]): Promise<boolean> {
    return this.notices.attempt(this.replica.editStore(id, { aisleOrder }));
  }

  private askToRename({ id, name: initial }: Store): void {
    const save = (name: string): Promise<void> => this.replica.editStore(id, { name });
    this.askForName({ title: t('store.renameTitle'), submitLabel: t('common.save'), initial, save });
  }

  private askForName(request: Omit<StoreNameRequest, 'kind'>): void {
    const save = (name: string): Promise<void> =>
      meansAll(name) ? Promise.reject(new Problem('store-exists')) : request.save(name);
    this.dialogs.open({ ...request, kind: 'store-name', save });
  }

  /** Tabs are ordered within their notebook, by those who hold all of it. */
  private moves({ id, notebookId }: Store): DialogChoice[] {
    if (!this.outline.holdsWhole(notebookId)) return [];
    const tabs = this.outline.storesOf(notebookId);
    const from = tabs.findIndex((tab) => tab.id === id);
    const steps = [
      { label: t('store.moveLeft'), to: from - 1 },
      { label: t('store.moveRight'), to: from + 1 },
    ];
    return steps
      .filter(({ to }) => tabs[to])
      .map(({ label, to }) => ({ label, run: () => this.notices.attempt(this.number(moved(tabs, from, to))) }));
  }

  /** Stores made at the same moment on two phones can have one position, so a swap of two would not always do. */
  private async number(tabs: readonly Store[]): Promise<void> {
    for (const [index, { id, position }] of tabs.entries()) {
      if (position !== index + 1) await this.replica.editStore(id, { position: index + 1 });
    }
  }

  /** A store that has its own share is its owner's to delete. Someone who holds only that store can leave it. */
  private removal(store: Store): DialogChoice[] {
    const share = this.outline.shareOf(placeOf(store));
    if (share?.role !== 'member')
      return [{ label: t('store.delete'), danger: true, run: () => this.askToDelete(store) }];
    if (this.outline.holdsWhole(store.notebookId)) return [];
    return [{ label: t('share.leave'), danger: true, run: () => this.sharing.askToLeave(share) }];
  }

  private askToDelete(store: Store): void {
    const { id, name, notebookId } = store;
    const effects = [
      t('store.deleteMoves'),
      this.outline.isShared({ notebookId }) && t('store.deleteForEveryone'),
      this.outline.shareOf(placeOf(store)) && t('store.deleteStopsShare'),
    ];
    const run = (): Promise<boolean> => this.notices.attempt(this.replica.deleteStore(id));
    this.dialogs.confirm(t('store.deleteTitle', { name }), effects.filter(Boolean).join(' '), {
      label: t('store.delete'),
      run,
    });
  }
}
