import type { Item } from '../model/types';
import { isOpen } from '../model/rows';
import type { Draft } from './draft';
import { hiddenIds } from './places';
import type { ClosedItem, Outline, Update } from './types';
import { viewClosed, viewItem, viewOutline } from './view';

function isSame(a: Item, b: Item): boolean {
  return (Object.keys(a) as (keyof Item)[]).every((key) => a[key] === b[key]);
}

/** What subscribers have been shown, so that they are told only the difference. */
export class Screen {
  readonly items = new Map<string, Item>();
  outline: Outline;

  constructor(draft: Draft) {
    this.outline = viewOutline(draft);
    this.refreshItems(draft, this.allIds(draft));
  }

  /** After a commit. */
  refresh(draft: Draft): Pick<Update, 'items' | 'closed' | 'outline'> {
    const touchesAnyItem = draft.stores.writes.size > 0 || draft.undos.writes.size > 0;
    const ids = touchesAnyItem ? this.allIds(draft) : draft.items.writes.keys();
    return { ...this.refreshItems(draft, ids), outline: this.refreshOutline(draft) };
  }

  private allIds(draft: Draft): Set<string> {
    const ids = new Set(this.items.keys());
    for (const { row } of draft.items.values()) ids.add(row.id);
    return ids;
  }

  private refreshItems(draft: Draft, ids: Iterable<string>): Pick<Update, 'items' | 'closed'> {
    const hidden = hiddenIds(draft);
    const items: Item[] = [];
    const closed: ClosedItem[] = [];
    for (const id of ids) {
      const record = draft.items.get(id);
      if (!record || !isOpen(record.row) || hidden.has(id)) {
        if (this.items.delete(id)) closed.push(viewClosed(draft, id));
        continue;
      }
      const item = viewItem(draft, record);
      const shown = this.items.get(id);
      if (shown && isSame(shown, item)) continue;
      this.items.set(id, item);
      items.push(item);
    }
    return { items, closed };
  }

  private refreshOutline(draft: Draft): Outline | null {
    const { device, notebooks, stores } = draft.writes().tables;
    if (device.size + notebooks.size + stores.size === 0) return null;
    const outline = viewOutline(draft);
    const hasAsManyStores = outline.stores.length === this.outline.stores.length;
    if (hasAsManyStores && JSON.stringify(outline) === JSON.stringify(this.outline)) return null;
    this.outline = outline;
    return outline;
  }
}
