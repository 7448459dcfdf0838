// npm runs this after an install in the checkout, and before packing, which is also how it installs from a git URL.
import { existsSync, realpathSync } from 'node:fs';

import { inRoot, root, runNode } from './support/project.mjs';

const patchPackage = inRoot('node_modules/patch-package/index.js');
// It is absent after `npm ci --omit=dev`, and so are the packages that it patches.
if (existsSync(patchPackage)) runNode(patchPackage, '--error-on-fail');

// An install from a git URL skips `prepack`. It shows as npm working for another project, or globally.
const { npm_config_local_prefix: project = root, npm_config_global: isGlobal } = process.env;
if (realpathSync(project) !== root || isGlobal === 'true') await import('./build.mjs');
