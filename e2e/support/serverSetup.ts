import { execFileSync } from 'node:child_process';

import { ROOT, startServer } from './server';

/** Builds what is stale, and serves it for the whole run. */
export default async function serverSetup(): Promise<() => Promise<unknown>> {
    execFileSync(process.execPath, ['scripts/build.mjs'], { cwd: ROOT, stdio: 'inherit' });
    const server = await startServer();
    // Workers start after this, and read the config again.
    process.env.E2E_ORIGIN = server.origin;
    return server.stop;
}
