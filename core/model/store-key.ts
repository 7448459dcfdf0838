/** Two store names with the same key are one store: "Trader Joe's" and "trader joe", "The Co-op" and "coop". */
export function storeKey(name: string): string {
  const key = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/&/g, 'and')
    .replace(/^\s*the\s+(?=\S)|[\s'’‘ʼ`.-]/g, '')
    .replace(/(...)s$/, '$1');
  return key || name.trim();
}
