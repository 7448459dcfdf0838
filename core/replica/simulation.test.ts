import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import * as access from '../hub/access';
import * as reducer from '../model/reducer';
import * as itemRows from '../local/item-rows';
import { World } from '../testing/simulation/world';
import * as uploads from '../sync/uploads';

async function firstFailure(seeds) {
  for (let seed = 0; seed < seeds; seed += 1) {
    const [failure] = (await new World(seed).run()).failures;
    if (failure) return `seed ${seed}: ${failure}`;
  }
  return null;
}

const { reduceItem } = reducer;
const ignoringTicks = (row, change, by) => (change.op === 'tick' ? row : reduceItem(row, change, by));

afterEach(() => jest.restoreAllMocks());

// In processes of their own, where they run several times faster than inside Jest.
test('200 seeds break no promise', async () => {
  const command = ['--import', 'tsx', `${__dirname}/../testing/simulation/cli.ts`, '100'];
  const runs = ['0', '100'].map((first) =>
    promisify(execFile)(process.execPath, [...command, first]).catch((error) => error),
  );
  for (const { stdout, stderr } of await Promise.all(runs))
    expect(stdout + stderr).toMatch(/^100 seeds, 0 with a broken promise/);
}, 600_000);

test.each([
  ['rows are not sent again after a restore', /promise [12]/, uploads, 'uploadEverything', async () => {}],
  ['an item that stops being shared is not kept', /promise [12]/, itemRows, 'copyItem', () => {}],
  ['a tick is not recorded', /promise 3/, reducer, 'reduceItem', ignoringTicks],
  ['the server does not filter rows', /promise 4/, access, 'visibleItemJson', (_, record) => record.data],
])(
  'it fails when %s',
  async (_, promise, module, rule, without) => {
    jest.spyOn(module, rule).mockImplementation(without);
    expect(await firstFailure(200)).toMatch(promise);
  },
  600_000,
);
