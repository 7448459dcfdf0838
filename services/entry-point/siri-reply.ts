import { parseList } from '../../core/parser';

/**
 * What Siri says after an add. It is bundled on its own and runs in bare JavaScriptCore, outside the app and its texts.
 * It cannot see the lists, so it does not promise that a line comes off.
 */
export function siriReply(text: string): string {
  const { items, off, isOtherRequest, truncated } = parseList(text, { spoken: true });
  const names = off.map(({ name }) => name).join(' and ');
  const sentences = [
    items.length > 0 && (items.length === 1 ? 'Added 1 item.' : `Added ${items.length} items.`),
    names && `I'll take ${names} off if ${off.length === 1 ? 'it matches' : 'each matches'} one line on your list.`,
    truncated && 'The list was too long, so the rest was left out.',
  ].filter(Boolean);
  if (sentences.length > 0) return sentences.join(' ');
  if (isOtherRequest) return 'I can add items or take them off. Open the app to see your list.';
  return "I didn't hear any items, so nothing was added.";
}
