import { placeOf } from '../core/model/line';
import type { ItemDetails, Place } from '../core/model/types';
import type { ParsedItem, ParsedList, ParseOptions } from '../core/parser/types';
import type { HeardItem, Transcript } from '../core/speech';
import { language } from '../services/language';
import type { AisleMemory } from './aisle-memory';
import type { Addition, Batch, Placing } from './batch';
import type { DestinationsState } from './destinations';
import type { KnownNames } from './known-names';
import type { LineIndex } from './line-index';
import type { OutlineState } from './outline';
import { findRemoval } from './removals';

/** Turns words into a batch for this phone's lists, whether they were spoken, typed or sent by the assistant. */
export class IntakeState {
  constructor(
    private readonly outline: OutlineState,
    private readonly index: LineIndex,
    private readonly destinations: DestinationsState,
    private readonly names: KnownNames,
    private readonly aisles: AisleMemory,
  ) {}

  get places(): Place[] {
    return this.destinations.all;
  }

  /** Words for a recognizer to expect, the most useful first. */
  get hints(): string[] {
    return [...this.options.stores, ...this.options.known];
  }

  /** `page` is the store's page that the words were given on. */
  understand(text: string, { spoken = false, page = null }: { spoken?: boolean; page?: Place | null }): Batch {
    return this.batch(language().parseList(text, { ...this.options, spoken }), page);
  }

  understandSpeech(transcript: Transcript, { onPage }: { onPage: boolean }): Batch {
    return this.batch(language().parseSpeech(transcript, this.options), onPage ? this.destinations.page : null);
  }

  /** The batch with a line that the parser skipped made into items after all. */
  includeLine(batch: Batch, line: string): Batch {
    if (!batch.skipped.includes(line)) return batch;
    const items = language().parseLine(line, this.options);
    return {
      ...batch,
      items: [...batch.items, ...items.map((item) => this.addition(item, batch.page))],
      skipped: batch.skipped.filter((other) => other !== line),
    };
  }

  private get options(): Required<Pick<ParseOptions, 'stores' | 'known'>> {
    return { stores: this.outline.stores.map(({ name }) => name), known: this.names.all };
  }

  private batch({ items, off, skipped, isOtherRequest, leftOut, clipped }: ParsedList, page: Place | null): Batch {
    return {
      ...{ page, skipped, isOtherRequest, leftOut, clipped },
      items: items.map((item) => this.addition(item, page)),
      removals: off.map((item) => findRemoval(item, this.scopes(item.store, page), this.index)),
    };
  }

  private addition(item: ParsedItem & Partial<HeardItem>, page: Place | null): Addition {
    return {
      ...this.details(item),
      ...this.placing(item, page),
      more: item.more,
      isDoubted: item.isDoubted,
      otherReadings: item.otherReadings?.map((reading) => this.details(reading)),
    };
  }

  /** On All, "two more apples" means the apples that are listed, in whichever store. */
  private placing({ name, store, more }: ParsedItem, page: Place | null): Placing {
    const listed = more && !store && !page ? this.destinations.all.filter((at) => this.index.openLine(at, name)) : [];
    return listed.length === 1 ? { destination: listed[0]! } : this.destinations.place(store, page);
  }

  private details(item: ParsedItem): ItemDetails {
    return { name: item.name, amount: item.amount, ...this.aisles.place(item.name, item) };
  }

  /** Where to look for a line to take off: in the named store, or else on the open page and then everywhere. */
  private scopes(storeName: string | null, page: Place | null): Place[][] {
    const { all } = this.destinations;
    if (!storeName) return [page ? [page] : [], all];
    return [this.outline.storesNamed(storeName).map(placeOf), all.filter(({ storeId }) => storeId === null)];
  }
}
