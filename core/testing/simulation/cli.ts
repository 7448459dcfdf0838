// npm run simulate -- 10000        runs that many seeds
// npm run simulate -- 500 2000     runs 500, starting at seed 2000
// npm run simulate -- 1 2317       replays one, and prints all that happens
import { EXCEPTIONS, type Exception } from './verdict';
import { World } from './world';

async function main(count: number, first: number): Promise<void> {
  if (!Number.isInteger(count) || count < 1 || !Number.isInteger(first)) {
    console.error('Usage: npm run simulate -- [how many seeds] [the first seed]');
    process.exit(2);
  }
  let broken = 0;
  const seedsWith = new Map(Object.keys(EXCEPTIONS).map((exception) => [exception as Exception, [] as number[]]));
  for (let seed = first; seed < first + count; seed += 1) {
    const { failures, exceptions } = await new World(seed, count === 1 ? console.log : undefined).run();
    for (const exception of exceptions) seedsWith.get(exception)!.push(seed);
    if (!failures[0]) continue;
    broken += 1;
    console.log(`seed ${seed}: ${failures[0].slice(0, 160)}`);
  }
  console.log(`${count} seeds, ${broken} with a broken promise`);
  for (const [exception, seeds] of seedsWith) {
    console.log(`${seeds.length} in which ${EXCEPTIONS[exception]}${seeds.length > 0 ? `, such as ${seeds[0]}` : ''}`);
  }
  process.exitCode = broken > 0 ? 1 : 0;
}

void main(Number(process.argv[2] ?? 1000), Number(process.argv[3] ?? 0));
