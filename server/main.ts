import { setTimeout as sleep } from 'node:timers/promises';

import { name, version } from '../package.json';
import { createApp } from './app';
import { backUpSqlite } from './database/sqlite';
import { greeting } from './greeting';
import { listen } from './listen';
import { readSettings } from './settings';
import { StartupError } from './startup-error';

const HELP = `Usage: ${name} [--lan | --backup FILE | --help | --version]

Serves the Voice Shopping List web app and its API, by default to this machine only.

  --lan          Serves https to the home network too, with a certificate of its own
  --backup FILE  Copies the SQLite database to FILE, which is safe while a server is running

Settings are environment variables:

  PORT            Port to listen on (8080)
  HOST            Address to listen on (127.0.0.1, or 0.0.0.0 with --lan)
  DATA_DIR        Folder for the SQLite database and the certificate (~/.voice-shopping-list)
  DATABASE_URL    PostgreSQL address, used instead of SQLite
  PUBLIC_URL      Address in invite links (the one that --lan prints, or that the person used)
  TRUST_PROXY     "loopback", or the addresses of your reverse proxies (none)
  RATE_LIMIT      Requests a minute from one device (6000)
  STORE_LIMIT_MB  Size at which the database takes nothing new (1000)
  LOG_LEVEL       debug, info, warn, error or silent (info)
  WEB_DIR         Folder of the web build (the one in this package)
  IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256
                  The phone apps that may open invite links (none)`;

/** How long requests under way get to finish before their connections are cut. */
const GRACE_MS = 3000;

async function serve({ lan }: { lan: boolean }): Promise<void> {
  const settings = readSettings(process.env, lan);
  const { app, publicUrl } = await createApp(settings);
  const localUrl = await listen(app, settings);

  let closing: Promise<void> | undefined;
  const shutDown = (): void => {
    void sleep(GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
    // Ctrl-C under npm arrives twice: from the terminal, and passed on by npm.
    closing ??= app.close();
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

  console.log(greeting(settings, localUrl, publicUrl()));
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
  if (option === undefined || option === '--lan') return serve({ lan: option === '--lan' });
  if (option === '--backup') return backUp(value);
  if (option === '--help' || option === '-h') return console.log(HELP);
  if (option === '--version' || option === '-v') return console.log(version);
  throw new StartupError(`Unknown option ${JSON.stringify(option)}. Try --help.`);
}

run(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
