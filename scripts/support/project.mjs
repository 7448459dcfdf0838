// Used before anything is installed, so it imports only Node's own modules.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = realpathSync(fileURLToPath(new URL('../..', import.meta.url)));

export const inRoot = (...parts) => path.join(root, ...parts);

export const readIfThere = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : null);

/** Runs a command in the project, keeping standard output free for the caller. Exits if it fails. */
function run(command, args, options) {
  const { status, error } = spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2], ...options });
  if (status === 0) return;
  console.error(`"${path.basename(command)} ${args.join(' ')}" failed${error ? `: ${error.message}` : '.'}`);
  process.exit(status ?? 1);
}

export const runNode = (...args) => run(process.execPath, args);

/** What an enclosing `npm install --global` or `npm pack --dry-run` passes down, and is not meant for this project. */
const ENCLOSING_FLAGS = /^npm_config_(global|location|dry_run|allow_scripts|install_links)$/;

export function runNpm(...args) {
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !ENCLOSING_FLAGS.test(name)));
  // On Windows, npm is a batch file, which only a shell can start.
  run('npm', args, { env, shell: process.platform === 'win32' });
}
