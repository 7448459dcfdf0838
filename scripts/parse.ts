// Reads JSON Lines on standard input and answers each with one line. See docs/what-you-can-say.md.
import { createInterface } from 'node:readline';
import { placeName } from '../core/lexicon';
import { parseList } from '../core/parser';

function answer(line: string): object {
  const { text, name, stores, spoken } = (JSON.parse(line) ?? {}) as Record<string, unknown>;
  if (typeof text !== 'string') {
    if (typeof name !== 'string') throw new Error('expected an object with a string "text" or "name"');
    return placeName(name);
  }
  const names = stores ?? [];
  if (!Array.isArray(names) || names.some((store) => typeof store !== 'string')) {
    throw new Error('"stores" must be a list of strings');
  }
  if (typeof (spoken ?? false) !== 'boolean') throw new Error('"spoken" must be true or false');
  const { items, off, truncated, leftOut, clipped } = parseList(text, { stores: names, spoken: spoken === true });
  return {
    items: items.map((item) => ({ ...item, span: undefined })),
    ...(off.length > 0 && { off: off.map((item) => ({ name: item.name, as: item.as })) }),
    truncated,
    ...(truncated && { leftOut }),
    ...(clipped.length > 0 && { clipped }),
  };
}

let number = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  number++;
  if (!line.trim()) return;
  try {
    console.log(JSON.stringify(answer(line.trim())));
  } catch (error) {
    console.log(JSON.stringify({ error: `Line ${number}: ${(error as Error).message}` }));
  }
});
