import { FRAME_LENGTH } from './audio';
import { createFramer } from './framer';
import { tone } from './testing/sound';

function resample(input, rate) {
  const frames = [];
  const push = createFramer(rate, (frame) => frames.push(frame));
  for (let start = 0; start < input.length; start += 128) push(input.subarray(start, start + 128));
  expect(frames.map((frame) => frame.length)).toEqual(Array(62).fill(FRAME_LENGTH));
  return frames.flatMap((frame) => [...frame]);
}

test.each([8000, 16_000, 44_100, 48_000, 96_000])(
  'a tone at %i Hz keeps its pitch and volume, with no seams',
  (rate) => {
    const output = resample(tone(400, 1, 0.5, rate), rate);
    expect(Math.max(...output)).toBeCloseTo(0.5, 1);
    // 400 Hz repeats every 40 samples at 16 kHz.
    expect(Math.max(...output.slice(40).map((sample, i) => Math.abs(sample - output[i])))).toBeLessThan(0.005);
  },
);

test('sound too high for the model is removed, not folded down into the voice', () => {
  expect(Math.max(...resample(tone(13_000, 1, 0.5, 48_000), 48_000))).toBeLessThan(0.005);
});
