/** Every way to fill in the brackets: "pick (me|) up" is "pick me up" and "pick up". */
function choicesOf(entry: string): string[] {
  const [, before, choices, after] = /^(.*?)\((.*?)\)(.*)$/.exec(entry) ?? [];
  if (choices === undefined) return [entry];
  return choices.split('|').flatMap((choice) => choicesOf(`${before}${choice}${after}`.replace('  ', ' ').trim()));
}

/** The entries of a list, which are separated by commas or line ends. */
export function entries(list: string): string[] {
  return list
    .trim()
    .split(/\s*[,\n]\s*/)
    .flatMap((entry) => (entry.includes('(') ? choicesOf(entry) : entry));
}

/** The entries of a list of single words. */
export const singleWords = (list: string): string[] => list.trim().split(/[\s,]+/);

/** The entries of a list of `key: value`. */
export const pairsOf = (list: string): Map<string, string> =>
  new Map(entries(list).map((pair) => pair.split(': ') as [string, string]));
