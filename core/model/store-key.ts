/** Names with one key are one store: "Trader Joe's" and "trader joes", "Stop & Shop" and "stop and shop". */
export function storeKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\s'’‘ʼ`]/g, '');
}
