import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const lockfile = (packages) => JSON.stringify({ packages });
const INSTALLED = {
  'node_modules/.package-lock.json': lockfile({ 'node_modules/a': { version: '1.0.0' } }),
  'node_modules/better-sqlite3/index.js': 'module.exports = () => {};',
  'node_modules/patch-package/index.js': 'console.log("chatter");',
};

/** Runs the script in a made-up project, with an npm that only notes its command and chatters. */
function install(files) {
  const project = mkdtempSync(path.join(tmpdir(), 'install-'));
  const wanted = { '': {}, 'node_modules/a': { version: '1.0.0' }, 'node_modules/mac-only': { optional: true } };
  const npm = '#!/bin/sh\necho chatter; echo "$1$npm_config_global" >> calls';
  for (const [name, text] of Object.entries({ 'package-lock.json': lockfile(wanted), npm, calls: '', ...files })) {
    mkdirSync(path.dirname(path.join(project, name)), { recursive: true });
    writeFileSync(path.join(project, name), text, { mode: 0o755 });
  }
  for (const name of ['install.mjs', 'support']) {
    cpSync(path.join(__dirname, name), path.join(project, 'scripts', name), { recursive: true });
  }
  try {
    const env = { PATH: project, npm_config_global: 'true' };
    const stdout = execFileSync(process.execPath, ['scripts/install.mjs'], { cwd: project, env, stdio: 'pipe' });
    expect(stdout.toString()).toBe('');
    return readFileSync(path.join(project, 'calls'), 'utf8').split('\n').filter(Boolean);
  } finally {
    rmSync(project, { recursive: true });
  }
}

test('does nothing when the packages match the lockfile', () => {
  expect(install(INSTALLED)).toEqual([]);
});

test('installs a fresh clone, also after a run that was killed', () => {
  expect(install({ '.cache/install.pid': '99999999' })[0]).toBe('ci');
});

test.each([{}, { 'node_modules/a': { version: '0.9.0' } }])('updates stale packages in place: %j', (packages) => {
  expect(install({ ...INSTALLED, 'node_modules/.package-lock.json': lockfile(packages) })).toEqual(['install']);
});

test('applies a patch that arrived after the install, and starts afresh if it does not fit', () => {
  const withPatcher = (script) => install({ ...INSTALLED, 'node_modules/patch-package/index.js': script });
  expect(withPatcher('require("fs").appendFileSync("calls", "patch");')).toEqual(['patch']);
  expect(withPatcher('process.exit(1);')).toEqual(['ci']);
});

test('recompiles SQLite when it was built for another Node', () => {
  expect(install({ ...INSTALLED, 'node_modules/better-sqlite3/index.js': 'throw new Error();' })).toEqual(['rebuild']);
});
