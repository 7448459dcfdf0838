import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundle, contentHash, listFiles } from './files.mjs';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Writes the service worker, which keeps every file in `site` but those at the addresses in `except`. */
export async function buildServiceWorker(site, except) {
  const shell = [];
  for (const file of await listFiles(site)) {
    const url = `/${path.relative(site, file).split(path.sep).join('/')}`;
    if (except.includes(url)) continue;
    shell.push({ url, revision: HASHED_NAME.test(url) ? null : contentHash(await readFile(file)) });
  }
  const script = await bundle('services/offline-shell/service-worker.ts', { constants: { SHELL_FILES: shell } });
  await writeFile(path.join(site, 'service-worker.js'), script);
}
