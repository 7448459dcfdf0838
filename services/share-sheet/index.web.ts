/** Closing the sheet rejects, which is no fault. */
export const sendText: ((message: string) => Promise<unknown>) | null =
  'share' in navigator ? (text) => navigator.share({ text }).catch(() => {}) : null;
