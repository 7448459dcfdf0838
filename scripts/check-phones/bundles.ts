import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { HOST, inAdvance, linked, read, ROOT, run, SCRATCH, type Phone } from './project';

const OUT = join(SCRATCH, 'export');
const FLAGS = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify', '--source-maps'];
const exported = inAdvance(run('expo/bin/cli', ['export', ...FLAGS, '--output-dir', OUT]));

/** The paths of the files that went into a phone's bundle. */
async function bundled(phone: Phone): Promise<string[]> {
  await exported;
  const folder = join(OUT, '_expo/static/js', phone);
  const maps = readdirSync(folder).filter((file) => file.endsWith('.map'));
  const sections = maps.flatMap((file): { map: { sources: string[] } }[] => JSON.parse(read(folder, file)).sections);
  return sections.flatMap(({ map }) => map.sources);
}

const packageOf = (path: string): string | undefined => /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1];

function needsNativeCode(name: string): boolean {
  // react-native-sortables loads this one only where it is linked, and prefers expo-haptics.
  if (name === 'react-native-haptic-feedback') return false;
  const folder = join(ROOT, 'node_modules', name);
  return ['android', 'expo-module.config.json'].some((file) => existsSync(join(folder, file)));
}

test('a malformed server address fails the build', async () => {
  const build = run('expo/bin/cli', ['export', ...FLAGS, '--output-dir', join(SCRATCH, 'refused')], { server: HOST });
  await assert.rejects(build, /EXPO_PUBLIC_SERVER_URL must be/);
});

for (const phone of ['ios', 'android'] as const) {
  test(`${phone} bundle: it has this phone's services, and no test double, server or web speech code`, async () => {
    const paths = await bundled(phone);
    const ours = paths.filter((path) => !packageOf(path));
    for (const service of ['market-activity', 'entry-point']) {
      assert.ok(ours.includes(`/services/${service}/index.${phone}.ts`), `${service} is missing`);
    }
    assert.deepEqual(
      ours.filter((path) => /\/(testing|web|server|hub|e2e|bench)\/|\.(test|web)\./.test(path)),
      [],
    );
    assert.deepEqual(
      paths.filter((path) => /^(onnxruntime|llama-tokenizer|@moonshine|react-native-web$)/.test(packageOf(path) ?? '')),
      [],
    );
  });

  test(`${phone} bundle: autolinking finds every package with native code that it imports`, async () => {
    const native = [...new Set((await bundled(phone)).flatMap((path) => packageOf(path) ?? []))].filter(
      needsNativeCode,
    );
    const found = await linked[phone];
    assert.ok(native.includes('expo-sqlite') && native.includes('react-native-screens'));
    assert.deepEqual(
      native.filter((name) => !found.has(name)),
      [],
    );
  });
}
