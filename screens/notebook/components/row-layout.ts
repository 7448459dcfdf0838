import { makeAutoObservable, observable, reaction } from 'mobx';
import { TIMING } from '../../../consts/timing';
import type { AppState } from '../../../state';
import { tapGuard } from '../../../state/tap-guard';

/** The ids under which what is not a row is measured. */
export const PAGE_HEAD = 'head';
export const PAGE_FOOT = 'foot';
const EDITOR = 'editor';
const EDITOR_RULES = 6;
/** A row that shifts by no more than this is still under the finger that was aimed at it. */
const NUDGE = 8;

/** What the page showed just before it changed. */
interface Sight {
  tops: ReadonlyMap<string, number>;
  scroll: number;
  height: number;
  /** The person made the change themselves. */
  isExpected: boolean;
}

/** Where each row lies, so that a long page has its full length at once, and which rows have only just come there. */
export class RowLayout {
  tops: ReadonlyMap<string, number> = new Map();
  private scroll = 0;
  private height = Infinity;
  private sights: readonly Sight[] = [];
  /** A row is one rule high until it is measured. */
  private readonly heights = new Map<string, number>();

  constructor(
    private readonly state: Pick<AppState, 'pages' | 'editor' | 'notices'>,
    private readonly rule: number,
  ) {
    makeAutoObservable<this, 'state' | 'sights' | 'heights'>(
      this,
      { state: false, heights: false, tops: observable.ref, sights: observable.ref },
      { autoBind: true },
    );
    this.heights.set(EDITOR, rule * EDITOR_RULES);
    this.layOut();
  }

  /** Follows whatever moves or uncovers rows. Returns the function that stops it. */
  watch(): () => void {
    const { pages, editor, notices } = this.state;
    this.layOut();
    return reaction(() => [pages.rows, editor.open, notices.shown], this.change);
  }

  frameOf(id: string): { offset: number; length: number } {
    return { offset: this.tops.get(id) ?? 0, length: this.heights.get(this.keyOf(id)) ?? this.rule };
  }

  /** What to shield, where a tap may have been aimed at something else. After a change of one's own, only a tick waits. */
  shieldedPart(id: string): 'row' | 'checkbox' | null {
    const missed = this.sights.filter(({ tops, scroll, height }) => {
      const before = (tops.get(id) ?? Infinity) - scroll;
      return before > height || Math.abs(this.frameOf(id).offset - this.scroll - before) > NUDGE;
    });
    if (missed.some(({ isExpected }) => !isExpected)) return 'row';
    return missed.length > 0 && this.keyOf(id) !== EDITOR ? 'checkbox' : null;
  }

  measure(id: string, height: number): void {
    const known = this.heights.get(this.keyOf(id));
    if (height === known || id === PAGE_FOOT) return;
    this.heights.set(this.keyOf(id), height);
    // A first measure only corrects the estimate: nothing moves on screen.
    if (known !== undefined) this.change();
    else if (height !== this.rule) this.layOut();
  }

  resize(height: number): void {
    this.height = height;
  }

  /** The list also scrolls by itself, to keep its place or because it has become too short. */
  scrollTo(scroll: number): void {
    if (this.state.pages.isTouched) for (const sight of this.sights) sight.scroll += scroll - this.scroll;
    this.scroll = scroll;
  }

  private change(): void {
    const sight = { tops: this.tops, scroll: this.scroll, height: this.height, isExpected: !!tapGuard.action };
    this.layOut();
    const wasEmpty = sight.tops.get(PAGE_FOOT) === (this.heights.get(PAGE_HEAD) ?? 0);
    if (wasEmpty) return;
    this.sights = [...this.sights, sight];
    // Rows stay in view behind a sheet, so a finger can be on its way to one even when a key moves it.
    setTimeout(() => this.forget(sight), Math.max(tapGuard.settleTime, TIMING.doubleTap));
  }

  private forget(sight: Sight): void {
    this.sights = this.sights.filter((other) => other !== sight);
  }

  private layOut(): void {
    const tops = new Map([[PAGE_HEAD, 0]]);
    let edge = this.heights.get(PAGE_HEAD) ?? 0;
    for (const { id } of this.state.pages.rows) {
      tops.set(id, edge);
      edge += this.frameOf(id).length;
    }
    this.tops = tops.set(PAGE_FOOT, edge);
  }

  private keyOf(id: string): string {
    return id === this.state.editor.open?.line.id ? EDITOR : id;
  }
}
