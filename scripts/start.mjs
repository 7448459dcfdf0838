import { inRoot } from './support/project.mjs';

await import('./build.mjs');
// A checkout keeps its data beside it; the installed command keeps it in the home folder.
process.env.DATA_DIR ||= inRoot('data');
await import('../dist/server/main.cjs');
