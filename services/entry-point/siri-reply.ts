import { parseList } from '../../core/parser';

/** What Siri says after an add. It is bundled on its own and runs in bare JavaScriptCore, outside the app and its texts. */
export function siriReply(text: string): string {
  const { items, truncated } = parseList(text, { spoken: true });
  if (items.length === 0) return "I didn't hear any items, so nothing was added.";
  const added = items.length === 1 ? 'Added 1 item.' : `Added ${items.length} items.`;
  return truncated ? `${added} The list was too long, so the rest was left out.` : added;
}
