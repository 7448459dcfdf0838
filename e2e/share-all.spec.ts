import { expect, test } from './support/test';

test('owner, partner and neighbour: nothing private or outside a share travels', async ({ phone: owner, newPhone }) => {
  const [partner, neighbour] = [await newPhone(), await newPhone()];
  const [partnerTraffic, neighbourTraffic] = [partner.recordTraffic(), neighbour.recordTraffic()];
  const ownerTraffic = owner.recordTraffic();
  await owner.type('bread, rice from Costco, lemons from grocer, aspirin from the pharmacy');
  await partner.type('diary, necklace from Costco, tulips from the florist');
  await neighbour.type('whisky');

  await neighbour.join(await owner.share('grocer', 'Sam'), { name: 'Kit' });
  expect(ownerTraffic.sent.join()).not.toMatch(/bread|rice|Costco|aspirin|pharmacy/);
  await partner.join(await owner.share('All'));
  await partner.expectTabs(['All', 'Costco · only me', 'florist', 'Costco', 'grocer', 'pharmacy']);
  await neighbour.expectTabs(['All', 'grocer']);

  // What is added on a private page stays private, a new store too.
  await partner.tab('Costco · only me').click();
  await partner.type('earrings from Costco, roses, cufflinks from the jeweller');
  await expect(partner.text('Only you see this page')).toBeVisible();
  await partner.tab('All').click();
  await partner.button('Type items').click();
  await partner.field('Items').fill('butter, flour from Costco, nails from Home Depot, limes from grocer');
  await expect(partner.text('Which one did you mean?')).toBeVisible();
  await partner.button('Costco · with Sam').click();
  await partner.button('Add').click();
  await neighbour.type('pears');
  await neighbour.tab('All').click();
  await neighbour.type('cigars');
  await owner.expectLines(['bread', 'butter', 'rice', 'flour', 'lemons', 'limes', 'pears', 'aspirin', 'nails']);

  // A move out of the neighbour's store tells them only that the row has left.
  await owner.button('Edit lemons').click();
  await owner.field('Item name').fill('kumquats');
  await owner.choose('Store', 'pharmacy');
  await owner.button('Save').click();
  await neighbour.tab('grocer').click();
  await neighbour.expectLines(['limes', 'pears']);

  await owner.button('Share').click();
  await expect(owner.text('grocer is also shared by itself, and stays visible to Kit.')).toBeVisible();

  expect(partnerTraffic.sent.join()).toContain('nails');
  expect(partnerTraffic.sent.join()).not.toMatch(/diary|necklace|earrings|roses|cufflinks|jeweller|tulips|florist/);
  expect(neighbourTraffic.sent.join()).not.toMatch(/whisky|cigars/);
  expect(neighbourTraffic.received.join()).toContain('limes');
  expect(neighbourTraffic.received.join()).not.toMatch(
    /bread|butter|"rice|flour|Costco|aspirin|pharmacy|nails|Depot|kumquats/,
  );
});

test('bringing one’s own lists in merges same-name stores, and leaves one plain notebook', async ({
  phone: owner,
  newPhone,
}) => {
  const partner = await newPhone();
  await owner.type('rice from Costco');
  await partner.type('milk, apples from Costco');
  await partner.join(await owner.share('All', 'Sam'), { bringOwn: true });
  for (const phone of [owner, partner]) {
    await phone.expectTabs(['All', 'Costco']);
    await phone.expectLines(['milk', 'apples', 'rice']);
  }
  await expect(partner.page.getByRole('heading')).toHaveText(['Costco']);
});

test('stores made offline, renames, walking orders and deletes reach everyone', async ({ phone: owner, newPhone }) => {
  const partner = await newPhone();
  await owner.type('apples from grocer, bread from grocer');
  await partner.join(await owner.share('All'));

  for (const [phone, item] of [
    [owner, 'aspirin'],
    [partner, 'shampoo'],
  ] as const) {
    await phone.page.context().setOffline(true);
    await phone.type(`${item} from the pharmacy`);
  }
  for (const phone of [owner, partner]) await phone.page.context().setOffline(false);
  for (const phone of [owner, partner]) {
    await phone.expectLines(['apples', 'bread', 'shampoo', 'aspirin']);
    await phone.expectTabs(['All', 'grocer', 'pharmacy']);
  }

  await partner.storeMenu('grocer', 'Walking order');
  await partner.button('Move Produce down').click();
  await partner.button('Back').click();
  await partner.storeMenu('pharmacy', 'Delete store');
  await partner.button('Delete store').click();
  await owner.expectTabs(['All', 'grocer']);
  await owner.expectLines(['shampoo', 'aspirin', 'bread', 'apples']);
});

