import { parseList, type ParseOptions } from '..';

/** A result as the docs write it: `name (amount) @store; name (+more); got: name; unwanted: name`. */
export function summary(text: string, options?: ParseOptions): string {
  const { items, off, isOtherRequest } = parseList(text, options);
  const at = (store: string | null): string => (store ? ` @${store}` : '');
  return [
    ...items.map(
      ({ name, amount, more, store }) => name + (amount ? ` (${more ? '+' : ''}${amount})` : '') + at(store),
    ),
    ...off.map(({ name, as, store }) => `${as}: ${name}${at(store)}`),
    ...(isOtherRequest ? ['another request'] : []),
  ].join('; ');
}
