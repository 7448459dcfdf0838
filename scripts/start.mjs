import { pathToFileURL } from 'node:url';

import { inRoot } from './support/project.mjs';

// npm passes a signal only to the shell between it and us. Some shells then die alone, leaving the server on its port.
const parent = process.ppid;
if (process.env.npm_lifecycle_event === 'start') {
  setInterval(() => process.ppid !== parent && process.kill(process.pid), 200).unref();
}

await import('./build.mjs');
// A checkout keeps its data beside it; the installed command keeps it in the home folder.
process.env.DATA_DIR ||= inRoot('data');
await import(pathToFileURL(inRoot('dist/server/main.cjs')));
