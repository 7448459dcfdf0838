import type { Phone } from './support/phone';
import { expect, test } from './support/test';

async function startTyping(phone: Phone, line: string, text: string) {
  await phone.button(`Edit ${line}`).click();
  await phone.field('Item name').fill(text);
}

test('changing tab saves the open editor, says so, and leaves editing working', async ({ phone }) => {
  await phone.type('milk, lemons from grocer');
  await startTyping(phone, 'milk', 'oat milk');
  await phone.tab('grocer').click();
  await expect(phone.text('Saved “oat milk”')).toBeVisible();
  await startTyping(phone, 'lemons', 'limes');
  await phone.tab('All').click();
  await phone.expectLines(['oat milk', 'limes']);
  await expect(phone.field('Item name')).toBeHidden();
});

test('changing tab drops an edit that cannot be saved, and says why', async ({ phone }) => {
  await phone.type('milk, lemons from grocer');
  await startTyping(phone, 'milk', '');
  await phone.tab('grocer').click();
  await expect(phone.page.getByRole('alert')).toContainText('Your change to milk wasn’t saved. Enter a name.');
  await phone.rename('lemons', 'limes');
  await phone.tab('All').click();
  await phone.expectLines(['milk', 'limes']);
});

test('starting a trip saves the open editor', async ({ phone }) => {
  await phone.type('milk');
  await startTyping(phone, 'milk', 'oat milk');
  await phone.button('Start shopping').click();
  await phone.button('End').click();
  await phone.expectLines(['oat milk']);
});

test('a partner’s tick or delete is announced to whoever is typing, who can keep the words', async ({
  phone,
  newPhone,
}) => {
  await phone.type('bread, milk');
  const partner = await newPhone();
  await partner.join(await phone.share('All', 'Sam'));
  await startTyping(partner, 'milk', 'oat milk');
  await phone.line('milk').click();
  await expect(partner.text('Sam ticked milk while you were editing it.')).toBeVisible();
  await partner.button('Add as new').click();
  await phone.expectLines(['bread', 'oat milk']);

  await startTyping(partner, 'bread', 'rye bread');
  await phone.button('Edit bread').click();
  await phone.button('Delete item').click();
  await partner.button('Add as new').click();
  await phone.expectLines(['rye bread', 'oat milk']);
});

test('what is being typed is saved when a partner moves the line to another page', async ({ phone, newPhone }) => {
  await phone.type('milk from grocer');
  const partner = await newPhone();
  await partner.join(await phone.share('All'));
  await partner.tab('grocer').click();
  await startTyping(partner, 'milk', 'oat milk');
  await phone.button('Edit milk').click();
  await phone.choose('Store', 'All');
  await phone.button('Save').click();
  await phone.expectLines(['oat milk']);
});

const MEETINGS = {
  async 'their store is deleted'(phone: Phone) {
    await phone.storeMenu('grocer', 'Delete store');
    await phone.text('Its items move to All.').waitFor();
    await phone.button('Delete store').click();
  },
  async 'one is moved'(phone: Phone) {
    await phone.button('Edit lemons').last().click();
    await phone.choose('Store', 'All');
    await phone.button('Save').click();
  },
  async 'one is renamed'(phone: Phone) {
    await phone.button('Edit lemons').last().click();
    await phone.field('Item name').fill('limes');
    await phone.choose('Store', 'All');
    await phone.button('Save').click();
    await phone.rename('limes', 'lemons');
  },
};

for (const [how, meet] of Object.entries(MEETINGS)) {
  test(`two lines keep both amounts when ${how}`, async ({ phone }) => {
    await phone.type('3 lemons');
    await phone.type('2 lemons from grocer');
    await phone.expectLines(['lemons, 3', 'lemons, 2']);
    await meet(phone);
    await phone.expectLines(['lemons, 3 + 2']);
    await expect(phone.page.getByRole('alert')).toBeHidden();
  });
}
