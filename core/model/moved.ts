/** The list with one entry moved to another index. */
export function moved<Entry>(list: readonly Entry[], from: number, to: number): Entry[] {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
