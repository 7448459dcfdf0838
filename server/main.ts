import { setTimeout as sleep } from 'node:timers/promises';

import { name, version } from '../package.json';
import { createApp } from './app';
import { backUpSqlite } from './database/sqlite';
import { listen } from './listen';
import { readSettings } from './settings';
import { StartupError } from './startup-error';

const HELP = `Usage: ${name} [--backup FILE | --help | --version]

Serves the Voice Shopping List web app and its API. With --backup, it copies the SQLite
database to FILE instead, which is safe while a server is running.

Settings are environment variables:

  PORT          Port to listen on (8080)
  HOST          Address to listen on (127.0.0.1)
  DATA_DIR      Folder for the SQLite database (~/.voice-shopping-list)
  DATABASE_URL  PostgreSQL address, used instead of SQLite
  PUBLIC_URL    Address in invite links (the one that the person used)
  TRUST_PROXY   "loopback", or the addresses of your reverse proxies (none)
  RATE_LIMIT    Requests a minute from one device (6000)
  LOG_LEVEL     debug, info, warn, error or silent (info)
  WEB_DIR       Folder of the web build (the one in this package)`;

/** How long requests under way get to finish before their connections are cut. */
const GRACE_MS = 3000;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await createApp(settings);
  const address = await listen(app, settings);

  let closing: Promise<void> | undefined;
  const shutDown = (): void => {
    void sleep(GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
    // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
    closing ??= app.close();
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

  const publicNote = settings.publicUrl ? ` (public address: ${settings.publicUrl})` : '';
  console.log(`Voice Shopping List is at ${address}${publicNote}`);
}

async function backUp(target: string | undefined): Promise<void> {
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (!target) throw new StartupError('--backup needs the name of a new file.');
  if (databaseUrl) throw new StartupError('DATABASE_URL is set. Back up PostgreSQL with pg_dump.');
  await backUpSqlite(dataDir, target);
}

async function run([option, value]: string[]): Promise<void> {
  // Lists are for this user's eyes only, in the database and in its backups.
  process.umask(0o077);
  if (option === undefined) return serve();
  if (option === '--backup') return backUp(value);
  if (option === '--help' || option === '-h') return console.log(HELP);
  if (option === '--version' || option === '-v') return console.log(version);
  throw new StartupError(`Unknown option ${JSON.stringify(option)}. Try --help.`);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
