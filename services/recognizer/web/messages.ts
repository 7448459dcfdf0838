import type { Transcript } from '../../../core/speech/transcript';

/** For each capture the page sends the worker its hints and a port. These pass over the port. */
export type ToWorker = Float32Array | 'stop' | 'cancel';

export interface FromWorker {
  kind: 'partial' | 'final' | 'failed';
  transcript: Transcript;
}

/** What the worker itself posts while it fetches the model: from 0 to 1, then null. */
export type Progress = number | null;
