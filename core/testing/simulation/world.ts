import type { Backup } from '../../hub/testing/memory-repository';
import { openStandIn, STAND_IN_ORIGIN, type StandIn } from '../../hub/testing/stand-in';
import { Problem } from '../../model/problem';
import type { Share } from '../../model/types';
import type { Update } from '../../replica';
import { VirtualTime } from '../virtual-time';
import { ACTIONS, leave, openLink, OPENING, type Action } from './actions';
import { Dice } from './dice';
import { keyOf } from './history';
import { ItemsCheck } from './items-check';
import { LATEST_REPEAT_MS, type Weather } from './network';
import { Phone, type Gone } from './phone';
import { SharesCheck } from './shares-check';
import { Verdict } from './verdict';

const STEPS = 120;

/** Longer than a few requests on a healed network. */
const REPLY_MS = 1000;

/** Longer than a poll, and than the pause after a failed one. */
const CATCH_UP_MS = 6000;

/** One run: four phones and a server, on virtual time. */
export class World {
  readonly time = new VirtualTime();
  readonly dice: Dice;
  readonly verdict = new Verdict((line) => this.log(line));
  readonly items = new ItemsCheck(this);
  readonly shares = new SharesCheck(this);
  readonly weather: Weather = { trouble: 0, dropsTokens: false };
  /** Every link that any phone has shown, from the oldest. */
  readonly links = new Set<string>();
  readonly phones: Phone[];
  server!: StandIn;
  /** How often the server has started on other data than it had. */
  losses = 0;
  wasClockChanged = false;

  /** Each is in half of the runs, so that it cannot hide a fault in the others. */
  readonly mishaps: { restores: boolean; wrongFolder: boolean; wrongClocks: boolean };

  private backup: Backup = new Map();
  /** Set while the server runs on an empty data folder. */
  private rightFolder: Backup | null = null;
  private texts = 0;

  constructor(
    seed: number,
    private readonly print?: (line: string) => void,
  ) {
    this.dice = new Dice(seed);
    this.mishaps = { restores: (seed & 1) > 0, wrongFolder: (seed & 2) > 0, wrongClocks: (seed & 4) > 0 };
    this.phones = ['Ann', 'Bob', 'Cat', 'Dan'].map((name) => new Phone(this, name));
  }

  async run(): Promise<Verdict> {
    const { dice, time, phones, verdict } = this;
    this.server = await openStandIn({ clock: time, randomBytes: dice.bytes });
    for (const phone of phones) await phone.start();
    await this.open();

    this.weather.trouble = dice.pick([0, 3, 8, 15])!;
    const pace = dice.pick([60, 600, 2000])!;
    for (let step = 0; step < STEPS && verdict.failures.length === 0; step += 1) {
      const { name, run } = dice.pick(ACTIONS)!;
      this.act(dice.pick(phones)!, name, run);
      await time.advance(dice.below(pace));
    }

    if (verdict.failures.length === 0) await this.heal();
    if (verdict.failures.length === 0) await this.judge();
    for (const phone of phones) phone.dispose();
    return verdict;
  }

  unique(kind: 'item' | 'text'): string {
    return `${kind}${++this.texts}`;
  }

  serverShares() {
    return [...this.server.repository.backup().values()].flatMap(({ shares }) => [...shares.values()]);
  }

  restartServer(): Promise<void> {
    const { dice, mishaps, server } = this;
    if (this.rightFolder) return this.mendFolder();
    if (mishaps.wrongFolder && dice.chance(35)) {
      this.rightFolder = server.repository.backup();
      return this.loseData('starts on an empty folder', new Map());
    }
    if (mishaps.restores && dice.chance(60)) return this.loseData('is restored', this.backup);
    this.log('the server is backed up and restarted');
    this.backup = server.repository.backup();
    return server.restart();
  }

  log(line: string): void {
    this.print?.(`${this.time.now() % 1e6} ${line}`);
  }

  logTraffic(what: string, message: unknown): void {
    if (this.print) this.log(`    ${what} ${JSON.stringify(message)}`);
  }

