import { freshAppForEachTest } from './testing/fresh-app';

const owner = freshAppForEachTest();

test('stopping All names a store’s unused link, and stops it too unless the owner keeps it', async () => {
  const { sharing, outline, dialogs } = owner.state;
  await owner.type('limes from grocer');
  const all = await owner.replica.share(null, null);
  await owner.replica.share(outline.stores[0].id, null);
  sharing.askToStop(all);
  expect(dialogs.current.checkbox).toEqual({ label: 'Stop the unused link to grocer too', isChecked: true });
  await owner.confirm();
  expect(outline.shares).toEqual([]);
});

test('All’s footer names everyone who sees part of the page', async () => {
  await owner.type('limes from grocer');
  await owner.shareWith(await owner.newPhone(), null, { memberName: 'Partner' });
  await owner.shareWith(await owner.newPhone(), 'grocer', { memberName: 'Neighbour' });
  expect(owner.state.sharing.audience.sort()).toEqual([
    'My notebook: shared with Partner',
    'grocer: shared with Neighbour',
  ]);
});

test('the notebooks of two unnamed owners read differently', async () => {
  const [other, member] = [await owner.newPhone(), await owner.newPhone()];
  for (const phone of [owner, other]) await phone.shareWith(member, null);
  expect(member.state.outline.shares.map(({ notebookId }) => member.state.labels.notebook(notebookId)).sort()).toEqual([
    'Member 1’s notebook',
    'Member 1’s notebook (2)',
  ]);
});

test.each([
  [true, ['All: milk', 'All: rice']],
  [false, ['All: milk']],
])('Leave keeps a private copy by default only for someone who brought lists in (%s)', async (bringOwn, lines) => {
  await owner.type('rice');
  const member = await owner.newPhone();
  await member.type('milk');
  await owner.shareWith(member, null, { bringOwn });
  member.state.sharing.askToLeave(member.state.outline.shares[0]);
  await member.confirm();
  expect(member.lines()).toEqual(lines);
});

test('removing a member says what they still see through another share', async () => {
  await owner.type('limes from grocer');
  const member = await owner.newPhone();
  await owner.shareWith(member, 'grocer');
  const { id } = await owner.shareWith(member, null);
  const share = owner.state.outline.shares.find((one) => one.id === id);
  owner.state.sharing.askToRemove(share, share.members[1]);
  expect(owner.state.dialogs.current.message).toContain('They still see grocer through another share.');
});

test('a copy says which of its changes never arrived', async () => {
  await owner.type('rice');
  const member = await owner.newPhone();
  await owner.replica.stopSharing((await owner.shareWith(member, null)).id);
  await member.type('Add jam. I got the rice.');
  await owner.syncAll();
  expect(member.state.copies.describe(member.state.outline.copies[0].id).text).toContain(
    'These changes never reached the others: added jam, ticked rice.',
  );
});

test('adds that a full server refuses gather under one tab, out of the shared All', async () => {
  await owner.shareWith(await owner.newPhone(), null);
  owner.fillServer();
  for (const name of ['jam', 'tea', 'rice']) {
    await owner.type(name);
    await owner.syncAll();
  }
  const { pages } = owner.state;
  expect(pages.tabs.map(({ label }) => label)).toEqual(['All', 'Not sent']);
  expect(pages.rows).toEqual([]);
  pages.turn(1);
  expect(pages.rows.map(({ face }) => face.name).sort()).toEqual(['jam', 'rice', 'tea']);
});
