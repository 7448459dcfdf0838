// npm runs this after an install in the checkout, and before packing, which is also how it installs from a git URL.
import { existsSync, realpathSync } from 'node:fs';

import { inRoot, root, runNode } from './support/project.mjs';

const isGlobal = process.env.npm_config_global === 'true';

// Otherwise npm reports success, and leaves the command as a link into a clone that it has deleted.
if (isGlobal && process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_install_links !== 'true') {
  console.error('To install globally from a git URL, add --install-links.');
  process.exit(1);
}

const patchPackage = inRoot('node_modules/patch-package/index.js');
// It is absent after `npm ci --omit=dev`, and so are the packages that it patches.
if (existsSync(patchPackage)) runNode(patchPackage, '--error-on-fail');

// An install from a git URL skips `prepack`. It shows as npm working for another project, or globally.
if (realpathSync(process.env.npm_config_local_prefix ?? root) !== root || isGlobal) await import('./build.mjs');
