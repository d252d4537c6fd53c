import { existsSync } from 'node:fs';

import { buildServer } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { inRoot } from './lib/run.mjs';
import { serve } from './lib/serve.mjs';

// Only a bare clone is installed: a host may have left out the development packages on purpose.
if (!existsSync(inRoot('node_modules'))) await install();
await buildServer();
await serve();
