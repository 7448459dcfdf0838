import { spawn } from 'node:child_process';
import { hash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../server/testing/start-server';
import { findProgram } from './find-program';

export const CADDY = findProgram(process.env.CADDY, ['caddy']);

const recipe = (name: string) => readFileSync(path.join(__dirname, '../../deploy', name), 'utf8');

/** Caddy signs with its own authority, on one loopback port, and touches nothing outside its folder. */
const testOptions = (port: number) => `{
  local_certs
  skip_install_trust
  admin off
  auto_https disable_redirects
  default_bind 127.0.0.1
  https_port ${port}`;

async function freePort(): Promise<number> {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  const { port } = holder.address() as AddressInfo;
  await once(holder.close(), 'close');
  return port;
}

/** Runs deploy/: the server with the service file's settings, behind Caddy with the Caddyfile. */
export async function startRecipe() {
  const home = mkdtempSync(path.join(tmpdir(), 'caddy-'));
  const settings = recipe('voice-shopping-list.service').matchAll(/^Environment=(\w+)=(.*)$/gm);
  const env = Object.fromEntries([...settings].map(([, name, value]) => [name, value]));
  const server = await startServer({ env: { ...env, DATA_DIR: path.join(home, env.DATA_DIR) } });

  const port = await freePort();
  const caddyfile = recipe('Caddyfile').replace(/^{/, testOptions(port)).replace('127.0.0.1:8080', server.url);
  if (!caddyfile.includes('local_certs') || !caddyfile.includes(server.url)) {
    throw new Error('deploy/Caddyfile must start with its global options, and pass requests to 127.0.0.1:8080.');
  }
  writeFileSync(path.join(home, 'Caddyfile'), caddyfile);
  const caddy = spawn(CADDY!, ['run'], {
    cwd: home,
    env: { HOME: home, XDG_DATA_HOME: home } as unknown as NodeJS.ProcessEnv,
  });
  const killCaddy = () => caddy.kill('SIGKILL');
  process.on('exit', killCaddy);
  const ended = once(caddy, 'close');
  let log = '';
  await new Promise((resolve, reject) => {
    caddy.stderr.on('data', (text) => (log += text).includes('certificate obtained successfully') && resolve(null));
    ended.then(() => reject(new Error(`Caddy exited: ${log}`)), reject);
  });

  const { publicKey } = new X509Certificate(
    readFileSync(path.join(home, 'caddy/pki/authorities/local/intermediate.crt')),
  );
  const keyHash = hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64');
  return {
    url: env.PUBLIC_URL as string,
    server,
    /** With these, Chromium finds the recipe's domain at Caddy's port, and trusts Caddy's authority. */
    browserArgs: [
      `--host-resolver-rules=MAP ${new URL(env.PUBLIC_URL).host} 127.0.0.1:${port}`,
      `--ignore-certificate-errors-spki-list=${keyHash}`,
    ],
    log: () => log,
    async stop() {
      killCaddy();
      await Promise.all([ended, server.stop()]);
      rmSync(home, { recursive: true });
    },
  };
}
