import { freshAppForEachTest } from './testing/fresh-app';

const owner = freshAppForEachTest();

const offered = (app) => app.state.corrections.for(app.state.typing.batch)[0].corrections.map(({ label }) => label);
const tabs = ({ state }) => state.outline.stores.map((store) => state.labels.store(store));

test('what a member of All adds on a private page stays private, new stores too, unless it names a shared store', async () => {
  await owner.type('rice from Costco');
  const member = await owner.newPhone();
  await member.openStore('florist');
  await owner.shareWith(member, null);
  expect(member.state.sharing.audience).toEqual(['Only you see this page']);

  await member.type('roses, ring from the jeweller, flour from Costco');
  await owner.syncAll();
  expect(owner.lines()).toEqual(['Costco: flour', 'Costco: rice']);
  expect(tabs(owner)).toEqual(['Costco']);
});

describe('after a member renames the shared grocer to “pharmacy”', () => {
  async function rename() {
    const member = await owner.newPhone();
    await owner.shareWith(member, 'grocer');
    await member.replica.editStore(member.state.outline.stores[0].id, { name: 'pharmacy' });
    await owner.syncAll();
    return member;
  }

  test.each([
    ['has a private pharmacy', 'limes from grocer, floss from the pharmacy'],
    ['has none yet', 'limes from grocer'],
  ])('nothing for the pharmacy reaches them from an owner who %s', async (_has, listed) => {
    await owner.type(listed);
    const member = await rename();
    expect(owner.notices()).toContain('Member 2 renamed grocer to pharmacy');
    await owner.entryPoint.deliver({ kind: 'add', id: '1', text: 'aspirin from the pharmacy' });
    await owner.syncAll();
    expect(owner.saved()).toContain('aspirin');
    expect(member.saved()).toEqual(['limes']);
  });
});

describe('with a private and a joined Costco', () => {
  let member;
  beforeEach(async () => {
    await owner.type('rice from Costco');
    member = await owner.newPhone();
    await member.type('necklace from Costco');
    await owner.shareWith(member, null);
  });

  test('the tabs read differently', () => expect(tabs(member)).toEqual(['Costco · only me', 'Costco']));

  test('the app asks which is meant, and remembers the answer', async () => {
    const { typing } = member.state;
    typing.setText('flour from Costco');
    expect(typing.submit()).toBe(false);
    expect(offered(member)).toEqual(['Costco · only me', 'Costco · with Member 1']);
    typing.correct(member.correction(typing.batch, 'Costco · with Member 1'));
    expect(typing.submit()).toBe(true);
    await member.type('sugar from Costco');
    await owner.syncAll();
    expect(owner.saved()).toEqual(['flour', 'rice', 'sugar']);
  });

  test('where it cannot ask, it picks the private one and says so', async () => {
    await member.entryPoint.deliver({ kind: 'add', id: '1', text: 'flour from Costco' });
    expect(member.notices()).toContain('Added to Costco · only me');
  });

  test('the offer to merge them goes when the share ends', async () => {
    expect(member.notices()).toContain('You have two tabs named Costco.');
    await owner.replica.stopSharing(owner.state.outline.shares[0].id);
    await owner.syncAll();
    expect(member.notices()).not.toContain('You have two tabs named Costco.');
  });

  test('it offers to merge them, saying who will see the items', async () => {
    await member.takeOffer('Merge…');
    expect(member.state.dialogs.current.message).toContain('They will be shared with Member 1.');
    await member.confirm();
    await owner.syncAll();
    expect(tabs(member)).toEqual(['Costco']);
    expect(owner.lines()).toEqual(['Costco: necklace', 'Costco: rice']);
  });
});

test('a copied store is offered for merging after joining again', async () => {
  await owner.type('rice from Costco');
  const member = await owner.newPhone();
  await owner.replica.stopSharing((await owner.shareWith(member, 'Costco')).id);
  await owner.syncAll();
  member.state.copies.adopt(member.state.outline.copies[0].id);
  await owner.shareWith(member, 'Costco');
  await member.takeOffer('Merge…');
  await member.confirm();
  expect(member.lines()).toEqual(['Costco: rice']);
});
