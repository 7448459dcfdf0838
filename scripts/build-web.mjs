// Builds the web app into dist/web, speech model included.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inRoot, root } from './support/project.mjs';
import { compressFolder } from './web/compress.mjs';
import { CACHE, listFiles } from './web/files.mjs';
import { buildFonts } from './web/fonts.mjs';
import { buildServiceWorker } from './web/service-worker.mjs';
import { buildSpeech } from './web/speech.mjs';

const ICONS = ['favicon.png', 'web-icon-192.png', 'web-icon-512.png'];

async function exportApp(folder) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  for (const stream of [expo.stdout, expo.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(expo, 'close');
  if (code !== 0) throw new Error(`expo export failed.\n${Buffer.concat(output)}`);
  await rm(path.join(folder, 'metadata.json'), { force: true });
}

/**
 * The app asks for SQLite's worker only once its script has run, which would cost a slow link a round trip. SQLite
 * itself is not fetched ahead, since a browser with no cache would download all of it twice.
 */
async function workerTag(folder) {
  const worker = (await listFiles(folder)).find((file) => /^worker-\w+\.js$/.test(path.basename(file)));
  return `<link rel="prefetch" href="/${path.relative(folder, worker).replaceAll(path.sep, '/')}" />`;
}

/** Swaps by renaming, since a server may be sending the old build. */
async function replaceFolder(out, source) {
  await mkdir(path.dirname(out), { recursive: true });
  const beside = await mkdtemp(`${out}-`);
  await cp(source, path.join(beside, 'new'), { recursive: true });
  if (existsSync(out)) await rename(out, path.join(beside, 'old'));
  await rename(path.join(beside, 'new'), out);
  await rm(beside, { recursive: true });
}

async function build(out) {
  await mkdir(CACHE, { recursive: true });
  const staging = await mkdtemp(path.join(CACHE, 'web-'));
  const app = path.join(staging, 'app');
  const extras = path.join(staging, 'extras');
  try {
    const results = await Promise.allSettled([buildSpeech(extras), buildFonts(extras), exportApp(app)]);
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    const [speech, fontTags] = results.map(({ value }) => value);

    const page = path.join(app, 'index.html');
    const tags = `${speech.headTags}${fontTags}${await workerTag(app)}`;
    await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tags}</head>`));
    for (const icon of ICONS) await cp(inRoot('assets', icon), path.join(app, icon));
    await cp(extras, app, { recursive: true });
    await buildServiceWorker(app, speech.onDemand);
    await compressFolder(app);

    await replaceFolder(out, app);
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

try {
  await build(inRoot('dist/web'));
} catch (error) {
  console.error(`Could not build the web app: ${error.message}`);
  process.exitCode = 1;
}
