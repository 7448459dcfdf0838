// Installs the package outside the checkout, from its tarball and from a git URL, and tries the command that each gives.
// Usage: npm run test:package [-- tarball|git|git-global ...]. The git URL installs the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { name, version } from '../package.json';
import { startServer } from '../server/testing/start-server';

const ROOT = path.resolve(__dirname, '..');
const GIT_URL = `git+${pathToFileURL(ROOT).href}`;
const scratch = mkdtempSync(path.join(tmpdir(), `${name}-package-`));

/** Without what `npm run` says about this checkout, so that npm acts as it would in a user's terminal. */
const env = { ...process.env };
for (const key of Object.keys(env)) {
  if (/^(npm_(package|lifecycle|command|config_(local_|global_)?prefix)|INIT_CWD)/.test(key)) delete env[key];
}

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 2],
  });
}

function pack(): string {
  const [{ filename }] = JSON.parse(npm(ROOT, 'pack', '--json', '--pack-destination', scratch));
  return path.join(scratch, filename);
}

interface Installed {
  command: string;
  folder: string;
}

function installLocally(home: string, source: string): Installed {
  writeFileSync(path.join(home, 'package.json'), '{}');
  npm(home, 'install', '--no-audit', source);
  return { command: path.join(home, 'node_modules/.bin', name), folder: path.join(home, 'node_modules', name) };
}

function installGlobally(home: string, source: string): Installed {
  npm(home, 'install', '--global', '--prefix', home, '--install-links', '--allow-scripts=better-sqlite3', source);
  return { command: path.join(home, 'bin', name), folder: path.join(home, 'lib/node_modules', name) };
}

const WAYS: Record<string, (home: string) => Installed> = {
  tarball: (home) => installGlobally(home, pack()),
  git: (home) => installLocally(home, GIT_URL),
  'git-global': (home) => installGlobally(home, GIT_URL),
};

function servedFiles(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(path.join(folder, file)).isFile() && !/\.(br|gz)$/.test(file))
    .sort();
}

async function check(home: string, { command, folder }: Installed): Promise<number> {
  assert.equal(execFileSync(command, ['--version'], { encoding: 'utf8' }), `${version}\n`);
  assert.match(execFileSync(command, ['--help'], { encoding: 'utf8' }), /DATA_DIR/);

  const files = servedFiles(path.join(folder, 'dist/web'));
  for (const kind of [/^index\.html$/, /^speech\/.*\.wasm$/, /^speech\/.*\.onnx$/, /^assets\/node_modules\//]) {
    assert.ok(
      files.some((file) => kind.test(file)),
      `no file matches ${kind}`,
    );
  }

  const server = await startServer({ command: [command], env: { HOME: home, DATA_DIR: '' } });
  try {
    for (const file of ['health', 'join/any', ...files]) {
      const reply = await fetch(`${server.url}/${file}`);
      assert.equal(reply.status, 200, file);
      assert.ok((await reply.arrayBuffer()).byteLength > 0, file);
    }
    const headers = { authorization: `Bearer ${randomBytes(32).toString('hex')}` };
    const reply = await fetch(`${server.url}/shares/${crypto.randomUUID()}/changes`, { headers });
    assert.equal((await reply.json()).error.code, 'unknown-share');
    assert.ok(existsSync(path.join(home, `.${name}`)), 'data goes in the home folder');
    assert.equal(await server.kill('SIGTERM'), 0);
  } finally {
    await server.stop();
  }
  return files.length;
}

async function main(ways: string[]): Promise<void> {
  for (const way of ways) {
    const install = WAYS[way];
    assert.ok(install, `Choose from: ${Object.keys(WAYS).join(', ')}`);
    const home = path.join(scratch, way);
    mkdirSync(home);
    console.log(`${way}: installs, and serves the API and ${await check(home, install(home))} files`);
  }
}

const chosen = process.argv.slice(2);
void main(chosen.length > 0 ? chosen : Object.keys(WAYS)).finally(() => rmSync(scratch, { recursive: true }));
