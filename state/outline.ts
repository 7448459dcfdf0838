import { comparer, makeAutoObservable, computed, observable } from 'mobx';
import { storeKey } from '../core/model/store-key';
import type { Notebook, Place, Share, Store } from '../core/model/types';
import type { Outline } from '../core/replica';

type Somewhere = Pick<Place, 'notebookId'> & Partial<Place>;

/** Notebooks, stores and shares, and the questions that the screens ask of them. */
export class OutlineState {
  constructor(public current: Outline) {
    makeAutoObservable(this, { current: observable.ref, stores: computed({ equals: comparer.structural }) });
  }

  replace(outline: Outline): void {
    this.current = outline;
  }

  get ownId(): string {
    return this.current.notebooks[0]!.id;
  }

  get intakeId(): string {
    const { intakeId } = this.current;
    return this.copies.some(({ id }) => id === intakeId) ? this.ownId : intakeId;
  }

  get shares(): readonly Share[] {
    return this.current.shares;
  }

  get copies(): Notebook[] {
    return this.current.notebooks.filter((notebook) => this.isReadOnly(notebook));
  }

  /** Notebooks held whole, which therefore have a part of All: the intake first. */
  get wholeNotebooks(): Notebook[] {
    const whole = this.current.notebooks.filter(
      (notebook) => this.holdsWhole(notebook.id) && !this.isReadOnly(notebook),
    );
    return whole.sort((a, b) => Number(b.id === this.intakeId) - Number(a.id === this.intakeId));
  }

  /** The stores that can be written to, in tab order. */
  get stores(): Store[] {
    return this.current.notebooks.flatMap((notebook) => (this.isReadOnly(notebook) ? [] : this.storesOf(notebook.id)));
  }

  storesOf(notebookId: string): Store[] {
    const stores = this.current.stores.filter((store) => store.notebookId === notebookId);
    return stores.sort((a, b) => a.position - b.position || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
  }

  storesNamed(name: string): Store[] {
    return this.storesByName.get(storeKey(name)) ?? [];
  }

  store(id: string | null): Store | undefined {
    return this.current.stores.find((store) => store.id === id);
  }

  notebook(id: string): Notebook | undefined {
    return this.current.notebooks.find((notebook) => notebook.id === id);
  }

  holdsWhole(notebookId: string): boolean {
    return notebookId === this.ownId || this.shareOf({ notebookId, storeId: null }) !== undefined;
  }

  /** The share of exactly this place. */
  shareOf({ notebookId, storeId }: Place): Share | undefined {
    return this.shares.find((share) => share.notebookId === notebookId && share.storeId === storeId);
  }

  /** The shares through which others may see what is put here. A store yet to be made counts as its notebook. */
  sharesOver({ notebookId, storeId = null }: Somewhere): Share[] {
    return this.shares.filter((share) => share.notebookId === notebookId && [null, storeId].includes(share.storeId));
  }

  isShared(place: Somewhere): boolean {
    return this.sharesOver(place).length > 0;
  }

  /** The same for two places only if the same people may see them. */
  audienceKey(place: Somewhere): string {
    return this.sharesOver(place)
      .map(({ id }) => id)
      .sort()
      .join();
  }

  private get storesByName(): Map<string, Store[]> {
    const byName = new Map<string, Store[]>();
    for (const store of this.stores) {
      const key = storeKey(store.name);
      byName.set(key, [...(byName.get(key) ?? []), store]);
    }
    return byName;
  }

  /** A notebook that the server refuses reads as a copy, until the server takes it again. */
  private isReadOnly({ id, kind }: Notebook): boolean {
    const isRefused = this.shares.every(({ notebookId, condition }) => notebookId !== id || condition === 'refused');
    return kind === 'copy' || (kind === 'joined' && isRefused);
  }
}
