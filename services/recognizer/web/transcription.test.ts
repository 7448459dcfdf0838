import fc from 'fast-check';
import { SAMPLE_RATE } from './audio';
import { inRoom, quiet, word, wordsIn } from './testing/sound';
import { Transcription } from './transcription';

const sentence = (clip) => {
  const words = wordsIn(clip).map((index) => `w${index}`);
  return { text: words.length > 0 ? `${words.join(' ').replace('w', 'W')}.` : '', looped: false };
};
const numbersIn = (text) => (text.match(/\d+/g) ?? []).map(Number);
const idle = () => new Promise((resolve) => setImmediate(resolve));

function start(model = sentence) {
  const run = { clips: [], abandoned: 0, partials: [], finals: [], busy: null };
  const transcription = new Transcription(
    async (clip, isWanted) => {
      await run.busy;
      if (!isWanted()) return (run.abandoned++, null);
      run.clips.push(clip);
      return model(clip);
    },
    {
      onPartial: (text) => run.partials.push(text),
      onFinal: (text, failed) => run.finals.push({ text, failed }),
    },
  );
  return Object.assign(run, {
    transcription,
    /** Keeps the model busy until the returned function is called. */
    hold() {
      let release;
      run.busy = new Promise((resolve) => (release = resolve));
      return () => (release(), idle());
    },
    async speak(parts, hiss?) {
      for (const frame of inRoom(parts, hiss)) {
        transcription.push(frame);
        await idle();
      }
    },
    stop: () => (transcription.stop(), idle()),
  });
}

test('shows words as they come, and has the final ready before the stop', async () => {
  const run = start();
  await run.speak([quiet(0.5), word(1), quiet(0.3), word(2), quiet(0.3)]);
  expect(run.partials).toEqual(['W1.', 'W1 w2.']);
  const clips = run.clips.length;
  await run.stop();
  expect(run.finals).toEqual([{ text: 'W1 w2.', failed: false }]);
  expect(run.clips).toHaveLength(clips);
});

test.each([
  ['a dead microphone', [quiet(2)], 0],
  ['a quiet room', [quiet(3)], 0.001],
  ['a loud room', [quiet(3)], 0.1],
  ['a click', [quiet(1), word(1, 0.02), quiet(1)], 0.001],
  ['no sound at all', [], 0],
])('%s never reaches the model', async (_, parts, hiss) => {
  const run = start();
  await run.speak(parts, hiss);
  await run.stop();
  expect(run.clips).toEqual([]);
  expect(run.finals).toEqual([{ text: '', failed: false }]);
});

test('trims silence around and between the words', async () => {
  const run = start();
  await run.speak([quiet(4), word(1), quiet(5), word(2), quiet(3)]);
  await run.stop();
  expect(run.finals[0].text).toBe('W1 w2.');
  expect(run.clips.at(-1).length / SAMPLE_RATE).toBeLessThan(2);
});

test('keeps a word that starts with the recording, a soft one, and one that the stop cuts short', async () => {
  const run = start();
  await run.speak([word(1, 0.6, 0.004), quiet(0.3), word(2, 0.2, 0.004)], 0.00005);
  await run.stop();
  expect(run.finals[0].text).toBe('W1 w2.');
});

test('hears every word once and in order, whatever the pauses and however slow the model', async () => {
  const step = fc.record({ frames: fc.integer({ min: 10, max: 50 }), pause: fc.constantFrom(0.08, 0.16, 0.4, 2) });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), fc.boolean(), async (steps, isLoading) => {
      const run = start();
      const release = isLoading ? run.hold() : idle;
      await run.speak([quiet(0.2), ...steps.flatMap(({ frames, pause }, i) => [word(i, frames / 50), quiet(pause)])]);
      await run.stop();
      await release();
      expect(numbersIn(run.finals[0].text)).toEqual([...steps.keys()]);
      expect(Math.max(...run.clips.map((clip) => clip.length / SAMPLE_RATE))).toBeLessThanOrEqual(7);
    }),
    { seed: 1, numRuns: 4 },
  );
}, 30_000);

test('cuts speech with no pause at a dip, and puts no full stop there', async () => {
  const run = start();
  const words = Array.from({ length: 20 }, (_, i) => i);
  await run.speak([quiet(0.2), ...words.flatMap((i) => [word(i, 0.5), quiet(0.08)])]);
  await run.stop();
  expect(run.finals[0].text).toBe(`W${words.join(' w')}.`);
});

test('abandons a stale partial at the stop', async () => {
  const run = start();
  const release = run.hold();
  await run.speak([quiet(0.2), word(1, 0.8), word(2)]);
  await run.stop();
  await release();
  expect(run.abandoned).toBe(1);
  expect(run.clips).toHaveLength(1);
  expect(run.finals[0].text).toBe('W1 w2.');
});

test('waits for a partial that holds everything, instead of starting again', async () => {
  const run = start();
  const release = run.hold();
  await run.speak([quiet(0.2), word(1), quiet(0.5)]);
  await run.stop();
  await release();
  expect([run.abandoned, run.clips.length, run.finals[0].text]).toEqual([0, 1, 'W1.']);
});

test.each([
  ['returns nothing', { text: '', looped: false }],
  ['loops', { text: 'W1', looped: true }],
])('tries the halves when the model %s', async (_, trouble) => {
  const run = start((clip) => (wordsIn(clip).length > 2 ? trouble : sentence(clip)));
  await run.speak([quiet(0.2), word(1), quiet(0.2), word(2), quiet(0.6), word(3), quiet(0.3)]);
  await run.stop();
  expect(run.finals[0].text).toBe('W1 w2. W3.');
});

test('keeps the last partial when the model fails', async () => {
  const run = start((clip) => {
    if (wordsIn(clip).length > 1) throw new Error('out of memory');
    return sentence(clip);
  });
  await run.speak([quiet(0.2), word(1), quiet(0.4), word(2), quiet(0.4)]);
  await run.stop();
  expect(run.finals).toEqual([{ text: 'W1.', failed: true }]);
});

test('reports nothing after a cancel', async () => {
  const run = start();
  const release = run.hold();
  await run.speak([quiet(0.2), word(1), quiet(0.4)]);
  run.transcription.cancel();
  await run.stop();
  await release();
  expect([run.clips, run.partials, run.finals]).toEqual([[], [], []]);
});
