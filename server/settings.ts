import { isIP } from 'node:net';
import { homedir } from 'node:os';
import path from 'node:path';

import { StartupError } from './startup-error';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface Settings {
  /** Whether `--lan` was given. */
  lan: boolean;
  port: number;
  host: string;
  dataDir: string;
  webDir: string;
  /** An origin, with no trailing slash. */
  publicUrl: string | null;
  databaseUrl: string | null;
  /** Addresses and ranges whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
  /** Requests a minute from one device. */
  rateLimit: number;
  /** Bytes in the whole database. */
  storeLimit: number;
  logLevel: (typeof LOG_LEVELS)[number];
  iosAppId: string | null;
  /** The package name, and the SHA-256 of each certificate that signs it. */
  androidApp: { id: string; fingerprints: string[] } | null;
}

/** Each reader gives null for text that it cannot accept. */
type Reader<Value> = (text: string) => Value | null;

function wholeNumber(min: number, max: number): Reader<number> {
  return (text) => (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : null);
}

function hostName(text: string): string | null {
  const bare = text.replace(/^\[(.*)\]$/, '$1');
  return isIP(bare) || /^[a-z\d]([a-z\d.-]*[a-z\d])?$/i.test(bare) ? bare : null;
}

/** The origin of an http or https address that has nothing after its host. */
export function bareOrigin(text: string): string | null {
  const url = URL.parse(text);
  return url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/` ? url.origin : null;
}

function matching(pattern: RegExp): Reader<string> {
  return (text) => (pattern.test(text) ? text : null);
}

/** Android wants them in capitals with colons, and some tools print them without either. */
function fingerprints(text: string): string[] | null {
  const digests = text
    .toUpperCase()
    .replaceAll(':', '')
    .split(/[\s,]+/);
  if (!digests.every((digest) => /^[\dA-F]{64}$/.test(digest))) return null;
  return digests.map((digest) => digest.replace(/..(?!$)/g, '$&:'));
}

function addressRanges(text: string): string[] | null {
  const ranges = text.split(/[\s,]+/).filter(Boolean);
  const isRange = (range: string): boolean => {
    const [address = '', bits, ...rest] = range.split('/');
    const maxBits = isIP(address) === 4 ? 32 : 128;
    return isIP(address) !== 0 && rest.length === 0 && (bits === undefined || wholeNumber(1, maxBits)(bits) !== null);
  };
  return ranges.every((range) => range === 'loopback' || isRange(range)) ? ranges : null;
}

function logLevel(text: string): Settings['logLevel'] | null {
  return LOG_LEVELS.find((level) => level === text.toLowerCase()) ?? null;
}

/** An empty variable counts as unset. Messages never repeat a value, since one may hold a password. */
export function readSettings(env: Record<string, string | undefined>, lan = false): Settings {
  function read<Value>(name: string, reader: Reader<Value>, expected: string): Value | null {
    const text = env[name]?.trim();
    if (!text) return null;
    const value = reader(text);
    if (value === null) throw new StartupError(`${name} must be ${expected}.`);
    return value;
  }

  const publicUrl = read('PUBLIC_URL', bareOrigin, 'an address with no path, such as https://list.example.com');
  if (lan && publicUrl?.startsWith('http:')) throw new StartupError('PUBLIC_URL must be an https address with --lan.');
  const host = read('HOST', hostName, 'an address or name of this machine, such as 127.0.0.1 or 0.0.0.0');
  const androidId = read(
    'ANDROID_APP_ID',
    matching(/^[a-z]\w*(\.[a-z]\w*)+$/i),
    'a package, such as org.example.lists',
  );
  const signers = read('ANDROID_CERT_SHA256', fingerprints, 'SHA-256 fingerprints, with commas');
  if (!androidId !== !signers) throw new StartupError('ANDROID_APP_ID must be set together with ANDROID_CERT_SHA256.');

  return {
    lan,
    port: read('PORT', wholeNumber(0, 65535), 'a whole number from 0 to 65535') ?? 8080,
    host: host ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    dataDir: read('DATA_DIR', path.resolve, 'a folder') ?? path.join(homedir(), '.voice-shopping-list'),
    // The bundle runs from dist/server.
    webDir: read('WEB_DIR', path.resolve, 'a folder') ?? path.resolve(__dirname, '../web'),
    publicUrl,
    databaseUrl: read(
      'DATABASE_URL',
      matching(/^postgres(ql)?:\/\//),
      'a PostgreSQL address, such as postgres://user:password@host/name',
    ),
    trustedProxies:
      read('TRUST_PROXY', addressRanges, '"loopback", or addresses and ranges such as 10.0.0.0/8, with commas') ?? [],
    rateLimit: read('RATE_LIMIT', wholeNumber(1, 1e9), 'a number of requests a minute, 1 or more') ?? 6000,
    storeLimit: (read('STORE_LIMIT_MB', wholeNumber(1, 1e9), 'a number of megabytes, 1 or more') ?? 1000) * 1e6,
    logLevel: read('LOG_LEVEL', logLevel, `one of ${LOG_LEVELS.join(', ')}`) ?? 'info',
    iosAppId: read(
      'IOS_APP_ID',
      matching(/^[\dA-Z]{10}(\.[\w-]+)+$/),
      'a team id and a bundle id, such as ABCDE12345.org.example.lists',
    ),
    androidApp: androidId && signers ? { id: androidId, fingerprints: signers } : null,
  };
}
