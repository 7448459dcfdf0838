import fc from 'fast-check';
import { plainTranscript } from '../../../core/speech/transcript';
import { SAMPLE_RATE } from './audio';
import { leanAt } from './lean';
import { inRoom, quiet, word, wordsIn } from './testing/sound';
import { Transcription } from './transcription';

const heard = (text, score = 0) => ({ transcript: plainTranscript(text), score });
const sentence = (clip) =>
  heard(
    wordsIn(clip)
      .map((index) => `w${index}`)
      .join(' '),
  );
const numbersIn = (text) => (text.match(/\d+/g) ?? []).map(Number);
const idle = () => new Promise((resolve) => setImmediate(resolve));

function start(model = sentence, voice = 1) {
  const run = { clips: [], leadIns: [], abandoned: 0, partials: [], finals: [], busy: null, clarity: 0 };
  const transcription = new Transcription(
    async () => voice,
    async ({ clip, clarity, before }, isWanted) => {
      await run.busy;
      if (!(await isWanted())) return (run.abandoned++, null);
      run.clips.push(clip);
      run.clarity = clarity;
      run.leadIns.push(before?.leadIn);
      return model(clip);
    },
    {
      onPartial: ({ text }) => run.partials.push(text),
      onFinal: (transcript, failed) => run.finals.push({ ...transcript, failed }),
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
  expect(run.partials).toEqual(['w1', 'w1 w2']);
  const clips = run.clips.length;
  await run.stop();
  expect(run.finals).toMatchObject([{ text: 'w1 w2', failed: false }]);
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
  expect(run.finals).toMatchObject([{ text: '', failed: false }]);
});

test('trims silence around and between the words', async () => {
  const run = start();
  await run.speak([quiet(4), word(1), quiet(5), word(2), quiet(3)]);
  await run.stop();
  expect(run.finals[0].text).toBe('w1 w2');
  expect(run.clips.at(-1).length / SAMPLE_RATE).toBeLessThan(1);
});

test('keeps a word that starts with the recording, a soft one, and one that the stop cuts short', async () => {
  const run = start();
  await run.speak([word(1, 0.6, 0.004), quiet(0.3), word(2, 0.2, 0.004)], 0.00005);
  await run.stop();
  expect(run.finals[0].text).toBe('w1 w2');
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

test('cuts speech with no pause at a dip, and reports no pause there', async () => {
  const run = start();
  const words = Array.from({ length: 20 }, (_, i) => i);
  await run.speak([quiet(0.2), ...words.flatMap((i) => [word(i, 0.5), quiet(0.08)])]);
  await run.stop();
  expect(run.finals[0].text).toBe(`w${words.join(' w')}`);
  expect(run.finals[0].pauses).toEqual([]);
});

test('abandons a stale partial at the stop', async () => {
  const run = start();
  const release = run.hold();
  await run.speak([quiet(0.2), word(1, 1), word(2)]);
  await run.stop();
  await release();
  expect(run.abandoned).toBe(1);
  expect(run.clips).toHaveLength(1);
  expect(run.finals[0].text).toBe('w1 w2');
});

test('waits for a piece that is under way, instead of starting again', async () => {
  const run = start();
  const release = run.hold();
  await run.speak([quiet(0.2), word(1), quiet(0.5)]);
  await run.stop();
  await release();
  expect([run.abandoned, run.clips.length, run.finals[0].text]).toEqual([0, 1, 'w1']);
});

test('a loud sound that is no voice never reaches the model', async () => {
  const run = start(sentence, 0.7);
  await run.speak([quiet(0.5), word(1), quiet(0.5)]);
  await run.stop();
  expect([run.clips, run.finals[0].text]).toEqual([[], '']);
});

test('reports pauses, but not the gaps between words', async () => {
  const run = start();
  await run.speak([quiet(0.2), word(1, 0.2), quiet(0.06), word(2, 0.2), quiet(0.2), word(3), quiet(0.3)]);
  await run.stop();
  expect(run.finals[0]).toMatchObject({ text: 'w1 w2 w3', pauses: [6] });
});

test.each([
  ['are heard as one word if that is likelier', -1, { text: 'toaster', pauses: [] }],
  ['stay apart if it is not', -20, { text: 'toe stir', pauses: [4] }],
])('two doubtful pieces around a short gap %s', async (_, score, expected) => {
  const readings = { 1: heard('toe', -5), 2: heard('stir', -5), '1,2': heard('toaster', score) };
  const run = start((clip) => readings[wordsIn(clip)]);
  await run.speak([quiet(0.2), word(1, 0.3), quiet(0.2), word(2, 0.3), quiet(0.3)]);
  await run.stop();
  expect(run.finals[0]).toMatchObject(expected);
});

test('a doubtful word is not dropped for being left out when its neighbour is heard with it', async () => {
  const readings = { 1: heard('gherkins', -8), 2: heard('peppers', -1), '1,2': heard('Peppers', -3) };
  const run = start((clip) => readings[wordsIn(clip)]);
  await run.speak([quiet(0.2), word(1, 0.5), quiet(0.2), word(2, 0.5), quiet(0.3)]);
  await run.stop();
  expect(run.finals[0].text).toBe('gherkins peppers');
});

test('the model is told to lean harder in a loud room than in a quiet one', async () => {
  const leans = [];
  for (const hiss of [0.001, 0.08]) {
    const run = start();
    await run.speak([quiet(0.5), word(1), quiet(0.4)], hiss);
    leans.push(leanAt(run.clarity));
  }
  expect(leans).toEqual([1, 2]);
});

test('only a piece that was surely heard leads into the next', async () => {
  const run = start((clip) => ({ ...sentence(clip), score: wordsIn(clip)[0] === 2 ? -9 : 0 }));
  await run.speak([quiet(0.2), ...[1, 2, 3].flatMap((index) => [word(index), quiet(0.4)])]);
  expect(run.leadIns).toEqual([undefined, 'W1,', undefined]);
});

test('keeps the last partial when the model fails', async () => {
  const run = start((clip) => {
    if (wordsIn(clip).includes(2)) throw new Error('out of memory');
    return sentence(clip);
  });
  await run.speak([quiet(0.2), word(1), quiet(0.4), word(2), quiet(0.4)]);
  await run.stop();
  expect(run.finals).toMatchObject([{ text: 'w1', failed: true }]);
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
