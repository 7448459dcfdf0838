import { styleText } from 'node:util';

import { renderUnicodeCompact } from 'uqr';

import { name } from '../package.json';
import { isEveryInterface, isLoopback } from './lan/address';
import type { Settings } from './settings';

/** In fixed colours, since a light terminal would draw it as a negative. */
function qrCode(text: string): string[] {
  const lines = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return process.stdout.isTTY ? lines.map((line) => styleText(['whiteBright', 'bgBlack'], line)) : lines;
}

/** What the server prints once it listens: where it is, and how a phone gets there. */
export function greeting({ lan, host }: Settings, localUrl: string, publicUrl: string | null): string {
  if (lan && publicUrl) {
    return [
      `Voice Shopping List is at ${publicUrl}`,
      '',
      ...qrCode(publicUrl),
      '',
      'Scan this with a phone on the same network. Its browser will warn that the connection is not private,',
      'because this server made its own certificate. Choose Advanced or Show Details, and go on to the site.',
      ...(isEveryInterface(host) ? [`Lists already made in this machine's browser are still at ${localUrl}`] : []),
    ].join('\n');
  }
  const here = `Voice Shopping List is at ${localUrl}`;
  if (publicUrl) return `${here} (public address: ${publicUrl})`;
  const command = process.env.npm_lifecycle_event === 'start' ? 'npm start -- --lan' : `${name} --lan`;
  const limit = isLoopback(host) ? 'Only this machine can open it.' : 'Other devices need https.';
  return `${here}\n${limit} For phones on your home network, run: ${command}`;
}
