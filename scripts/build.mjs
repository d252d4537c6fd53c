import { buildServer, buildWeb } from './lib/build.mjs';
import { install } from './lib/install.mjs';

await install();
await buildServer();
await buildWeb();
