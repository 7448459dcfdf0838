import { comparer, makeAutoObservable, observable, reaction, runInAction } from 'mobx';
import { byAge } from '../core/model/line';
import type { Place, Store } from '../core/model/types';
import type { Replica } from '../core/replica';
import type { MarketActivity, MarketCard } from '../services/market-activity/types';
import type { Presence } from '../services/presence/types';
import { t } from '../translations';
import type { LabelsState } from './labels';
import type { Line } from './line';
import type { ListsState } from './lists';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';
import type { PagesState } from './pages';

interface Trip {
  /** Null shops the whole of All. */
  storeId: string | null;
  /** Item ids in the order that they come up. Items added since follow them. */
  order: readonly string[];
  /** A store's trip has gone on to the items that have no store. */
  takesStoreless?: boolean;
}

const TRIP_MEMO = 'trip';
/** The token of the card that offers to go on. */
const GO_ON = 'go-on';

const idsOf = (lines: readonly Line[]): string[] => lines.flatMap((line) => line.itemIds);

/** A shopping trip: one line at a time, on screen and on the Lock Screen. */
export class MarketState {
  private trip: Trip | null;
  /** The last “Got it”, with the trip that it may have ended. */
  private last: { line: Line; trip: Trip } | null = null;
  hasLockScreen = true;
  private cardWork: Promise<void> = Promise.resolve();

  constructor(
    private readonly replica: Replica,
    private readonly activity: MarketActivity,
    presence: Presence,
    private readonly outline: OutlineState,
    private readonly lists: ListsState,
    private readonly pages: PagesState,
    private readonly labels: LabelsState,
    private readonly notices: NoticesState,
  ) {
    this.trip = (replica.memo(TRIP_MEMO) ?? null) as Trip | null;
    makeAutoObservable<this, 'trip' | 'last' | 'cardWork'>(
      this,
      { trip: observable.ref, last: observable.ref, cardWork: false },
      { autoBind: true },
    );
    reaction(() => this.card, this.showCard, { equals: comparer.structural, fireImmediately: true });
    reaction(
      () => ({ isOver: !!this.trip && !this.isOn, store: this.store }),
      ({ isOver }, before) => isOver && this.finish(before),
      { fireImmediately: true },
    );
    // iOS lets a card be started only from the front.
    presence.onFrontChange((inFront) => inFront && this.showCard(this.card));
    activity.onGotIt(this.gotItOnLockScreen);
  }

  /** Lines leave it when their tick is on disk, so that the card never runs ahead of what is saved. */
  get queue(): Line[] {
    if (!this.trip) return [];
    const turns = new Map(this.trip.order.map((id, turn) => [id, turn]));
    const turnOf = (line: Line): number => Math.min(...line.rows.map(({ id }) => turns.get(id) ?? turns.size));
    const own = this.waitingAt(this.pages.placesOn(this.trip.storeId));
    const waiting = own
      .concat(this.trip.takesStoreless ? this.storeless : [])
      .map((line) => ({ line, turn: turnOf(line) }));
    return waiting.sort((a, b) => a.turn - b.turn || byAge(a.line.face, b.line.face)).map(({ line }) => line);
  }

  get current(): Line | undefined {
    return this.queue[0];
  }

  /** On a store's trip, the lines that could be bought there too. */
  get storeless(): Line[] {
    return this.store ? this.waitingAt(this.pages.placesOn(null).filter(({ storeId }) => storeId === null)) : [];
  }

  /** With no current line, the trip is offering to go on with the storeless ones. */
  get isOn(): boolean {
    return !!this.current || this.storeless.length > 0;
  }

  get lastGot(): Line | null {
    return this.last?.line.strike && this.last.line !== this.current ? this.last.line : null;
  }

  get placeName(): string {
    return this.store ? this.labels.store(this.store) : t('place.all');
  }

  get caption(): string {
    return t('market.caption', { place: this.placeName, left: this.queue.length });
  }

  /** Where the current line is listed, when that is not the page being shopped. */
  get whereabouts(): string | null {
    const store = this.outline.store(this.current?.face.storeId ?? null);
    if (store?.id === this.store?.id) return null;
    return store ? t('market.from', { place: this.labels.store(store) }) : t('market.fromAnywhere');
  }

