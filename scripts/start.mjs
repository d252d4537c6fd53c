import { buildAll } from './lib/build.mjs';
import { serve } from './lib/serve.mjs';

await buildAll();
await serve();
