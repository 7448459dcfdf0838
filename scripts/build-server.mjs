// Bundles server/ and core/ into the package's command. That takes milliseconds, so it is its own staleness check.
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { inRoot, readIfThere, root } from './support/project.mjs';

const outfile = inRoot('dist/server/main.cjs');
const { outputFiles } = await build({
  absWorkingDir: root,
  entryPoints: ['server/main.ts'],
  outfile,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
  write: false,
});
const [{ text }] = outputFiles;

if (readIfThere(outfile) !== text) {
  // Renamed into place, since another test may be starting the server at this moment.
  const draft = `${outfile}.${process.pid}`;
  mkdirSync(path.dirname(outfile), { recursive: true });
  writeFileSync(draft, text, { mode: 0o755 });
  renameSync(draft, outfile);
}
