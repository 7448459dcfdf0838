import { makeAutoObservable, observable, reaction, runInAction } from 'mobx';
import { spokenLabel } from '../core/model/line';
import type { Replica } from '../core/replica';
import { t } from '../translations';
import type { AisleMemory } from './aisle-memory';
import { ItemForm } from './item-form';
import type { Line } from './line';
import type { ListsState } from './lists';
import { explain, type NoticesState } from './notices';

interface OpenEditor {
  line: Line;
  form: ItemForm;
}

/** The one line that is being edited in place. Its text lives here, so that scrolling or a remote change cannot lose it. */
export class EditorState {
  open: OpenEditor | null = null;
  /** A save can itself take the line away, by joining it to another. */
  private saving: OpenEditor | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly lists: ListsState,
    private readonly aisles: AisleMemory,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable<this, 'saving'>(this, { open: observable.ref, saving: observable.ref }, { autoBind: true });
    reaction(() => this.orphan, this.rescue);
  }

  /** An editor that is already open is saved, unless it shows an error: then it stays. */
  edit(line: Line): void {
    if (this.open?.form.error) return;
    void this.leave();
    const { notebookId, storeId } = line.face;
    const form = new ItemForm({ ...line.face, destination: { notebookId, storeId } }, this.aisles);
    this.open = { line, form };
  }

  /** The editor stays open until its changes are on disk. */
  async save(): Promise<void> {
    const { open } = this;
    if (!open?.form.isValid || this.saving === open) return;
    this.saving = open;
    const saved = await this.notices.attempt(this.write(open));
    runInAction(() => {
      if (saved && this.open === open) this.cancel();
      if (this.saving === open) this.saving = null;
    });
  }

  /** The editor has gone out of sight. It closes whether or not it can be saved, and says which. */
  async leave(): Promise<void> {
    const { open } = this;
    this.cancel();
    if (!open?.form.isChanged || this.saving === open) return;
    const { error, details, original } = open.form;
    const failure = error ?? (await this.write(open).catch(explain));
    const typed = spokenLabel(details);
    if (failure) this.notices.warn(`${t('item.unchanged', { name: original.name })} ${failure}`, { quote: typed });
    else this.notices.show({ text: t('item.saved', { name: typed }) });
  }

  cancel(): void {
    this.open = null;
  }

  async delete(): Promise<void> {
    const line = this.open?.line;
    this.cancel();
    if (line) await this.lists.delete(line);
  }

  /** The open editor, once someone has taken its line away. */
  private get orphan(): OpenEditor | null {
    return this.open !== this.saving && (this.open?.line.strike || this.open?.line.isGone) ? this.open : null;
  }

  /** Follows a line that has joined another. If it is off the list, what was typed is offered as a new item. */
  private rescue(orphan: OpenEditor | null): void {
    if (!orphan) return;
    const { line, form } = orphan;
    if (!line.strike && this.lists.index.lineOf(line.face.id)) return void this.leave();
    this.cancel();
    const { name } = form.original;
    const by = line.strike?.by;
    const text = by ? t('item.tickedWhileEdited', { name, by }) : t('item.goneWhileEdited', { name });
    if (!form.isChanged) return this.notices.show({ text });
    const item = { ...form.details, destination: form.destination };
    const action = { label: t('item.addTyped'), run: () => void this.notices.attempt(this.replica.addItems([item])) };
    this.notices.warn(text, { quote: spokenLabel(item), ...(form.isValid && { action }) });
  }

  private async write({ line, form }: OpenEditor): Promise<void> {
    if (form.isChanged) await this.replica.editItems(line.itemIds, form.changes);
    await form.rememberAisle();
  }
}
