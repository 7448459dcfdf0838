import type { Changes } from '../wire/types';

/** A reply whose items are still the comma-joined JSON that was stored, so that a list is not parsed just to be sent. */
export type Unsent<Reply extends Changes> = Omit<Reply, 'items'> & { itemsJson: string };

/** The JSON body of anything that the hub resolves to. */
export function replyText(reply: unknown): string {
  const { itemsJson, ...rest } = reply as Partial<Unsent<Changes>>;
  const text = JSON.stringify(rest);
  return itemsJson === undefined ? text : `${text.slice(0, -1)},"items":[${itemsJson}]}`;
}
