// npm runs this when it packs the project, when it installs it from git, and after an install in a checkout.
// The last needs no build: the commands make their own when it is missing.
import path from 'node:path';

import { buildAll } from './lib/build.mjs';
import { inRoot } from './lib/run.mjs';

// npm's install in its temporary clone inherits --global, and overwrites the folder being installed into.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
    console.error('npm cannot install this globally from git. Run "npm pack GIT_URL", then install the tarball.');
    process.exit(1);
}

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isForAnotherProject = path.relative(inRoot(), process.env.npm_config_local_prefix ?? '.') !== '';

if (isPacking || isForAnotherProject) await buildAll();
