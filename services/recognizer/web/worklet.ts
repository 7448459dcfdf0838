// Runs on the audio thread. Bundled by scripts/web/speech.mjs.
import { PROCESSOR_NAME } from './audio';
import { createFramer } from './framer';

declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

class FrameProcessor extends AudioWorkletProcessor {
  private readonly push = createFramer(sampleRate, (frame) => this.port.postMessage(frame));

  process([input]: Float32Array[][]): boolean {
    if (input?.[0]) this.push(input[0]);
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, FrameProcessor);
