import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export type Phone = 'ios' | 'android';

export const ROOT = resolve(__dirname, '../..');
export const HOST = 'lists.example.org';
export const SCRATCH = mkdtempSync(join(tmpdir(), 'check-phones-'));
process.on('exit', () => rmSync(SCRATCH, { recursive: true, force: true }));

export const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

/** Runs a package's script and resolves to what it printed. */
export async function run(
  script: string,
  args: string[],
  { cwd = ROOT, server = `https://${HOST}` } = {},
): Promise<string> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: server };
  const command = [join(ROOT, 'node_modules', script), ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command, { cwd, env, maxBuffer: Infinity });
  return stdout;
}

/** Starts slow work now, so that it overlaps the rest. A failure is reported by the checks that wait for it. */
export function inAdvance<Result>(work: Promise<Result>): Promise<Result> {
  work.catch(() => {});
  return work;
}

const PREBUILD_INPUTS = 'app-intents app.config.ts assets core package.json plugins services styles'.split(' ');

/** In a copy, because prebuild writes `ios/` and `android/` and edits package.json. */
async function prebuild(): Promise<string> {
  const copy = join(SCRATCH, 'project');
  for (const input of PREBUILD_INPUTS) cpSync(join(ROOT, input), join(copy, input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await run('expo/bin/cli', ['prebuild', '--no-install'], { cwd: copy });
  return copy;
}

/** The packages whose native code a build would compile, by Expo's and React Native's autolinking. */
async function autolink(phone: Phone): Promise<Set<string>> {
  const ask = async (command: string, platform: string) =>
    JSON.parse(await run('expo/bin/autolinking', [command, '--platform', platform, '--json']));
  const expo: { modules: { packageName: string }[] } = await ask('resolve', phone === 'ios' ? 'apple' : phone);
  const reactNative: { dependencies: object } = await ask('react-native-config', phone);
  return new Set([...expo.modules.map(({ packageName }) => packageName), ...Object.keys(reactNative.dependencies)]);
}

export const prebuilt = inAdvance(prebuild());
export const linked = { ios: inAdvance(autolink('ios')), android: inAdvance(autolink('android')) };
