import { makeAutoObservable } from 'mobx';
import type { Notebook, Place, Store } from '../core/model/types';
import { storeKey } from '../core/model/store-key';
import type { Destination } from '../core/replica';
import { t } from '../translations';
import type { ListsState } from './lists';
import type { OutlineState } from './outline';

/** What places are called. Owners are named only where a person has more than one notebook to tell apart. */
export class LabelsState {
  constructor(
    private readonly outline: OutlineState,
    private readonly lists: ListsState,
  ) {
    makeAutoObservable(this);
  }

  /** The notebooks held whole that take new items or have something in them. */
  get notebooksInUse(): Notebook[] {
    return this.outline.wholeNotebooks.filter(({ id }) => id === this.outline.intakeId || this.hasContent(id));
  }

  get isMixed(): boolean {
    return this.notebooksInUse.length > 1;
  }

  private get storeNameCounts(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const { name } of this.outline.stores) counts.set(storeKey(name), (counts.get(storeKey(name)) ?? 0) + 1);
    return counts;
  }

  hasContent(notebookId: string): boolean {
    return this.outline.storesOf(notebookId).length > 0 || this.lists.linesAt({ notebookId, storeId: null }).length > 0;
  }

  /** Private, in a notebook that lies beside a joined one, where that is worth saying. */
  isSetApart(place: Place): boolean {
    return this.isMixed && !this.outline.isShared(place);
  }

  owner(notebookId: string): string {
    return this.outline.notebook(notebookId)?.ownerName ?? t('place.someone');
  }

  notebook(notebookId: string): string {
    if (notebookId !== this.outline.ownId) return t('place.theirNotebook', { owner: this.owner(notebookId) });
    return t(this.outline.isShared({ notebookId }) ? 'place.myNotebook' : 'place.onlyMe');
  }

  store({ name, notebookId }: Store): string {
    return (this.storeNameCounts.get(storeKey(name)) ?? 0) > 1 ? this.withOwner(name, notebookId) : name;
  }

  /** A read-only copy goes by its store's name if that is all that it holds. */
  copy(notebookId: string): string {
    const [store, ...more] = this.outline.storesOf(notebookId);
    const storeless = this.lists.linesAt({ notebookId, storeId: null });
    return store && more.length + storeless.length === 0
      ? this.withOwner(store.name, notebookId)
      : this.notebook(notebookId);
  }

  destination(destination: Destination): string {
    const { notebookId } = destination;
    const qualified = (name: string): string => (this.isMixed ? this.withOwner(name, notebookId) : name);
    if ('newStore' in destination) return t('place.newStore', { name: qualified(destination.newStore) });
    const store = this.outline.store(destination.storeId);
    if (store) return this.store(store);
    return this.isSetApart(destination) ? t('place.privateAll') : qualified(t('place.all'));
  }

  /** The same, without saying that a store is new. */
  name(destination: Destination): string {
    return 'newStore' in destination ? destination.newStore : this.destination(destination);
  }

  private withOwner(name: string, notebookId: string): string {
    return notebookId === this.outline.ownId ? name : t('place.withOwner', { name, owner: this.owner(notebookId) });
  }
}