  async start(): Promise<void> {
    const storeId = this.pages.showingStoreId;
    const lines = this.waitingAt(this.pages.placesOn(storeId));
    if (lines.length === 0) return this.notices.show({ text: t('market.nothing') });
    this.last = null;
    await this.setTrip({ storeId, order: idsOf(lines) });
  }

  got(line: Line): Promise<void> {
    this.remember(line);
    return this.lists.tick(line);
  }

  /** Makes the last “Got it” the current line again, and resumes the trip if that had ended it. */
  async putBack(): Promise<void> {
    const { last } = this;
    if (!last) return;
    const resume = (line?: Line): Promise<void> => {
      const trip = this.trip ?? last.trip;
      this.remember(undefined);
      return this.setTrip({ ...trip, order: [...new Set([...(line?.itemIds ?? []), ...trip.order])] });
    };
    await this.notices.attempt(this.lists.putBack(last.line).then(resume));
  }

  async skip(): Promise<void> {
    const [first, ...rest] = this.queue;
    if (!this.trip || !first) return;
    if (rest.length > 0) return this.setTrip({ ...this.trip, order: idsOf([...rest, first]) });
    const count = this.trip.takesStoreless ? 0 : this.storeless.length;
    if (count === 0) return this.notices.show({ text: `${t('market.last')} ${t('market.lastHint')}` });
    const action = { label: t('market.goOn', { count }), run: this.goOn };
    this.notices.show({ text: `${t('market.last')} ${t('market.storeless', { count })}`, action });
  }

  /** The storeless lines come next, ahead of any that was skipped. */
  async goOn(): Promise<void> {
    if (this.trip)
      await this.setTrip({ ...this.trip, takesStoreless: true, order: idsOf([...this.storeless, ...this.queue]) });
  }

  end(): Promise<void> {
    return this.setTrip(null);
  }

  async followMerge(fromId: string, intoId: string): Promise<void> {
    if (this.trip?.storeId === fromId) await this.setTrip({ ...this.trip, storeId: intoId });
  }

  private get store(): Store | undefined {
    return this.outline.stores.find(({ id }) => id === this.trip?.storeId);
  }

  private get card(): MarketCard | null {
    if (!this.isOn) return null;
    const { current, caption } = this;
    if (!current) {
      const count = this.storeless.length;
      return {
        token: GO_ON,
        name: t('market.storeless', { count }),
        amount: null,
        caption,
        actionLabel: t('market.goOn', { count }),
      };
    }
    const amount = [current.face.amount, this.whereabouts].filter(Boolean).join(' · ') || null;
    return { token: current.itemIds.join(), name: current.face.name, amount, caption, actionLabel: t('market.gotIt') };
  }

  private waitingAt(places: readonly Place[]): Line[] {
    const lines = places.flatMap((place) => this.lists.linesAt(place));
    return lines.filter((line) => !line.strike || this.lists.isSaving(line));
  }

  private remember(line: Line | undefined): void {
    this.last = line && this.trip ? { line, trip: this.trip } : null;
  }

  private async setTrip(trip: Trip | null): Promise<void> {
    this.trip = trip;
    await this.notices.attempt(this.replica.saveMemo(TRIP_MEMO, trip));
  }

  /** The trip has run out, and says why, unless it did so while the app was closed. */
  private finish(before?: { store?: Store }): void {
    const lost = !this.store && before?.store;
    const action = this.lastGot && { label: t('market.putBack', { name: this.lastGot.face.name }), run: this.putBack };
    if (lost)
      this.notices.warn(
        t(this.outline.holdsWhole(lost.notebookId) ? 'market.deleted' : 'market.lost', { place: lost.name }),
      );
    else if (before) this.notices.show({ text: t('market.done'), ...(action && { action }) });
    void this.end();
  }

  private showCard(card: MarketCard | null): void {
    this.cardWork = card
      ? this.activity.show(card).then((isAvailable) => void runInAction(() => (this.hasLockScreen = isAvailable)))
      : this.activity.end();
  }

  /** The app may be suspended once this settles: so save, update the card, and then sync. */
  private async gotItOnLockScreen(token: string): Promise<void> {
    const stillOpen = token.split(',').filter((id) => this.lists.index.lineOf(id)?.strike === null);
    if (token === GO_ON && !this.current) await this.goOn();
    if (stillOpen[0]) {
      this.remember(this.lists.index.lineOf(stillOpen[0]));
      await this.notices.report(this.replica.tick(stillOpen));
    }
    await this.cardWork;
    await this.replica.flush();
  }
}
