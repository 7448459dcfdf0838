import type { Stamp } from './rows';

// A phone whose clock is ahead would otherwise win every later conflict, so its times become the server's.

const TOLERANCE_MS = 60_000;

export function isFarFuture(at: number, now: number): boolean {
  return at > now + TOLERANCE_MS;
}

export function pullBackRow<Row extends { stamps: Record<string, Stamp> }>(row: Row, now: number): Row {
  const stamps = Object.entries(row.stamps);
  if (!stamps.some(([, [at]]) => isFarFuture(at, now))) return row;
  const pulled = stamps.map(([field, [at, by]]) => [field, [isFarFuture(at, now) ? now : at, by]]);
  return { ...row, stamps: Object.fromEntries(pulled) as Row['stamps'] };
}
