/** Limits that only the server checks. A busy household makes about 5,000 rows a year, of under 400 characters each. */
export const SERVER_LIMITS = {
  /** In one notebook, finished ones included. */
  itemRows: 200_000,
  storeRows: 1000,
  /** In one notebook, counting those that are stopped but not yet erased. */
  shares: 250,
  /** Characters of JSON in one row. */
  rowLength: 4000,
  /** Characters of items after which a reply ends, and the caller pulls again. */
  replyLength: 1_000_000,
  /** Notebooks in the list of a token's shares. */
  listedNotebooks: 20,
} as const;
