/** Everything that the checks let pass. Each is counted and printed, and docs/sharing.md explains it. */
export const EXCEPTIONS = {
  moved: 'a ticked item stayed open where someone had moved or copied it',
  unsentTick: 'a tick was still unsent when its share ended',
  wrongClock: 'a changed clock put a tick and a repeat, or two amounts, in the wrong order',
  silentPhone: 'lost data came back only once a phone that shares nothing was in touch',
  lostTick: 'the server lost a tick, and its share ended before it was sent again',
  lostUntick: 'the server lost an untick, and its share ended before it was sent again',
  revivedShare: 'a tick was made in a stopped share that lost data had revived, and went when it was stopped again',
  lostAdd: 'the server lost an add whose author had left, and they could not hand it in again',
  letBackIn: 'lost data let a removed member in until the removal was repeated',
  removedAgain: 'a member who had been invited back was told again that they were removed',
  needsNewLink: 'the server lost a member whose link had been replaced, so they needed the new one',
  storeMerged: 'the server lost a shared store and then merged it into another of its name, which ended its share',
  neverTold: 'the server lost a share that its owner stopped, so a member had to leave it',
} as const;

export type Exception = keyof typeof EXCEPTIONS;

export class Verdict {
  readonly failures: string[] = [];
  readonly exceptions = new Set<Exception>();

  constructor(private readonly log: (line: string) => void) {}

  fail(promise: string, detail: string): void {
    this.failures.push(`${promise}: ${detail}`);
    this.log(`FAILED ${promise}: ${detail}`);
  }

  allow(exception: Exception, detail: string): void {
    this.exceptions.add(exception);
    this.log(`EXCEPTION ${exception}: ${detail}`);
  }

  failUnless(exception: Exception | false | undefined, promise: string, detail: string): void {
    if (exception) this.allow(exception, detail);
    else this.fail(promise, detail);
  }
}
