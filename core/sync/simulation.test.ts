import * as records from '../hub/records';
import * as merge from '../merge/merge';
import * as itemWrites from './item-writes';
import { World } from './testing/simulation/world';
import * as uploads from './uploads';

async function firstFailure(seeds) {
  for (let seed = 0; seed < seeds; seed += 1) {
    const [failure] = await new World(seed).run();
    if (failure) return `seed ${seed}: ${failure}`;
  }
  return null;
}

afterEach(() => jest.restoreAllMocks());

test('200 seeds break no promise', async () => expect(await firstFailure(200)).toBeNull(), 600_000);

test.each([
  ['its owner unticks it after stopping and sharing again', [5544, 5650, 9519]],
  ['a member moves it out of a share that has ended', [3467]],
  ['a share is erased while its marks wait for it after a restore', [9745]],
])(
  'an item is not lost when %s',
  async (_, seeds) => {
    for (const seed of seeds) expect(await new World(seed).run()).toEqual([]);
  },
  600_000,
);

test.each([
  ['rows are not sent again after a restore', /promise [12]/, uploads, 'uploadEverything', async () => {}],
  ['an item that stops being shared is not kept', /promise [12]/, itemWrites, 'copyItem', () => {}],
  ['ticks do not accumulate', /promise 3/, merge, 'mergeMarks', (row) => row],
  ['the server does not filter rows', /promise 4/, records, 'seenThrough', (_, item) => item.row],
])(
  'it fails when %s',
  async (_, promise, module, rule, without) => {
    jest.spyOn(module, rule).mockImplementation(without);
    expect(await firstFailure(200)).toMatch(promise);
  },
  600_000,
);
