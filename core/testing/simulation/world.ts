import type { Backup } from '../../hub/testing/memory-repository';
import { openStandIn, type StandIn } from '../../hub/testing/stand-in';
import type { Item } from '../../model/types';
import { Problem } from '../../model/problem';
import type { Update } from '../../replica';
import { VirtualTime } from '../virtual-time';
import { ACTIONS, OPENING } from './actions';
import { Dice } from './dice';
import { Oracle } from './oracle';
import { Phone } from './phone';
import { checkAtRest } from './verdict';

const STEPS = 120;

/** One run: four phones and a server, on virtual time. */
export class World {
  readonly time = new VirtualTime();
  readonly dice: Dice;
  readonly oracle = new Oracle(this);
  readonly weather = { trouble: 0 };
  readonly links: string[] = [];
  readonly phones: Phone[];
  server!: StandIn;
  restores = 0;
  /** The last one. */
  restored: Backup | null = null;

  private backup: Backup | null = null;
  private texts = 0;

  constructor(
    private readonly seed: number,
    private readonly print?: (line: string) => void,
  ) {
    this.dice = new Dice(seed);
    this.phones = ['Ann', 'Bob', 'Cat', 'Dan'].map((name) => new Phone(this, name));
  }

  /** Resolves to the promises that were broken. */
  async run(): Promise<string[]> {
    const { dice, time, phones } = this;
    this.server = await openStandIn({ clock: time, randomBytes: dice.bytes });
    for (const phone of phones) await phone.start();
    await this.open();

    this.weather.trouble = dice.pick([0, 3, 8, 15])!;
    const pace = dice.pick([60, 600, 2000])!;
    for (let step = 0; step < STEPS && this.oracle.failures.length === 0; step += 1) {
      const { name, run } = dice.pick(ACTIONS)!;
      this.act(dice.pick(phones)!, name, run);
      await time.advance(dice.below(pace));
    }

    await this.heal();
    if (this.oracle.failures.length === 0) checkAtRest(this);
    for (const phone of phones) phone.dispose();
    return this.oracle.failures;
  }

  unique(kind: 'item' | 'text'): string {
    return `${kind}${++this.texts}`;
  }

  serverShares() {
    return [...this.server.repository.backup().values()].flatMap(({ shares }) => [...shares.values()]);
  }

  /** In every other run, this takes a backup or restores the last one. */
  restartServer(): Promise<void> {
    const backup = this.seed % 2 === 1 && this.dice.chance(60) ? this.backup : null;
    this.log(backup ? 'the server is restored' : 'the server is backed up and restarted');
    this.restored = backup ?? this.restored;
    if (backup) this.restores += 1;
    else this.backup = this.server.repository.backup();
    return this.server.restart(backup ?? undefined);
  }

  log(line: string): void {
    this.print?.(`${this.time.now() % 1e6} ${line}`);
  }

  logTraffic(what: string, message: unknown): void {
    if (this.print) this.log(`    ${what} ${JSON.stringify(message)}`);
  }

  logUpdate(phone: Phone, { items, closed, outline, notices }: Update, before: Map<string, Item>): void {
    if (!this.print) return;
    const lines = [
      ...items.map((item) => `+ ${item.name} ${item.id} in ${item.notebookId}/${item.storeId}`),
      ...closed.map(({ id, tickedBy }) => `- ${before.get(id)?.name} ${id} ${JSON.stringify(tickedBy)}`),
      ...notices.map((notice) => JSON.stringify(notice)),
      ...(outline ? [`shares ${outline.shares.map((share) => `${share.id}:${share.storeId}`)}`] : []),
    ];
    for (const line of lines) this.log(`  ${phone.name} shows ${line}`);
  }

  /** Starts with overlapping shares of one notebook, where most of the hard cases are. */
  private async open(): Promise<void> {
    const [owner, ...others] = this.phones;
    const script = [
      ...this.phones.flatMap((phone) => (['changeStore', 'add'] as const).map((name) => [phone, name] as const)),
      ...(['changeStore', 'add', 'add', 'share', 'share', 'share'] as const).map((name) => [owner!, name] as const),
      ...[...others, ...others].map((phone) => [phone, 'join'] as const),
    ];
    for (const [phone, name] of script) {
      this.act(phone, name, OPENING[name]);
      await this.time.advance(100);
    }
    this.backup = this.server.repository.backup();
  }

  private act(phone: Phone, name: string, run: (typeof OPENING)['add']): void {
    if (!phone.replica) return;
    this.log(`${phone.name}: ${name}`);
    Promise.resolve(run(this, phone, phone.replica)).catch((error) => {
      if (error instanceof Problem) this.log(`${phone.name}'s ${name} is refused: ${error.code}`);
      else this.oracle.fail('crash', String(error.stack));
    });
  }

  /** Long enough for the latest repeat to arrive, and for everyone to hear what it did. */
  private async heal(): Promise<void> {
    this.log('the network heals');
    this.weather.trouble = 0;
    for (const phone of this.phones) Object.assign(phone, { isOffline: false, callsToLive: Infinity });
    await this.time.advance(12_000);
    for (const phone of this.phones) void phone.replica?.flush();
    await this.time.advance(28_000);
    for (const { replica, outline } of this.phones) {
      const lost = outline.shares.filter(({ role, condition }) => role === 'owner' && condition === 'unknown');
      for (const { id } of lost) replica?.shareAfresh(id).catch(() => {});
    }
    await this.time.advance(70_000);
    for (const { replica, outline } of this.phones) {
      const over = outline.shares.filter(
        ({ id, condition }) => condition === 'unknown' && this.oracle.stoppedShareIds.has(id),
      );
      for (const { id } of over) replica?.leave(id, { keepCopy: true }).catch(() => {});
    }
    await this.time.advance(10_000);
  }
}
