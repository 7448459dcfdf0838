/** For each capture the page sends the worker its hints and a port. These pass over the port. */
export type ToWorker = Float32Array | 'stop' | 'cancel';

export interface FromWorker {
  kind: 'partial' | 'final' | 'failed';
  transcript: string;
}
