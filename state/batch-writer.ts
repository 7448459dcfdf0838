import { addAmounts, bothAmounts } from '../core/model/amounts';
import { destinationKey } from '../core/model/destination';
import { LIMITS } from '../core/model/limits';
import type { NewItem, Replica } from '../core/replica';
import { t } from '../translations';
import type { Batch, Removal } from './batch';
import type { IntakeState } from './intake';
import type { LabelsState } from './labels';
import type { ListsState } from './lists';
import type { NoticesState } from './notices';

const LAST_REMOVAL_MEMO = 'last-removal';
const QUOTED_LENGTH = 200;

/** What adding an item does to the line that already has its name. */
export interface Repeat {
  before: string | null;
  after: string | null;
  /** The listed amount gives way to another. */
  isReplaced: boolean;
}

export function whyNotRemoved({ name, candidateIds }: Removal): string {
  return t(candidateIds.length > 1 ? 'add.severalLines' : 'add.noLine', { name });
}

/** Saves a batch to the lists, and says what that did. */
export class BatchWriter {
  constructor(
    private readonly replica: Replica,
    private readonly lists: ListsState,
    private readonly intake: IntakeState,
    private readonly labels: LabelsState,
    private readonly notices: NoticesState,
  ) {}

  repeatOf({ name, amount, destination, more, keepBoth }: NewItem): Repeat | null {
    const line = 'storeId' in destination && this.lists.index.openLine(destination, name);
    if (!line) return null;
    const before = line.face.amount;
    if (more || keepBoth)
      return { before, after: (more ? addAmounts : bothAmounts)(before, amount), isReplaced: false };
    const after = amount ?? before;
    return { before, after, isReplaced: before !== null && after !== before };
  }

  /** Rejects if the items cannot be saved. A second batch with the same `onceKey` does nothing. */
  async save(batch: Batch, onceKey?: string): Promise<void> {
    // Both start at once and are written in this order, so "no milk, add two milk" ends with the new line.
    const removing = this.remove(batch.removals, onceKey);
    await this.add(batch.items, onceKey);
    await removing;
    this.reportCuts(batch);
  }

  private async add(items: readonly NewItem[], onceKey?: string): Promise<void> {
    if (items.length === 0) return;
    const text = this.summary(items);
    const replaced = items.flatMap((item) => {
      const repeat = this.repeatOf(item);
      return repeat?.isReplaced ? { ...repeat, item } : [];
    });
    await this.replica.addItems(items, onceKey);
    if (replaced.length === 0) return this.notices.show({ text });
    const earlier = replaced.map(({ item, before }) => ({ ...item, amount: before, keepBoth: true }));
    this.notices.show({
      text,
      quote: replaced.map(({ item, before, after }) => `${item.name} ${before} → ${after}`).join(', '),
      action: { label: t('add.keepBoth'), run: () => void this.notices.attempt(this.replica.addItems(earlier)) },
    });
  }

  private async remove(removals: readonly Removal[], onceKey?: string): Promise<void> {
    if (removals.length === 0 || (onceKey && this.replica.memo(LAST_REMOVAL_MEMO) === onceKey)) return;
    const work = removals.map((removal) => {
      const line = removal.itemId ? this.lists.index.lineOf(removal.itemId) : undefined;
      return line && !line.strike ? this.lists.takeOff(line, removal.as) : this.notices.warn(whyNotRemoved(removal));
    });
    await Promise.all([...work, onceKey && this.notices.attempt(this.replica.saveMemo(LAST_REMOVAL_MEMO, onceKey))]);
  }

  private reportCuts({ clipped, leftOut, page }: Batch): void {
    if (clipped.length > 0) this.notices.warn(t('add.clipped'), { quote: clipped.map((end) => `…${end}`).join('  ') });
    if (leftOut === '') return;
    // The rest is not shown first and may be a link's, so it only adds.
    const addRest = (): Promise<void> => this.save({ ...this.intake.understand(leftOut, { page }), removals: [] });
    this.notices.warn(t('add.leftOut', LIMITS), {
      quote: leftOut.slice(0, QUOTED_LENGTH),
      action: { label: t('add.addRest'), run: () => void this.notices.attempt(addRest()) },
    });
  }

  private summary(items: readonly NewItem[]): string {
    const places = new Map(items.map(({ destination }) => [destinationKey(destination), destination]));
    const names = [...places.values()].map((place) => this.labels.name(place));
    return names.length > 3 ? t('add.toMany', { count: names.length }) : t('add.to', { places: names.join(', ') });
  }
}
