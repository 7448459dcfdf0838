import { comparer, computed, makeAutoObservable, observable } from 'mobx';
import { wordKeys } from '../core/lexicon/keys';
import type { RecentName, Replica } from '../core/replica';
import type { DestinationsState } from './destinations';
import type { LineIndex } from './line-index';

/** The household's own words: what is listed now, and what was lately ticked. */
export class KnownNames {
  /** Latest first. */
  ticked: readonly RecentName[];

  constructor(
    private readonly replica: Replica,
    private readonly index: LineIndex,
    private readonly destinations: DestinationsState,
  ) {
    this.ticked = replica.recentNames();
    makeAutoObservable(
      this,
      // The parser indexes `all` once for each array that it is given.
      { ticked: observable.ref, all: computed({ keepAlive: true, equals: comparer.shallow }) },
      { autoBind: true },
    );
    replica.onRecentNames(this.refresh);
  }

  get all(): string[] {
    const listed = this.destinations.all.flatMap((place) => this.index.linesAt(place)).map(({ face }) => face);
    return [...new Set([...listed, ...this.ticked].map(({ name }) => name))];
  }

  /** The ticked names in which each typed word starts a word. */
  completing(typed: string): RecentName[] {
    // A key drops a plural, so a word that is half typed is also compared as it is written.
    const starts = typed.toLowerCase().split(/\s+/).filter(Boolean);
    const forms = starts.map((start) => [start, ...wordKeys(start).slice(0, 1)]);
    return this.searchable
      .filter(({ words }) => forms.every((each) => each.some((start) => words.includes(` ${start}`))))
      .map(({ entry }) => entry);
  }

  forget(name: string): Promise<void> {
    return this.replica.forgetName(name);
  }

  private get searchable(): { entry: RecentName; words: string }[] {
    return this.ticked.map((entry) => ({
      entry,
      words: ` ${entry.name.toLowerCase()} ${wordKeys(entry.name).join(' ')}`,
    }));
  }

  private refresh(): void {
    this.ticked = this.replica.recentNames();
  }
}
