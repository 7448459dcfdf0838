import { FRAME_LENGTH, SAMPLE_RATE } from './audio';

/** Half the width of the low-pass filter, in output samples. */
const FILTER_REACH = 6;

/**
 * Turns a microphone's stream, at any rate, into the model's frames. Asking the browser for a 16 kHz AudioContext
 * would do the same, but some browsers then refuse to connect the microphone.
 */
export function createFramer(inputRate: number, onFrame: (frame: Float32Array) => void): (input: Float32Array) => void {
  const step = inputRate / SAMPLE_RATE;
  const scale = Math.max(1, step);
  const reach = Math.ceil(FILTER_REACH * scale);
  const filter = Float32Array.from({ length: 2 * reach + 1 }, (_, tap) => {
    const x = (Math.PI * (tap - reach)) / scale;
    const hann = 0.5 + 0.5 * Math.cos((Math.PI * (tap - reach)) / reach);
    return ((x === 0 ? 1 : Math.sin(x) / x) * hann) / scale;
  });
  const waiting: number[] = [];
  let position = 0;
  let frame = new Float32Array(FRAME_LENGTH);
  let filled = 0;

  const filteredAt = (start: number): number =>
    filter.reduce((sum, weight, tap) => sum + weight * waiting[start + tap]!, 0);

  return (input) => {
    for (const sample of input) waiting.push(sample);
    for (; position + filter.length < waiting.length; position += step) {
      const whole = Math.floor(position);
      const part = position - whole;
      frame[filled++] = filteredAt(whole) * (1 - part) + (part && filteredAt(whole + 1) * part);
      if (filled < FRAME_LENGTH) continue;
      onFrame(frame);
      frame = new Float32Array(FRAME_LENGTH);
      filled = 0;
    }
    position -= waiting.splice(0, Math.floor(position)).length;
  };
}
