import { parseList, type ParseOptions } from '..';

/** Items as the docs write them: `name (amount) @store; name`. */
export const summary = (text: string, options?: ParseOptions): string =>
  parseList(text, options)
    .items.map(({ name, amount, store }) => name + (amount ? ` (${amount})` : '') + (store ? ` @${store}` : ''))
    .join('; ');
