import { expect, test } from './support/test';

test('what a partner ticked is one tap from being listed again, with its amount and store', async ({
  phone,
  newPhone,
}) => {
  const partner = await newPhone();
  await phone.type('2 l milk from Costco, mint');
  await partner.join(await phone.share('All'));
  for (const name of ['milk, 2 l', 'mint']) await partner.line(name).press('Space');
  await phone.expectLines([]);
  await phone.restart();

  await phone.button('Type items').click();
  await expect(phone.button('Add mint again')).toBeVisible();
  await phone.field('Items').pressSequentially('mil');
  await expect(phone.button('Add mint again')).toBeHidden();
  await phone.button('Add milk again').dblclick();
  await expect(phone.field('Items')).toHaveValue('');
  await phone.button('Add').click();
  await partner.tab('Costco').click();
  await partner.expectLines(['milk, 2 l']);
  await phone.expectLines(['milk, 2 l']);
});

test('typing can add more, take a line off and undo that, and keep both amounts', async ({ phone }) => {
  await phone.type('3 apples, eggs, 500 g flour');
  await phone.button('Type items').click();
  await phone.field('Items').fill('Two more apples and 200 g flour. We don’t need eggs.');
  await expect(phone.text('3 → 5')).toBeVisible();
  await expect(phone.text('500 g → 200 g')).toBeVisible();
  await expect(phone.page.getByRole('dialog').getByText('eggs', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await phone.button('Keep both').click();
  await phone.button('Add').click();
  await phone.expectLines(['apples, 5', 'flour, 500 g + 200 g']);
  await phone.button('Undo').click();
  await phone.expectLines(['apples, 5', 'eggs', 'flour, 500 g + 200 g']);
});

test('a pasted note gives its open items, and a skipped line is one tap away', async ({ phone }) => {
  await phone.button('Type items').click();
  await phone.field('Items').fill('# This week\n\n## Costco\n- [ ] 3 mangoes @ $1.25\n- [x] kefir\n\nTotal: $3.75');
  await phone.page
    .getByRole('group', { name: 'These lines were skipped' })
    .getByRole('button', { name: 'kefir' })
    .click();
  await phone.button('Add').click();
  await phone.expectTabs(['All', 'Costco']);
  await phone.expectLines(['kefir', 'mangoes, 3']);
});

test('an item typed on a shared store’s page lands there, and on the partner’s', async ({ phone, newPhone }) => {
  const partner = await newPhone();
  await phone.type('limes from grocer');
  await partner.join(await phone.share('grocer'));
  await phone.type('jam');
  for (const one of [phone, partner]) await one.expectLines(['limes', 'jam']);
});

test('a long link keeps its button on the screen, and only adds', async ({ phone, server }) => {
  await phone.type('eggs');
  const names = Array.from({ length: 40 }, (_, index) => `part ${String.fromCharCode(97 + (index % 26))}x${index}`);
  await phone.page.goto(`${server.url}/add?text=${encodeURIComponent([...names, 'remove the eggs'].join('\n'))}`);
  await expect(phone.button('Add 40 items')).toBeInViewport({ ratio: 1 });
  await phone.button('Add 40 items').click();
  await expect(phone.line('part ax0')).toBeVisible();
  await expect(phone.line('eggs')).toHaveAttribute('aria-checked', 'false');
});
