export interface Handover {
  /** Another tab has the lists. `resume` takes them back. */
  onParked(resume: () => void): void;
  /** Another tab wants the lists: finish writing. */
  beforeHandover(): Promise<void>;
}

/** Browsers keep storage and the microphone from pages that are neither https nor localhost. */
export class InsecurePageError extends Error {}
