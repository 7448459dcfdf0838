/** The product's stated limits. Text lengths count Unicode code points. */
export const LIMITS = {
  transcript: 500,
  lines: 300,
  itemName: 60,
  amount: 30,
  storeName: 30,
  memberName: 30,
  openItems: 5000,
  stores: 200,
  members: 50,
  pushChanges: 500,
  pushBytes: 1_000_000,
} as const;
