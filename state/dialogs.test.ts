import { Problem } from '../core/replica';
import { DialogsState } from './dialogs';
import { explain } from './notices';

function ask(run) {
  const dialogs = new DialogsState();
  dialogs.confirm('Leave?', '', { label: 'Leave', run }, { label: 'Keep a copy', isChecked: true });
  return { dialogs, answer: () => dialogs.choose(dialogs.current.choices[0]) };
}

test('a dialog stays, and takes nothing more, until its work has ended', async () => {
  let finish;
  const run = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  const { dialogs, answer } = ask(run);
  dialogs.setChecked(false);
  const answered = answer();
  dialogs.cancel();
  await answer();
  expect(dialogs.running).toMatchObject({ label: 'Leave' });
  finish();
  await answered;
  expect(dialogs.current).toBeNull();
  expect(run.mock.calls).toEqual([[false]]);
});

test('work that fails leaves the dialog open, saying why', async () => {
  const { dialogs, answer } = ask(() => Promise.reject(new Problem('offline')));
  await answer();
  expect(dialogs.failure).toBe(explain(new Problem('offline')));
  dialogs.cancel();
  expect(dialogs.current).toBeNull();
});

test('work can ask a further question', async () => {
  const { dialogs, answer } = ask(async () => dialogs.confirm('Sure?', '', { label: 'Yes', run() {} }));
  await answer();
  expect([dialogs.current.title, dialogs.running]).toEqual(['Sure?', null]);
});
