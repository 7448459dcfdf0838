// A person looks, and up to 300 ms later their taps land, while the screen changes around that moment.
// TAP_SEEDS=50 runs more of them.
import fc from 'fast-check';
import { TIMING } from '../consts/timing';
import { UNDO_MS } from '../core/replica';
import { Finger, type Point } from './support/finger';
import { madeUpNames, type Phone } from './support/phone';
import { expect, test } from './support/test';

const SEEDS = Number(process.env.TAP_SEEDS ?? 2);
const LAG = 300;
const NAMES = madeUpNames(70);

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const chance = fc.record({
  /** How long before a change that comes by itself the person looks. */
  lead: between(1, LAG / 2),
  row: between(0, 5),
  // Down the column of checkboxes, where a stray tap does harm.
  taps: fc.array(fc.record({ gap: between(20, LAG / 3), x: between(56, 90), y: between(110, 730) }), {
    minLength: 3,
    maxLength: 3,
  }),
});

/** The line that someone looking now would expect a tap on each point to tick, if any. */
function look(phone: Phone, points: Point[]) {
  return phone.page.evaluate((points) => {
    return points.map(({ x, y }) => {
      const at = (selector: string) =>
        [...document.querySelectorAll(selector)].filter((node) => {
          const { left, right, top, bottom } = node.getBoundingClientRect();
          return x >= left && x <= right && y >= top - 1 && y <= bottom + 1;
        });
      if (at('[aria-label="Got it"]').length > 0) return [document.querySelector('[aria-live] [dir]')!.textContent];
      // The page shows dimly beside a sheet or a dialog, and not at all under anything else.
      const isBesideCard = document.querySelector('[role=dialog]') && at('[role=dialog]').length === 0;
      const isInView = at('[role=tabpanel]').some((page) => isBesideCard || !page.closest('[inert]'));
      return isInView ? at('[role=checkbox]').map((box) => box.getAttribute('aria-label')) : [];
    });
  }, points);
}

/** The page scrolls as editors open, and a finger can reach only what shows. */
const linesInView = (phone: Phone) =>
  phone.page
    .getByRole('checkbox')
    .evaluateAll((boxes) => boxes.filter((box) => box.getBoundingClientRect().y > 130).map((box) => box.ariaLabel))
    .then((lines) => lines.filter((line) => NAMES.includes(line)));

interface Stage {
  phone: Phone;
  partner: Phone;
  finger: Finger;
  /** A line that is in view. */
  name: string;
}

/** Each sets a change up, and returns the button that will cause it, or in how long it will come by itself. */
const CHANGES: Record<string, (stage: Stage) => Promise<string | number>> = {
  async 'the typing sheet adds'({ phone, finger }) {
    await finger.press(phone.button('Type items'));
    await phone.field('Items').fill('apples, bread');
    return 'Add';
  },
  async 'the typing sheet closes'({ phone, finger }) {
    await finger.press(phone.button('Type items'));
    return 'Close';
  },
  async 'the share sheet closes'({ phone }) {
    await phone.button('Share').dispatchEvent('click');
    return 'Close';
  },
  async 'a dialog closes'({ phone, finger }) {
    await finger.press(phone.button('New store'));
    return 'Cancel';
  },
  async 'the settings close'({ phone, finger }) {
    await finger.press(phone.button('Settings'));
    return 'Back';
  },
  async 'the strip commits'({ finger }) {
    await finger.speak(/percent.*pharmacy/i);
    return TIMING.review;
  },
  async 'a trip moves on'({ phone, finger }) {
    await finger.press(phone.button('Start shopping'));
    return 'Got it';
  },
  async 'a trip ends'({ phone, finger }) {
    await finger.press(phone.button('Start shopping'));
    return 'End';
  },
  'an editor opens': async ({ name }) => `Edit ${name}`,
  async 'a line is deleted'({ phone, finger, name }) {
    await finger.press(phone.button(`Edit ${name}`));
    return 'Delete item';
  },
  async 'a delete is undone'(stage) {
    await CHANGES['an Undo runs out'](stage);
    return 'Undo';
  },
  async 'an Undo runs out'({ phone, finger, name }) {
    await finger.press(phone.button(`Edit ${name}`));
    await finger.press(phone.button('Delete item'));
    await phone.button('Undo').waitFor({ state: 'attached' });
    return UNDO_MS;
  },
  async 'a ticked line collapses'({ phone, finger, name }) {
    await finger.press(phone.line(name));
    await phone.page.waitForTimeout(200);
    return TIMING.run;
  },
  async 'a partner’s tick collapses'({ phone, partner, finger, name }) {
    await partner.line(name).click();
    await finger.waitUntil(() => phone.line(name).isChecked());
    return TIMING.strike;
  },
};

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`random taps never tick a line that was not there to be seen, seed ${seed}`, async ({ newPhone }) => {
    test.setTimeout(300_000);
    const phone = await newPhone({ hears: 'milk-the-2-percent-one-eggs-and-shampoo-from-the-pharmacy.wav' });
    const partner = await newPhone();
    await partner.join(await phone.share('All'));
    await phone.type(NAMES.join(', '));
    await partner.line(NAMES[0]).waitFor();
    const finger = await Finger.on(phone);
    await finger.stopClock();
    const chances = fc.sample(chance, { seed, numRuns: Object.keys(CHANGES).length });
    let meant = 0;

    for (const [change, setUp] of Object.entries(CHANGES)) {
      const { lead, row, taps } = chances.pop()!;
      const name = (await linesInView(phone))[row];
      const cause = await setUp({ phone, partner, finger, name });
      if (typeof cause === 'number') await finger.wait(cause - lead);
      else {
        await finger.settle();
        const box = (await phone.button(cause).boundingBox())!;
        const x = Math.min(Math.max(taps[0].x, box.x + 10), box.x + box.width - 10);
        taps[0] = { gap: taps[0].gap, x, y: box.y + box.height / 2 };
        taps.unshift({ ...taps[0], gap: 0 });
      }

      const earlier = await phone.struck();
      const seen = (await look(phone, taps)).flat();
      for (const tap of taps) {
        await finger.wait(tap.gap);
        await finger.tap(tap);
      }
      await phone.page.keyboard.press('Escape');
      await phone.page.keyboard.press('Escape');
      if (await phone.button('End').isVisible()) await phone.button('End').press('Enter');
      await phone.tab('All').waitFor();
      const ticked = (await phone.struck()).filter((line) => !earlier.includes(line));
      expect.soft(seen, change).toEqual(expect.arrayContaining(ticked));
      meant += ticked.length;
      await finger.waitUntil(async () => (await finger.wait(UNDO_MS), (await phone.struck()).length === 0));
    }
    expect(meant).toBeGreaterThan(0);
  });
}
