import { sharedGrocer } from '../testing/household';
import { settle } from '../testing/virtual-time';

/** Stops a share of 2,000 items on a server whose writes fail once the erasing has begun. */
async function interruptedErase() {
  const { home, ann, share } = await sharedGrocer(...Array.from({ length: 2000 }, (_, n) => `item ${n}`));
  const { repository } = home.server;
  const write = repository.write.bind(repository);
  const failing = jest.spyOn(repository, 'write').mockImplementation(async (notebookId, work) => {
    if ((await repository.sharesWithoutMembers()).length > 0) throw new Error('disk full');
    return write(notebookId, work);
  });
  await ann.replica.stopSharing(share.id);
  await settle();
  expect(repository.dump()).toContain('item 1999');
  expect(repository.dump()).not.toMatch(/"(Ann|Bob|grocer)"/);
  expect(home.server.backgroundErrors).toEqual([new Error('disk full')]);
  failing.mockRestore();
  return home;
}

test('erasing carries on after a restart', async () => {
  const { server } = await interruptedErase();
  await server.restart();
  await settle();
  expect(server.repository.dump()).toBe('[]');
});

test('erasing is tried again after a failure', async () => {
  const { server, time } = await interruptedErase();
  await time.advance(60_000);
  expect(server.repository.dump()).toBe('[]');
});
