/** How long a delete can be undone. */
export const UNDO_MS = 5000;

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** 2, 4, 8 … up to 300 seconds. */
export function retryDelay(failures: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
}
