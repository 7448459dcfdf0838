import { createPrivateKey, X509Certificate } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import path from 'node:path';

const FILE_NAME = 'lan-certificate.pem';
const DAY_MS = 86_400_000;
/** Each new certificate means a new warning on every phone, and Apple's systems refuse more than 825 days. */
const VALID_DAYS = 800;
const RENEWED_DAYS_BEFORE_END = 30;

function isStillGood(pem: string, name: string, now: number): boolean {
  const certificate = new X509Certificate(pem);
  return (
    certificate.checkPrivateKey(createPrivateKey(pem)) &&
    (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name)) !== undefined &&
    Date.parse(certificate.validFrom) <= now &&
    Date.parse(certificate.validTo) > now + RENEWED_DAYS_BEFORE_END * DAY_MS
  );
}

async function makeCertificate(name: string, now: number): Promise<string> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import at the top would slow every start
  const { generate }: typeof import('selfsigned') = require('selfsigned');
  const made = await generate([{ name: 'commonName', value: 'Voice Shopping List' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // A day early, for a phone whose clock is behind.
    notBeforeDate: new Date(now - DAY_MS),
    notAfterDate: new Date(now + VALID_DAYS * DAY_MS),
    extensions: [
      // Not an authority, so trusting it on a phone vouches for no other site.
      { name: 'basicConstraints', cA: false, critical: true },
      { name: 'keyUsage', digitalSignature: true, critical: true },
      { name: 'extKeyUsage', serverAuth: true },
      { name: 'subjectAltName', altNames: [isIP(name) ? { type: 7, ip: name } : { type: 2, value: name }] },
    ],
  });
  return `${made.cert}\n${made.private}`;
}

/** A self-signed certificate for an address or host name, with its key, as PEM. The saved one is used while it fits. */
export async function certificateFor(name: string, dataDir: string, now = Date.now()): Promise<string> {
  const file = path.join(dataDir, FILE_NAME);
  try {
    const saved = await readFile(file, 'utf8');
    if (isStillGood(saved, name, now)) return saved;
  } catch {
    // A missing or damaged file is replaced like an outdated one.
  }
  const pem = await makeCertificate(name, now);
  await mkdir(dataDir, { recursive: true });
  await writeFile(file, pem, { mode: 0o600 });
  return pem;
}
