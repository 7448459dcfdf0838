import { expect, type Locator } from '@playwright/test';
import type { Phone } from './phone';

export interface Point {
  x: number;
  y: number;
}

/** Longer than any shield lasts. */
const SETTLED = 700;

/** Runs in the page: notes the questions that the database's worker has yet to answer. */
function watchQueries() {
  window.pendingQueries = new Set();
  window.Worker = new Proxy(Worker, {
    construct(Real, [url, options]) {
      const worker = new Real(url, options);
      if (String(url).includes('/speech/')) return worker;
      const post = worker.postMessage.bind(worker);
      worker.postMessage = (message) => (
        message.id !== undefined && window.pendingQueries.add(message.id),
        post(message)
      );
      worker.addEventListener('message', ({ data }) => window.pendingQueries.delete(data.id));
      return worker;
    },
  });
}

/**
 * Taps places on the glass, whatever is there by then, as Playwright's own clicks would not. The page's clock moves
 * only when told, so the gaps between taps are exact however busy the machine is.
 */
export class Finger {
  private constructor(private readonly phone: Phone) {}

  /** Reopens the app on a clock that runs until `stopClock`. */
  static async on(phone: Phone) {
    await phone.page.addInitScript(watchQueries);
    await phone.page.clock.install();
    await phone.restart();
    return new Finger(phone);
  }

  async stopClock() {
    const { page } = this.phone;
    const now = await page.evaluate(() => Date.now());
    // Fixed first, since the moment to pause at must not have passed.
    await page.clock.setFixedTime(now);
    await page.clock.pauseAt(now);
    await page.clock.setSystemTime(now);
  }

  startClock = () => this.phone.page.clock.resume();
  settle = () => this.wait(SETTLED);

  /** Saving and drawing take real time, so they are let finish before the page's clock moves on. */
  async wait(ms: number) {
    const { page } = this.phone;
    await page.waitForFunction(() => window.pendingQueries.size === 0);
    await page.clock.runFor(ms);
  }

  /** Lets time pass in small steps, for work that needs both the page's timers and real time. */
  async waitUntil(isDone: () => Promise<boolean>) {
    await expect.poll(async () => (await isDone()) || this.wait(10), { intervals: [20], timeout: 30_000 }).toBe(true);
  }

  async aim(target: Locator): Promise<Point> {
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  async tap(target: Locator | Point) {
    const point = 'x' in target ? target : await this.aim(target);
    await this.phone.page.touchscreen.tap(point.x, point.y);
    return point;
  }

  /** Looks first, as an unhurried person does. */
  async press(target: Locator) {
    await this.waitUntil(() => target.isVisible());
    await this.settle();
    return this.tap(target);
  }

  /** Holds the bag until the words have been heard, and returns with the clock stopped just as their chips show. */
  async speak(words: RegExp) {
    const { page } = this.phone;
    await this.startClock();
    await this.phone.button('Hold to speak').hover();
    await page.mouse.down();
    await this.phone.text(words).first().waitFor({ timeout: 60_000 });
    await this.stopClock();
    await page.mouse.up();
    await this.waitUntil(() => page.getByRole('button', { name: /^Add \d+ item/ }).isVisible());
  }
}
