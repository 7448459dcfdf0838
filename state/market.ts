import { comparer, makeAutoObservable, observable, reaction, runInAction } from 'mobx';
import { byAge } from '../core/model/line';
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
}

const TRIP_MEMO = 'trip';

/** A shopping trip: one line at a time, on screen and on the Lock Screen. */
export class MarketState {
  private trip: Trip | null;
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
    makeAutoObservable<this, 'trip' | 'cardWork'>(this, { trip: observable.ref, cardWork: false }, { autoBind: true });
    reaction(() => this.card, this.showCard, { equals: comparer.structural, fireImmediately: true });
    reaction(() => this.trip && this.current, this.onTurn, { fireImmediately: true });
    // iOS lets a card be started only from the front.
    presence.onFrontChange((inFront) => inFront && this.showCard(this.card));
    activity.onGotIt(this.gotItOnLockScreen);
  }

  /** Lines leave it when their tick is on disk, so that the card never runs ahead of what is saved. */
  get queue(): Line[] {
    if (!this.trip) return [];
    const turns = new Map(this.trip.order.map((id, turn) => [id, turn]));
    const turnOf = (line: Line): number => Math.min(...line.rows.map(({ id }) => turns.get(id) ?? turns.size));
    const waiting = this.waitingLines(this.trip.storeId).map((line) => ({ line, turn: turnOf(line) }));
    return waiting.sort((a, b) => a.turn - b.turn || byAge(a.line.face, b.line.face)).map(({ line }) => line);
  }

  get current(): Line | undefined {
    return this.queue[0];
  }

  get caption(): string {
    const store = this.outline.store(this.current?.face.storeId ?? null);
    return t('market.caption', { place: store ? this.labels.store(store) : t('place.all'), left: this.queue.length });
  }

  async start(): Promise<void> {
    const storeId = this.pages.showingStoreId;
    const lines = this.waitingLines(storeId);
    if (lines.length === 0) return this.notices.show({ text: t('market.nothing') });
    await this.setTrip({ storeId, order: lines.flatMap((line) => line.itemIds) });
  }

  async skip(): Promise<void> {
    const [first, ...rest] = this.queue;
    if (this.trip && first)
      await this.setTrip({ ...this.trip, order: [...rest, first].flatMap((line) => line.itemIds) });
  }

  end(): Promise<void> {
    return this.setTrip(null);
  }

  async followMerge(fromId: string, intoId: string): Promise<void> {
    if (this.trip?.storeId === fromId) await this.setTrip({ ...this.trip, storeId: intoId });
  }

  private get card(): MarketCard | null {
    if (!this.current) return null;
    const { name, amount } = this.current.face;
    return { token: this.current.itemIds.join(), name, amount, caption: this.caption, actionLabel: t('market.gotIt') };
  }

  private waitingLines(storeId: string | null): Line[] {
    const lines = this.pages.placesOn(storeId).flatMap((place) => this.lists.linesAt(place));
    return lines.filter((line) => !line.strike || this.lists.isSaving(line));
  }

  private async setTrip(trip: Trip | null): Promise<void> {
    this.trip = trip;
    await this.notices.attempt(this.replica.saveMemo(TRIP_MEMO, trip));
  }

  private onTurn(_next: unknown, previous: Line | null | undefined): void {
    if (!this.trip || this.current) return;
    // A trip also runs out when its store is deleted or its share ends.
    if (previous?.strike) this.notices.show({ text: t('market.done') });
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
    if (stillOpen.length > 0) await this.notices.report(this.replica.tick(stillOpen));
    await this.cardWork;
    await this.replica.flush();
  }
}
