// Installs and builds whatever is missing or stale: the packages, the server and the web app.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { exclusively } from './support/exclusively.mjs';
import { inRoot, readIfThere, runNode } from './support/project.mjs';

// Named by what is left out, so that a new source folder counts without being listed here.
const NOT_WEB_FOLDER = /^(node_modules|dist|data|server|docs|e2e|bench|test-results|ios|android)$|(^|\/)(testing$|\.)/;
const NOT_WEB_FILE = /(^|\/)\.(?!env)|\.(test\.tsx?|md|tgz|log|out|pid|sqlite(-\w+)?)$/;

function webSources(folder) {
  return readdirSync(inRoot(folder), { withFileTypes: true }).flatMap((entry) => {
    const name = folder + entry.name;
    if (entry.isDirectory()) return NOT_WEB_FOLDER.test(name) ? [] : webSources(`${name}/`);
    return entry.isFile() && !NOT_WEB_FILE.test(name) ? [name] : [];
  });
}

function webFingerprint() {
  const hash = createHash('sha256');
  for (const file of webSources('').sort()) hash.update(`${file}\0`).update(readFileSync(inRoot(file)));
  // Expo writes these into the bundle.
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(inlined.sort())).digest('hex');
}

await import('./install.mjs');
await import('./build-server.mjs');
await exclusively('build', () => {
  const stamp = inRoot('dist/web.fingerprint');
  const fingerprint = webFingerprint();
  if (readIfThere(stamp) === fingerprint && existsSync(inRoot('dist/web/index.html'))) return;
  console.error('Building the web app.');
  runNode('scripts/build-web.mjs');
  writeFileSync(stamp, fingerprint);
});
