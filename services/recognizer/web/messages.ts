/** The page sends the worker a port for each capture. These pass over it. */
export type ToWorker = Float32Array | 'stop' | 'cancel';

export interface FromWorker {
  kind: 'partial' | 'final' | 'failed';
  transcript: string;
}
