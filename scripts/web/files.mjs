import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { inRoot } from '../support/project.mjs';

export const CACHE = inRoot('.cache');

/** As long as the hashes in Expo's file names, so that one rule finds every file that never changes. */
export const contentHash = (bytes) => createHash('sha256').update(bytes).digest('hex').slice(0, 32);

export async function listFiles(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** The bytes kept in .cache/ under `name`, made first if they are missing. An interrupted build leaves no half file. */
export async function cached(name, make) {
  const file = path.join(CACHE, name);
  if (existsSync(file)) return readFile(file);
  const bytes = await make();
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, bytes);
  await rename(draft, file);
  return bytes;
}

/** One script for a worker or worklet, with each of `constants` in place of the global of its name. */
export async function bundle(entry, { constants = {}, ...options } = {}) {
  const { outputFiles } = await build({
    entryPoints: [inRoot(entry)],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2022',
    define: Object.fromEntries(Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)])),
    ...options,
  });
  return outputFiles[0].contents;
}
