import { randomBytes, randomUUID } from 'node:crypto';

import { LIMITS } from '../../core/model/limits';
import { packItem, type PackedChange } from '../../core/model/packed';
import { newItemRow, newStoreRow, type StoreRow } from '../../core/model/rows';
import { randomId, type Http, type HttpReply, type HttpRequest } from '../../core/model/ports';
import type { AcceptReply, Changes, CreateReply, PushReply } from '../../core/wire/types';

export const newToken = (): string => randomBytes(32).toString('hex');
export const newId = (): string => randomId(randomBytes);

export function newStore(name: string): StoreRow {
  return newStoreRow(newId(), { name, position: 1, aisleOrder: [] }, [Date.now(), '']);
}

export function add(id: string, name: string, storeId: string | null = null): PackedChange {
  const fields = { storeId, name, amount: null, category: 'other', iconKey: 'aisle-other' };
  return { op: 'add-item', item: packItem(newItemRow(id, fields, [Date.now(), ''])) };
}

export const tick = (id: string): PackedChange => ({ op: 'tick', id, at: Date.now() });

export const secretOf = ({ inviteLink }: CreateReply): string => new URL(inviteLink).hash.slice(1);

/** One caller of the API, holding one share and its cursor. Its named methods reject on anything but a 200. */
export class Device {
  readonly notebookId = randomUUID();
  shareId = '';
  cursor: string | undefined;

  constructor(readonly http: Http) {}

  async create(store: StoreRow | null = null, name?: string): Promise<CreateReply> {
    return this.hold(await this.ok<CreateReply>('POST', '/shares', { notebookId: this.notebookId, store, name }));
  }

  async accept(share: CreateReply, name?: string): Promise<AcceptReply> {
    const body = { secret: secretOf(share), name };
    return this.hold(await this.ok<AcceptReply>('POST', `/shares/${share.shareId}/accept`, body));
  }

  async push(...changes: unknown[]): Promise<PushReply> {
    const body = { since: this.cursor, changes };
    return this.advance(await this.ok<PushReply>('POST', `/shares/${this.shareId}/changes`, body));
  }

  async pull(wait = 0): Promise<Changes> {
    return this.advance(await this.ok('GET', `/shares/${this.shareId}/changes?since=${this.cursor}&wait=${wait}`));
  }

  /** Pushes any number of changes, as many at a time as a push takes. */
  async pushAll(changes: readonly unknown[], batch: number = LIMITS.pushChanges): Promise<void> {
    for (let from = 0; from < changes.length; from += batch) await this.push(...changes.slice(from, from + batch));
  }

  /** A reply, and those that follow it while it says that there is more. */
  async pagesFrom(first: Changes): Promise<Changes[]> {
    const pages = [this.advance(first)];
    while (pages.at(-1)?.more) pages.push(await this.pull());
    return pages;
  }

  /** The open list, asked for with no cursor. */
  list(): Promise<Changes> {
    return this.ok('GET', `/shares/${this.shareId}/changes`);
  }

  async ok<Body = Changes>(method: HttpRequest['method'], path: string, body?: unknown): Promise<Body> {
    const reply: HttpReply = await this.http({ method, path, body });
    if (reply.status !== 200) throw new Error(`${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body as Body;
  }

  private hold<Reply extends AcceptReply>(reply: Reply): Reply {
    this.shareId = reply.shareId;
    return this.advance(reply);
  }

  private advance<Reply extends Changes>(reply: Reply): Reply {
    this.cursor = reply.cursor;
    return reply;
  }
}