  logUpdate(phone: Phone, { items, closed, outline, notices }: Update, gone: Gone): void {
    if (!this.print) return;
    const lines = [
      ...items.map(
        (item) =>
          `+ ${keyOf(item)} ${item.id} "${item.name}" ${item.amount} ${item.amountKind} in ${item.notebookId}/${item.storeId}`,
      ),
      ...closed.map(({ id, tickedBy }) => `- ${keyOf(gone.items.get(id)!)} ${id} ${JSON.stringify(tickedBy)}`),
      ...notices.map((notice) => JSON.stringify(notice)),
      ...(outline
        ? [`shares ${outline.shares.map(({ id, storeId, condition }) => `${id}:${storeId}:${condition}`)}`]
        : []),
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

  private act(phone: Phone, name: string, run: Action): void {
    if (!phone.replica) return;
    this.log(`${phone.name}: ${name}`);
    Promise.resolve(run(this, phone, phone.replica)).catch((error) => {
      if (error instanceof Problem) this.log(`${phone.name}'s ${name} is refused: ${error.code}`);
      else this.verdict.fail('crash', String(error.stack));
    });
  }

  private loseData(how: string, data: Backup): Promise<void> {
    this.log(`the server ${how}`);
    this.losses += 1;
    return this.server.restart(data);
  }

  private async mendFolder(): Promise<void> {
    const data = this.rightFolder;
    this.rightFolder = null;
    if (data) await this.loseData('is back on its own folder', data);
  }

  private deniedShares(): { phone: Phone; share: Share }[] {
    return this.phones.flatMap((phone) =>
      phone.outline.shares.filter(({ condition }) => condition !== 'in-force').map((share) => ({ phone, share })),
    );
  }

  /** Everyone opens the app, and does so again while that brings shares back. */
  private async catchUp(): Promise<void> {
    for (let round = 0; round === 0 || (round < 3 && this.deniedShares().length > 0); round += 1) {
      for (const phone of this.phones) void phone.replica?.flush();
      await this.time.advance(CATCH_UP_MS);
    }
  }

  /** Ends every fault, and has people do what their screens then ask of them. */
  private async heal(): Promise<void> {
    this.log('the network heals');
    const wasTroubled = this.weather.trouble > 0;
    Object.assign(this.weather, { trouble: 0, dropsTokens: false });
    for (const phone of this.phones) Object.assign(phone, { isOffline: false, callsToLive: Infinity });
    await this.mendFolder();
    await this.time.advance(wasTroubled ? LATEST_REPEAT_MS : CATCH_UP_MS * 2);
    await this.catchUp();

    const lost = this.deniedShares().filter(({ share }) => share.role === 'owner');
    for (const { phone, share } of lost) this.act(phone, 'shareAfresh', () => phone.replica!.shareAfresh(share.id));
    if (lost.length > 0) await this.time.advance(REPLY_MS).then(() => this.catchUp());

    const shutOut = this.deniedShares();
    for (const { phone, share } of shutOut) this.helpOut(phone, share);
    if (shutOut.length > 0) await this.catchUp();
  }

  private helpOut(phone: Phone, { id, condition, inviteLink }: Share): void {
    const owned = this.phones
      .flatMap(({ outline }) => outline.shares)
      .find((one) => one.id === id && one.role === 'owner');
    if (!owned && condition === 'unknown') {
      this.verdict.allow('neverTold', `${phone.name} in ${id}`);
      this.act(phone, 'leave', () => leave(phone, id, true));
    } else if (owned && owned.inviteLink !== inviteLink) {
      this.verdict.allow('needsNewLink', `${phone.name} in ${id}`);
      this.act(phone, 'join', () => openLink(phone, owned.inviteLink, false));
    }
  }

  private checkAtRest(verdict: Verdict): Verdict {
    for (const error of this.server.backgroundErrors) verdict.fail('crash', String(error));
    this.shares.checkAtRest(verdict);
    this.items.checkAtRest(verdict);
    return verdict;
  }

  /** A phone that shares nothing makes no request, so what only it knows waits until its owner opens some invite. */
  private async judge(): Promise<void> {
    const silent = this.phones.filter(({ outline }) => outline.shares.length === 0);
    const [waiting] = this.losses > 0 && silent.length > 0 ? this.checkAtRest(new Verdict(() => {})).failures : [];
    if (waiting) {
      this.verdict.allow('silentPhone', waiting);
      const invite = { origin: STAND_IN_ORIGIN, shareId: 'some-other-list', secret: '0'.repeat(32) };
      for (const phone of silent) this.act(phone, 'preview', () => phone.replica!.previewInvite(invite));
      await this.catchUp();
    }
    this.checkAtRest(this.verdict);
  }
}
