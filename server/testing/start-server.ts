import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const SETTINGS =
  /^(PORT|HOST|DATA_DIR|WEB_DIR|PUBLIC_URL|DATABASE_URL|TRUST_PROXY|RATE_LIMIT|STORE_LIMIT_MB|LOG_LEVEL|(IOS|ANDROID)_\w+)$/;

interface ServerOptions {
  /** Settings. Those of the surrounding environment are never used. */
  env?: Record<string, string>;
  /** The command line, if not this checkout's own server. */
  command?: readonly string[];
}

export interface TestServer {
  /** Such as `http://127.0.0.1:41234`, the same after a restart. */
  url: string;
  dataDir: string;
  pid(): number;
  /** Everything that it has printed, over all its runs. */
  output(): string;
  /** Ends the process and keeps its data. Resolves to the exit code, or null if the signal killed it. */
  kill(signal?: NodeJS.Signals): Promise<number | null>;
  /** Starts it again on the same port and data, first shutting it down if it is running. */
  restart(): Promise<void>;
  /** Ends it and removes its temporary data. */
  stop(): Promise<void>;
}

let isBuilt = false;

/** The command line of this checkout's server, freshly bundled. */
export function serverCommand(): string[] {
  if (!isBuilt) execFileSync(process.execPath, [path.join(ROOT, 'scripts/build-server.mjs')]);
  isBuilt = true;
  return [process.execPath, path.join(ROOT, 'dist/server/main.cjs')];
}

/**
 * Starts the real server as a child process, on a free loopback port and a temporary DATA_DIR. It serves whatever
 * `npm run build` last left in dist/web. Rejects with what the server printed if it does not start.
 */
export async function startServer({ env = {}, command = serverCommand() }: ServerOptions = {}): Promise<TestServer> {
  const scratch = mkdtempSync(path.join(tmpdir(), 'voice-shopping-list-'));
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTINGS.test(name)));
  const settings = { PORT: '0', DATA_DIR: scratch, ...env };
  let output = '';

  async function launch(port: string) {
    const [file = '', ...args] = command;
    const childEnv = { ...inherited, ...settings, PORT: port } as unknown as NodeJS.ProcessEnv;
    const child = spawn(file, args, { cwd: scratch, env: childEnv, stdio: ['ignore', 'pipe', 'pipe'] });
    const killOnExit = () => child.kill('SIGKILL');
    process.on('exit', killOnExit);
    const ended = once(child, 'close').finally(() => process.off('exit', killOnExit));
    const from = output.length;
    const url = await new Promise<string>((resolve, reject) => {
      child.stderr.on('data', (text) => (output += text));
      child.stdout.on('data', (text) => {
        output += text;
        const address = / is at (https?:\S+).*\n/.exec(output.slice(from))?.[1];
        if (address) resolve(address);
      });
      ended.then(([code]) => reject(new Error(`The server exited with ${code}: ${output.slice(from)}`)), reject);
    });
    return { child, ended, url };
  }

  const removeScratch = () => rmSync(scratch, { recursive: true, force: true });
  let run = await launch(settings.PORT).catch((error: unknown) => {
    removeScratch();
    throw error;
  });
  const { url } = run;

  async function kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    run.child.kill(signal);
    const [code] = await run.ended;
    return code;
  }

  return {
    url,
    dataDir: settings.DATA_DIR,
    pid: () => run.child.pid ?? 0,
    output: () => output,
    kill,
    async restart() {
      await kill('SIGTERM');
      run = await launch(new URL(url).port);
    },
    async stop() {
      await kill();
      removeScratch();
    },
  };
}
