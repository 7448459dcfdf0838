import { makeAutoObservable, reaction } from 'mobx';
import { placeOf } from '../core/model/line';
import type { Store } from '../core/model/types';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { DialogsState } from './dialogs';
import { peopleIn, type LabelsState } from './labels';
import type { NoticesState } from './notices';
import type { OutlineState } from './outline';

interface Merge {
  from: Store;
  into: Store;
}

const includes = ({ from, into }: Merge, storeId: string | null): boolean => from.id === storeId || into.id === storeId;

/** Offers to merge two tabs of one name, which a join, a copy or someone else's rename can leave. */
export class SameNameStores {
  constructor(
    private readonly replica: Replica,
    private readonly outline: OutlineState,
    private readonly labels: LabelsState,
    private readonly dialogs: DialogsState,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, {}, { autoBind: true });
    reaction(() => this.merges, this.announceNew);
  }

  mergeFor(storeId: string | null): Merge | undefined {
    return this.merges.find((merge) => includes(merge, storeId));
  }

  askToMerge({ from, into }: Merge): void {
    const { outline, labels } = this;
    const shares = outline.sharesOver(placeOf(into));
    const effects = [
      t('merge.effect', { from: labels.store(from), into: labels.store(into) }),
      shares.length > 0 && t('merge.seenBy', { people: peopleIn(shares) }),
    ];
    this.dialogs.confirm(t('merge.title', { name: into.name }), effects.filter(Boolean).join(' '), {
      label: t('merge.confirm'),
      danger: false,
      run: () => this.replica.mergeStores(from.id, into.id),
    });
  }

  /** Only merges that take no items away from anyone: whoever sees `from` also sees `into`. */
  private get merges(): Merge[] {
    const { outline } = this;
    return [...outline.stores].reverse().flatMap((from) => {
      const others = outline.storesNamed(from.name).filter(({ id }) => id !== from.id);
      const into = others.find((other) =>
        outline.sharesOver(placeOf(from)).every((share) => outline.sharesOver(placeOf(other)).includes(share)),
      );
      return into ? { from, into } : [];
    });
  }

  private announceNew(merges: Merge[], before: Merge[]): void {
    const merge = merges.find(({ from }) => !before.some((earlier) => includes(earlier, from.id)));
    if (!merge) return;
    const action = { label: t('merge.ask'), run: () => this.askToMerge(merge) };
    const isOutdated = (): boolean => !this.mergeFor(merge.from.id);
    this.notices.show({ text: t('merge.found', { name: merge.into.name }), action, isOutdated });
  }
}
