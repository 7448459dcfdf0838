import { makeAutoObservable, observable, runInAction } from 'mobx';
import { destinationKey } from '../core/model/destination';
import type { Replica } from '../core/replica';
import type { AisleMemory } from './aisle-memory';
import { ItemForm } from './item-form';
import type { Line } from './line';
import type { ListsState } from './lists';
import type { NoticesState } from './notices';

/** The one line that is being edited in place. Its text lives here, so that scrolling or a remote change cannot lose it. */
export class EditorState {
  open: { line: Line; form: ItemForm } | null = null;
  /** The line whose editor has closed, making the rows below it jump. Null while another is open. */
  closedId: string | null = null;

  constructor(
    private readonly replica: Replica,
    private readonly lists: ListsState,
    private readonly aisles: AisleMemory,
    private readonly notices: NoticesState,
  ) {
    makeAutoObservable(this, { open: observable.ref }, { autoBind: true });
  }

  /** An editor that is already open is saved first, and stays if it cannot be. */
  async edit(line: Line): Promise<void> {
    if (this.open && !(await this.save())) return;
    const { notebookId, storeId } = line.face;
    const form = new ItemForm({ ...line.face, destination: { notebookId, storeId } }, this.aisles);
    runInAction(() => {
      this.open = { line, form };
      this.closedId = null;
    });
  }

  /** Resolves to whether no editor is left open. */
  async save(): Promise<boolean> {
    const { open } = this;
    if (!open) return true;
    const isGone = this.lists.index.lineOf(open.line.face.id) !== open.line;
    const saved = isGone || (open.form.isValid && (await this.notices.attempt(this.write(open.line, open.form))));
    if (saved && this.open === open) this.cancel();
    return saved;
  }

  cancel(): void {
    this.closedId = this.open?.line.id ?? null;
    this.open = null;
  }

  async delete(): Promise<void> {
    const line = this.open?.line;
    this.cancel();
    if (line) await this.lists.delete(line);
  }

  private async write(line: Line, form: ItemForm): Promise<void> {
    const { destination, original } = form;
    const isMoved = 'storeId' in destination && destinationKey(destination) !== destinationKey(original.destination);
    const changes = { ...form.changes, ...(isMoved && { place: destination }) };
    if (Object.keys(changes).length > 0) await this.replica.editItems(line.itemIds, changes);
    await form.rememberAisle();
  }
}
