import { destinationKey, namesStore } from '../core/model/destination';
import { spokenLabel } from '../core/model/line';
import type { Destination } from '../core/model/types';
import { t } from '../translations';
import { changeItems, type Addition, type Batch } from './batch';
import { whyNotRemoved, type BatchWriter } from './batch-writer';
import type { DestinationsState } from './destinations';
import type { IntakeState } from './intake';
import type { LabelsState } from './labels';
import type { LineIndex } from './line-index';
import type { NoticesState } from './notices';

/** A change to a batch that takes one tap. */
export interface Correction {
  label: string;
  /** Pure, since the typing sheet applies it again after every keystroke. */
  apply(batch: Batch): Batch;
  /** Runs once, when it is chosen. */
  remember?(): void;
}

export interface CorrectionGroup {
  /** What the corrections answer. */
  prompt?: string;
  corrections: Correction[];
}

const placesKey = ({ couldMean }: Addition): string | undefined => couldMean?.map(destinationKey).join();

/** Works out the one-tap corrections that the review strip and the typing sheet offer. */
export class Corrections {
  constructor(
    private readonly index: LineIndex,
    private readonly destinations: DestinationsState,
    private readonly intake: IntakeState,
    private readonly writer: BatchWriter,
    private readonly labels: LabelsState,
    private readonly notices: NoticesState,
  ) {}

  for(batch: Batch): CorrectionGroup[] {
    const shortcuts = [...this.otherPlaces(batch), ...this.bothAmounts(batch)];
    return [
      ...this.otherReadings(batch),
      ...this.whichStore(batch),
      ...this.whichLine(batch),
      ...(shortcuts.length > 0 ? [{ corrections: shortcuts }] : []),
      ...this.skippedLines(batch),
    ];
  }

  private otherReadings({ items }: Batch): CorrectionGroup[] {
    return items
      .filter(({ isDoubted, otherReadings }) => isDoubted && otherReadings?.length)
      .map((item) => ({ prompt: t('review.doubt', { item: spokenLabel(item) }), corrections: readingsOf(item) }));
  }

  private whichStore({ items }: Batch): CorrectionGroup[] {
    const questions = new Map(items.flatMap((item) => (item.couldMean ? [[placesKey(item), item.couldMean]] : [])));
    return [...questions].map(([key, places]) => ({
      prompt: t('add.whichStore'),
      corrections: places.map((destination) => ({
        label: this.labels.withAudience(destination),
        apply: (batch) => changeItems(batch, (item) => placesKey(item) === key, { destination, couldMean: undefined }),
        remember: () => void this.notices.attempt(this.destinations.remember(places, destination)),
      })),
    }));
  }

  private whichLine({ removals }: Batch): CorrectionGroup[] {
    return removals
      .filter(({ itemId }) => itemId === null)
      .map((asked) => ({
        prompt: whyNotRemoved(asked),
        corrections: asked.candidateIds.flatMap((itemId) => {
          const face = this.index.lineOf(itemId)?.face;
          if (!face) return [];
          const apply = (batch: Batch): Batch => ({
            ...batch,
            removals: batch.removals.map((one) =>
              one.name === asked.name ? { ...one, itemId, candidateIds: [] } : one,
            ),
          });
          return { label: t(`add.take.${asked.as}`, { name: face.name, place: this.labels.name(face) }), apply };
        }),
      }));
  }

  /** Items that name no store can follow the one store that was named, or leave the open page for All. */
  private otherPlaces({ items, page }: Batch): Correction[] {
    const named = items.filter(({ isNamed, destination }) => isNamed && namesStore(destination));
    const isSole = new Set(named.map(({ destination }) => destinationKey(destination))).size === 1;
    const targets: Destination[] = [
      ...(isSole && !named[0]!.couldMean ? [named[0]!.destination] : []),
      ...(page ? [this.destinations.storeless(page), page] : []),
    ];
    const loose = items.filter(({ isNamed }) => !isNamed).map(({ destination }) => destinationKey(destination));
    return [...new Map(targets.map((target) => [destinationKey(target), target]))]
      .filter(([key]) => loose.some((current) => current !== key))
      .map(([, destination]) => {
        const isAllThere = isSole && destinationKey(destination) === destinationKey(named[0]!.destination);
        return {
          label: t(isAllThere ? 'add.sendAll' : 'add.sendTo', { store: this.labels.name(destination) }),
          apply: (batch) => changeItems(batch, ({ isNamed }) => !isNamed, { destination }),
        };
      });
  }

  private bothAmounts({ items }: Batch): Correction[] {
    const names = items.filter((item) => this.writer.repeatOf(item)?.isReplaced).map(({ name }) => name);
    const apply = (batch: Batch): Batch => changeItems(batch, ({ name }) => names.includes(name), { keepBoth: true });
    return names.length > 0 ? [{ label: t('add.keepBoth'), apply }] : [];
  }

  private skippedLines({ skipped }: Batch): CorrectionGroup[] {
    const corrections = [...new Set(skipped)].map((line): Correction => ({
      label: line,
      apply: (batch) => this.intake.includeLine(batch, line),
    }));
    return skipped.length > 0 ? [{ prompt: t('add.skipped'), corrections }] : [];
  }
}

/** What else the recognizer thinks the item may have been. Choosing one keeps the first reading on offer. */
export function readingsOf(item: Addition): Correction[] {
  const { name, amount, category, iconKey, otherReadings = [] } = item;
  return otherReadings.map((reading) => {
    const rest = [{ name, amount, category, iconKey }, ...otherReadings.filter((other) => other !== reading)];
    const changes = { ...reading, isDoubted: false, otherReadings: rest };
    return { label: spokenLabel(reading), apply: (batch) => changeItems(batch, (other) => other === item, changes) };
  });
}
