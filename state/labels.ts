import { makeAutoObservable } from 'mobx';
import { placeOf } from '../core/model/line';
import type { Destination, Notebook, Share, Store } from '../core/model/types';
import { t } from '../translations';
import type { ListsState } from './lists';
import type { OutlineState } from './outline';

const MOST_PEOPLE_NAMED = 3;

/** Numbers the names that repeat an earlier one. */
function distinct(named: readonly (readonly [id: string, name: string])[]): Map<string, string> {
  const taken = new Set<string>();
  return new Map(
    named.map(([id, name]) => {
      let label = name;
      for (let number = 2; taken.has(label); number++) label = t('place.numbered', { name, number });
      taken.add(label);
      return [id, label];
    }),
  );
}

/** The other people in some shares, or with none yet, whoever has a link. */
export function peopleIn(shares: readonly Share[]): string {
  const others = shares.flatMap(({ members }) => members).filter(({ isMe }) => !isMe);
  const names = [...new Map(others.map(({ id, name }) => [id, name])).values()];
  if (names.length === 0) return t('audience.link');
  return names.length > MOST_PEOPLE_NAMED ? t('audience.many', { count: names.length }) : names.join(', ');
}

/** What places are called. No two tabs or notebooks read the same, and each says no more than that takes. */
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

  hasContent(notebookId: string): boolean {
    return this.outline.storesOf(notebookId).length > 0 || this.lists.linesAt({ notebookId, storeId: null }).length > 0;
  }

  notebook(notebookId: string): string {
    return this.notebookLabels.get(notebookId) ?? '';
  }

  store({ id, name }: Store): string {
    return this.tabLabels.get(id) ?? name;
  }

  copy(notebookId: string): string {
    return this.tabLabels.get(notebookId) ?? '';
  }

  /** What a share covers, as it reads inside a sentence. */
  share({ notebookId, storeId }: Share): string {
    if (storeId === null && notebookId === this.outline.ownId) return t('share.yourNotebook');
    return this.outline.store(storeId)?.name ?? this.notebook(notebookId);
  }

  destination(destination: Destination): string {
    const qualified = (name: string): string => (this.isMixed ? this.qualified(name, destination) : name);
    if ('newStore' in destination) return t('place.newStore', { name: qualified(destination.newStore) });
    const store = this.outline.store(destination.storeId);
    return store ? this.store(store) : qualified(t('place.all'));
  }

  /** The same, without saying that a store is new. */
  name(destination: Destination): string {
    return 'newStore' in destination ? destination.newStore : this.destination(destination);
  }

  /** For choosing between places that different people see. */
  withAudience(destination: Destination): string {
    const shares = this.outline.sharesOver(destination);
    if (shares.length > 0) return t('place.sharedWith', { name: this.name(destination), people: peopleIn(shares) });
    const name = 'newStore' in destination ? destination.newStore : this.outline.store(destination.storeId)?.name;
    return t('place.private', { name: name ?? t('place.all') });
  }

  private get notebookLabels(): Map<string, string> {
    const { current, copies, ownId } = this.outline;
    const own = t(this.outline.isShared({ notebookId: ownId }) ? 'place.myNotebook' : 'place.onlyMe');
    const notebooks = [...current.notebooks.filter((notebook) => !copies.includes(notebook)), ...copies];
    return distinct(
      notebooks.map(({ id }) => [id, id === ownId ? own : t('place.theirNotebook', { owner: this.owner(id) })]),
    );
  }

  private get tabLabels(): Map<string, string> {
    const { stores, copies } = this.outline;
    return distinct([
      ['', t('place.all')],
      ...stores.map((store) => [store.id, this.storeTab(store)] as const),
      ...copies.map(({ id }) => [id, this.copyTab(id)] as const),
    ]);
  }

  /** Among stores of one name, the only shared one keeps the plain name. */
  private storeTab(store: Store): string {
    const isShared = (one: Store): boolean => this.outline.isShared(placeOf(one));
    const others = this.outline.storesNamed(store.name).filter(({ id }) => id !== store.id);
    const isPlain = others.length === 0 || (isShared(store) && !others.some(isShared));
    return isPlain ? store.name : this.qualified(store.name, placeOf(store));
  }

  /** A read-only copy goes by its store's name if that is all that it holds. */
  private copyTab(notebookId: string): string {
    if (this.outline.notebook(notebookId)?.holdsUnsentItems) return t('copy.notSent');
    const [store, ...more] = this.outline.storesOf(notebookId);
    const storeless = this.lists.linesAt({ notebookId, storeId: null });
    return store && more.length + storeless.length === 0
      ? t('place.withOwner', { name: store.name, owner: this.owner(notebookId) })
      : this.notebook(notebookId);
  }

  private qualified(name: string, place: Destination): string {
    const { notebookId } = place;
    if (notebookId !== this.outline.ownId)
      return t('place.withOwner', { name, owner: this.ownerLabels.get(notebookId) });
    return this.outline.isShared(place) ? name : t('place.private', { name });
  }

  private get ownerLabels(): Map<string, string> {
    const joined = this.outline.current.notebooks.filter(({ kind }) => kind === 'joined');
    return distinct(joined.map(({ id }) => [id, this.owner(id)]));
  }

  private owner(notebookId: string): string {
    return this.outline.notebook(notebookId)?.ownerName ?? t('place.someone');
  }
}
