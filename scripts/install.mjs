// Installs the packages if they are missing, or differ from the lockfile or patches/. Prints nothing on standard output.
import { spawnSync } from 'node:child_process';

import { exclusively } from './support/exclusively.mjs';
import { inRoot, readIfThere, root, runNpm } from './support/project.mjs';

// The app's libraries are development dependencies, which NODE_ENV=production would leave out.
const FLAGS = ['--include=dev', '--no-audit', '--loglevel=error'];

const packagesIn = (lockfile) => JSON.parse(readIfThere(inRoot(lockfile)))?.packages;

function matchesLockfile(installed) {
  return Object.entries(packagesIn('package-lock.json')).every(([folder, wanted]) => {
    if (folder in installed) return installed[folder].version === wanted.version;
    return folder === '' || wanted.optional;
  });
}

const succeeds = (...args) => spawnSync(process.execPath, args, { cwd: root }).status === 0;

/** Applies those that are new. False when a package holds an older version of its patch. */
const patchesApply = () => succeeds('node_modules/patch-package/index.js', '--error-on-fail');

/** False after a change of Node version, since the addon is compiled for one. */
const sqliteLoads = () => succeeds('-e', 'require("better-sqlite3")(":memory:")');

await exclusively('install', () => {
  // npm's own record of what it put in node_modules.
  const installed = packagesIn('node_modules/.package-lock.json');
  if (!installed) {
    console.error('Installing packages. This takes a few minutes, once.');
    runNpm('ci', ...FLAGS);
  } else if (!matchesLockfile(installed)) {
    console.error('Updating packages.');
    runNpm('install', '--no-save', ...FLAGS);
  }
  if (!patchesApply()) {
    console.error('A patch has changed, so the packages are installed afresh.');
    runNpm('ci', ...FLAGS);
  }
  if (!sqliteLoads()) {
    console.error(`Compiling SQLite for Node ${process.version}.`);
    runNpm('rebuild', 'better-sqlite3', '--ignore-scripts=false', ...FLAGS);
  }
});
