import { makeAutoObservable, observable } from 'mobx';
import { destinationKey, meansAll } from '../core/model/destination';
import { placeOf } from '../core/model/line';
import type { Destination, Place } from '../core/model/types';
import type { Replica } from '../core/replica';
import type { Placing } from './batch';
import type { LabelsState } from './labels';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';

const ANSWERS_MEMO = 'meant-stores';

/** Decides where new items go, so that none reaches people whom the person did not mean. */
export class DestinationsState {
  /** For each set of places that share a name, the key of the one that the person chose. */
  private answers: Record<string, string>;

  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly pages: PagesState,
    private readonly labels: LabelsState,
  ) {
    this.answers = (replica.memo(ANSWERS_MEMO) ?? {}) as Record<string, string>;
    makeAutoObservable<this, 'answers'>(this, { answers: observable.ref }, { autoBind: true });
  }

  /** Every place that an item can be sent to. */
  get all(): Place[] {
    const storeless = this.labels.notebooksInUse.map(({ id }) => ({ notebookId: id, storeId: null }));
    return [...storeless, ...this.outline.stores.map(placeOf)];
  }

  /** The store whose page is open. */
  get page(): Place | null {
    const store = this.outline.store(this.pages.showingStoreId);
    return store ? placeOf(store) : null;
  }

  /** The part of All, and so the notebook, for what has no store yet. From a private page it is private too. */
  storeless(page: Place | null): Place {
    const notebookId = page && !this.outline.isShared(page) ? page.notebookId : this.outline.intakeId;
    return { notebookId, storeId: null };
  }

  place(storeName: string | null, page: Place | null): Placing {
    const storeless = this.storeless(page);
    if (storeName === null) return { destination: page ?? storeless, isNamed: false, couldMean: undefined };
    const places = meansAll(storeName) ? [storeless] : this.named(storeName, page);
    const answer = this.answers[this.questionKey(places)];
    const meant = places.length === 1 ? places[0] : places.find((place) => destinationKey(place) === answer);
    if (meant) return { destination: meant, isNamed: true, couldMean: undefined };
    const ownAll = { notebookId: this.outline.ownId, storeId: null };
    const destination = places.find((place) => !this.outline.isShared(place)) ?? ownAll;
    return { destination, isNamed: true, couldMean: places };
  }

  remember(places: readonly Destination[], meant: Destination): Promise<void> {
    this.answers = { ...this.answers, [this.questionKey(places)]: destinationKey(meant) };
    return this.replica.saveMemo(ANSWERS_MEMO, this.answers);
  }

  forgetAnswers(): void {
    this.answers = {};
  }

  /** The places that a name can mean, one for each audience. */
  private named(name: string, page: Place | null): Destination[] {
    const { outline } = this;
    const stores = outline.storesNamed(name);
    if (page && stores.some(({ id }) => id === page.storeId)) return [page];
    const places: Destination[] = stores.map(placeOf);
    // Had nobody else renamed a store, these words would have made a new one. Where the name is now taken, All stands in.
    if (stores.every(({ renamedFrom }) => renamedFrom !== null)) {
      const all = this.storeless(page);
      const isTaken = stores.some(({ notebookId }) => notebookId === all.notebookId);
      places.push(isTaken ? all : { notebookId: all.notebookId, newStore: name });
    }
    const audiences = places.map((place) => outline.audienceKey(place));
    return places.filter((_, index) => audiences.indexOf(audiences[index]!) === index);
  }

  /** An answer lapses when one of the places is shared or unshared. */
  private questionKey(places: readonly Destination[]): string {
    return places
      .map((place) => `${destinationKey(place)}/${this.outline.audienceKey(place)}`)
      .sort()
      .join();
  }
}
