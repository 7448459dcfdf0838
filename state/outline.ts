import { comparer, makeAutoObservable, computed, observable } from 'mobx';
import type { Notebook, Place, Share, Store } from '../core/model/types';
import type { Outline } from '../core/replica';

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
    return this.current.intakeId;
  }

  get shares(): readonly Share[] {
    return this.current.shares;
  }

  get copies(): Notebook[] {
    return this.current.notebooks.filter(({ kind }) => kind === 'copy');
  }

  /** Notebooks held whole, which therefore have a part of All: the intake first. */
  get wholeNotebooks(): Notebook[] {
    const whole = this.current.notebooks.filter(({ id }) => this.holdsWhole(id));
    return whole.sort((a, b) => Number(b.id === this.intakeId) - Number(a.id === this.intakeId));
  }

  /** The stores that can be written to, in tab order. */
  get stores(): Store[] {
    return this.current.notebooks.flatMap(({ id, kind }) => (kind === 'copy' ? [] : this.storesOf(id)));
  }

  storesOf(notebookId: string): Store[] {
    const stores = this.current.stores.filter((store) => store.notebookId === notebookId);
    return stores.sort((a, b) => a.position - b.position || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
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

  /** Whether anyone else may see what is put here. A store yet to be made counts as its notebook. */
  isShared({ notebookId, storeId = null }: { notebookId: string; storeId?: string | null }): boolean {
    return this.shares.some((share) => share.notebookId === notebookId && [null, storeId].includes(share.storeId));
  }
}
