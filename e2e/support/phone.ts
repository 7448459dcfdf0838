import { expect, type Page } from '@playwright/test';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, serviceWorkers: 'block' as const };

/** Names that no aisle claims, so that they stay in the order given. */
export const madeUpNames = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `zq${String.fromCharCode(97 + (index % 26), 97 + Math.floor(index / 26))}`,
  );

/** One person's browser, driven by the names that they see. */
export class Phone {
  constructor(readonly page: Page) {}

  button = (name: string) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true });
  line = (name: string) => this.page.getByRole('checkbox', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  pendingMark = () => this.page.getByRole('img', { name: 'Changes pending' });

  async open(url: string) {
    await this.page.goto(url);
    await this.tab('All').waitFor();
  }

  async restart() {
    await this.page.reload();
    await this.button('Settings').or(this.button('Got it')).waitFor();
  }

  async type(text: string) {
    await this.button('Type items').click();
    await this.field('Items').fill(text);
    await this.field('Items').press('Enter');
    await this.field('Items').waitFor({ state: 'hidden' });
  }

  /** The lines from top to bottom, as they are drawn. */
  lines() {
    return this.page
      .getByRole('checkbox')
      .evaluateAll((boxes) =>
        boxes
          .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
          .map((box) => box.getAttribute('aria-label')),
      );
  }

  struck = () =>
    this.page.getByRole('checkbox', { checked: true }).evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));

  expectLines = (names: string[]) => expect.poll(() => this.lines()).toEqual(names);
  expectTabs = (names: string[]) => expect(this.page.getByRole('tab')).toHaveText(names);

  async rename(from: string, to: string) {
    await this.button(`Edit ${from}`).click();
    await this.field('Item name').fill(to);
    await this.field('Item name').press('Enter');
  }

  async choose(group: string, name: string) {
    await this.page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true }).click();
  }

  async storeMenu(store: string, choice: string) {
    await this.tab(store).click({ delay: 700 });
    await this.button(choice).click();
  }

  async pointAt(target: ReturnType<Phone['button']>) {
    const box = (await target.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.mouse.move(point.x, point.y);
    return point;
  }

  /** Shares a tab, and returns the invite. */
  async share(tab: string, name?: string) {
    await this.tab(tab).click();
    await this.button('Share').click();
    const link = await this.field('Invite link').inputValue();
    if (name) await this.field('Your name (optional)').fill(name);
    await this.button('Close').click();
    return link;
  }

  async join(link: string, { name = '', bringOwn = false } = {}) {
    await this.page.goto(link);
    if (name) await this.field('Your name (optional)').fill(name);
    if (bringOwn) await this.line('Bring my own lists into this notebook').click();
    await this.button('Accept').click();
    await this.tab('All').waitFor();
  }

  async endShare(tab: string, action: 'Stop sharing' | 'Leave') {
    await this.tab(tab).click();
    await this.button('Share').click();
    await this.button(action).click();
    await this.button('Cancel').waitFor();
    await this.button(action).click();
    await this.tab('All').waitFor();
  }

  /** Cuts off only the API, so that the page can still be reopened. */
  blockApi = () => this.page.context().route('**/shares**', (route) => route.abort());
  unblockApi = () => this.page.context().unrouteAll();

  /** Every API request and reply from now on, as text. */
  recordTraffic() {
    const traffic = { sent: [] as string[], received: [] as string[] };
    const isApi = (url: string) => new URL(url).pathname.startsWith('/shares');
    this.page.on(
      'request',
      (request) => isApi(request.url()) && traffic.sent.push(`${request.url()} ${request.postData()}`),
    );
    this.page.on(
      'response',
      async (reply) => isApi(reply.url()) && traffic.received.push(await reply.text().catch(() => '')),
    );
    return traffic;
  }
}
