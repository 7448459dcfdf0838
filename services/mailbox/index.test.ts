import { createMailbox } from '.';

const settle = () => new Promise((resolve) => setTimeout(resolve));

test('messages wait for a handler and arrive oldest first', async () => {
  const mailbox = createMailbox();
  const posted = Promise.all([mailbox.post('a'), mailbox.post('b')]);
  const handler = jest.fn(async () => {});
  mailbox.subscribe(handler);
  expect(handler).not.toHaveBeenCalled();
  await posted;
  expect(handler.mock.calls).toEqual([['a'], ['b']]);
});

test('a stuck handler holds its own post and no other', async () => {
  const mailbox = createMailbox();
  mailbox.subscribe((message) => (message === 'stuck' ? new Promise(() => {}) : Promise.resolve()));
  const done = [];
  for (const message of ['stuck', 'next']) mailbox.post(message).then(() => done.push(message));
  await settle();
  expect(done).toEqual(['next']);
});

test('a rejected message is offered again until it is taken, and only then counts as handled', async () => {
  const mailbox = createMailbox();
  const handler = jest.fn(async () => {}).mockRejectedValueOnce(new Error('disk full'));
  const onHandled = jest.fn();
  mailbox.subscribe(handler);
  await settle();
  await mailbox.post('a', onHandled);
  expect(onHandled).not.toHaveBeenCalled();
  await mailbox.retry();
  await mailbox.retry();
  expect(handler).toHaveBeenCalledTimes(2);
  expect(onHandled).toHaveBeenCalledTimes(1);
});