test('tab order reaches a joiner, and a member’s move of a tab reaches the owner', async ({
  phone: owner,
  newPhone,
}) => {
  await owner.type('rice from Costco, lemons from grocer, soap from Target');
  await owner.storeMenu('Target', 'Move tab left');
  await owner.expectTabs(['All', 'Costco', 'Target', 'grocer']);
  const partner = await newPhone();
  await partner.join(await owner.share('All'));
  await partner.expectTabs(['All', 'Costco', 'Target', 'grocer']);

  await partner.storeMenu('Costco', 'Move tab right');
  await owner.expectTabs(['All', 'Target', 'Costco', 'grocer']);
  await owner.expectLines(['soap', 'rice', 'lemons']);
});

test('the owner is told who joins and leaves', async ({ phone: owner, newPhone }) => {
  const partner = await newPhone();
  const link = await owner.share('All', 'Sam');
  await Promise.all([owner.text('Kit joined your notebook').waitFor(), partner.join(link, { name: 'Kit' })]);
  await expect(partner.page.getByRole('status')).toHaveCount(0);
  await Promise.all([owner.text('Kit left your notebook').waitFor(), partner.endShare('All', 'Leave')]);
});

test('new items can be sent back to one’s own notebook, and leaving keeps the last add', async ({
  phone: owner,
  newPhone,
}) => {
  const partner = await newPhone();
  await partner.join(await owner.share('All', 'Sam'));
  await partner.type('milk');
  await partner.button('Share').click();
  await partner.line('New items and stores go into this notebook').click();
  await partner.button('Close').click();
  await partner.type('necklace');
  await expect(partner.text('Added to All · only me')).toBeVisible();
  await expect(partner.page.getByRole('heading')).toHaveText(['Only me', 'Sam’s notebook']);

  await partner.endShare('All', 'Leave');
  await partner.expectLines(['necklace']);
  await partner.expectTabs(['All']);
  await owner.expectLines(['milk']);
});

test('a private and a joined store of one name can be merged', async ({ phone: owner, newPhone }) => {
  const partner = await newPhone();
  await owner.type('rice from Costco');
  await partner.type('apples from Costco');
  await partner.join(await owner.share('All', 'Sam'));
  await partner.storeMenu('Costco · only me', 'Merge the two Costco tabs');
  await expect(partner.text('They will be shared with Sam.')).toBeVisible();
  await partner.button('Merge').click();
  for (const phone of [owner, partner]) {
    await phone.expectTabs(['All', 'Costco']);
    await phone.expectLines(['apples', 'rice']);
  }
});

test('stopping the notebook’s share also stops a store’s link that nobody used', async ({ phone, newPhone }) => {
  await phone.type('limes from grocer');
  await phone.share('All');
  const storeLink = await phone.share('grocer');
  await phone.endShare('All', 'Stop sharing');
  const stranger = await newPhone({ isBlank: true });
  await stranger.page.goto(storeLink);
  await expect(stranger.text('This invite no longer works.')).toBeVisible();
});

test('a removed member keeps a copy, the old link stops working, and the others stay', async ({
  phone: owner,
  newPhone,
}) => {
  const [partner, lodger] = [await newPhone(), await newPhone()];
  await owner.type('milk');
  const link = await owner.share('All', 'Sam');
  await partner.join(link);
  await lodger.join(link, { name: 'Kit' });
  await owner.button('Share').click();
  await owner.button('Remove Kit').click();
  await owner.button('Remove').click();
  await expect(lodger.text('You were removed')).toBeVisible();
  await expect(owner.field('Invite link')).not.toHaveValue(link);
  await owner.button('Close').click();

  await owner.type('eggs');
  await partner.expectLines(['milk', 'eggs']);
  await lodger.page.goto(link);
  await expect(lodger.text('This invite no longer works.')).toBeVisible();
});

test('someone who brought their lists in keeps a private copy when they leave', async ({ phone: owner, newPhone }) => {
  const partner = await newPhone();
  await partner.type('apples from Costco');
  await partner.join(await owner.share('All'), { bringOwn: true });
  await owner.expectLines(['apples']);
  await partner.endShare('All', 'Leave');
  await partner.expectTabs(['All', 'Costco']);
  await partner.line('apples').click();
  await partner.expectLines([]);
  await owner.expectLines(['apples']);
});
