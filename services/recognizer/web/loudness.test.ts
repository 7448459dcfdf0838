import { framesIn } from './audio';
import { Loudness } from './loudness';
import { inRoom, quiet, word } from './testing/sound';

test.each([
  ['a silent room', 0, 0.01],
  ['a kitchen', 0.002, 0.03],
  ['a loud shop', 0.05, 0.4],
])('in %s, the meter is low until someone speaks and falls after', (_, hiss, volume) => {
  const loudness = new Loudness();
  const levels = inRoom([quiet(1), word(1, 0.4, volume), quiet(1)], hiss).map((frame) => {
    loudness.push(frame);
    return loudness.level;
  });
  expect(Math.max(...levels.slice(0, framesIn(0.95)), ...levels.slice(framesIn(1.5)))).toBeLessThan(0.1);
  expect(levels[framesIn(1.2)]).toBeGreaterThan(0.25);
  expect(levels[framesIn(1.2)]).toBeLessThanOrEqual(1);
});

test('the zeros with which a microphone starts do not make the room seem loud', () => {
  const loudness = new Loudness();
  const frames = inRoom([quiet(1)], 0.01);
  frames[0].fill(0, 0, 240);
  for (const frame of [...inRoom([quiet(0.1)], 0), ...frames]) {
    loudness.push(frame);
    expect(loudness.level).toBeLessThan(0.1);
  }
});
