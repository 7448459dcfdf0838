import type { Phone } from './phone';

/** Visits every screen and state of the app, calling `look` on each. */
export async function tour(phone: Phone, partner: Phone, look: (name: string, shown: Phone) => Promise<void>) {
  const { page } = phone;
  await look('empty', phone);
  await phone.button('Hold to speak').click();
  await phone.button('Type instead').waitFor();
  await look('denied', phone);
  await phone.button('Type instead').click();
  await phone
    .field('Items')
    .fill('bread, milk the 2% one, eggs, 1 kg apples from grocer, 2 lemons from grocer, shampoo from the pharmacy');
  await look('typing', phone);
  await phone.field('Items').press('Enter');
  await phone.text('Added to').waitFor();
  await phone.text('Added to').waitFor({ state: 'hidden' });
  await look('notebook', phone);

  await phone.button('Edit bread').click();
  await look('editor', phone);
  await phone.button('Delete item').click();
  await phone.button('Undo').click();

  await phone.tab('grocer').click();
  await phone.button('Store options').click();
  await look('store-menu', phone);
  await phone.button('Walking order').click();
  await look('order', phone);
  await phone.button('Back').click();
  await phone.button('New store').click();
  await look('new-store', phone);
  await phone.button('Cancel').click();

  await phone.button('Start shopping').click();
  await look('market', phone);
  await phone.button('Got it').click();
  await phone.button('Put apples back').waitFor();
  await look('put-back', phone);
  await phone.button('End').click();
  await phone.button('Type items').click();
  await phone.button('Add apples again').waitFor();
  await look('suggestions', phone);
  await phone.field('Items').fill('3 lemons. We don’t need eggs. I got the rice.');
  await look('changes', phone);
  await phone.field('Items').fill('# Sunday\n- [x] kefir\n- 3 mangoes @ $1.25');
  await look('pasted', phone);
  await phone.field('Items').fill('');
  await phone.button('Close').click();
  await phone.button('Settings').click();
  await look('settings', phone);

  await page.goto(new URL('/add?text=six+bananas,+oat+milk,+batteries+from+Target', page.url()).href);
  await phone.button('Add 3 items').waitFor();
  await look('review', phone);
  await phone.button('Cancel').click();

  await partner.type('birthday card, tulips from grocer');
  const link = await phone.share('All', 'Sam');
  await partner.page.goto(link);
  await partner.button('Accept').waitFor();
  await look('join', partner);
  await partner.button('Accept').click();
  await partner.tab('All').waitFor();
  await look('two-notebooks', partner);
  await partner.page.mouse.move(200, 400);
  await partner.page.mouse.wheel(0, 5000);
  await partner.button('Share').click();
  await look('share-member', partner);
  await partner.button('Close').click();

  await phone.button('Share').click();
  await phone.text('Member 2').last().waitFor();
  await look('share', phone);
  await phone.button('Stop sharing').click();
  await look('stop-sharing', phone);
  await phone.button('Stop sharing').click();
  await partner.tab('Sam’s notebook').click();
  await look('copy', partner);
}
