// npm run simulate -- 10000        runs that many seeds
// npm run simulate -- 500 2000     runs 500, starting at seed 2000
// npm run simulate -- 1 2317       replays one, and prints all that happens
import { World } from './world';

async function main(count: number, first: number): Promise<void> {
  if (!Number.isInteger(count) || count < 1 || !Number.isInteger(first)) {
    console.error('Usage: npm run simulate -- [how many seeds] [the first seed]');
    process.exit(2);
  }
  let broken = 0;
  const excused: number[] = [];
  for (let seed = first; seed < first + count; seed += 1) {
    const world = new World(seed, count === 1 ? console.log : undefined);
    const [failure] = await world.run();
    if (world.oracle.unrecoverableTicks > 0) excused.push(seed);
    if (!failure) continue;
    broken += 1;
    console.log(`seed ${seed}: ${failure.slice(0, 160)}`);
  }
  console.log(`${count} seeds, ${broken} with a broken promise`);
  if (excused.length > 0)
    console.log(`${excused.length} lost a tick that no phone could send again: ${excused.join(', ')}`);
  process.exitCode = broken > 0 ? 1 : 0;
}

void main(Number(process.argv[2] ?? 1000), Number(process.argv[3] ?? 0));
