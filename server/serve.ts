import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildApp } from './app';
import { replacedDatabases } from './backup/commands';
import type { Api } from './context';
import type { Database } from './db/database';
import { openDatabase } from './db/open';
import { describeFault } from './http/errors';
import { hasWebApp } from './http/webApp';
import { rebuildAll } from './modules/derived/rebuild';
import type { Settings } from './settings';

const DRAIN_MS = 20_000;
const CLOSE_MS = 5_000;
const START_PATIENCE_MS = 5_000;
const UPKEEP_EVERY_MS = 60_000;

function stopRequested(): Promise<void> {
    // A terminal and a parent process may each send a signal, so a second one changes nothing.
    return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

const reportAs = (job: string) => (error: unknown) => console.error(`${job}: ${describeFault(error)}`);

/** Renews the disk's reserve, and takes up any erasure that a crash or a full disk left pending. */
async function keepUp(database: Database): Promise<void> {
    if (!database.hasRoomFor(0)) console.error('The disk is nearly full, so new data is being refused');
    await database.keepReserve().catch(reportAs('Reserving disk space'));
    await database.eraseFully().catch(reportAs('Erasing deleted accounts, which stays pending'));
}

function announce(app: Api, { host, location, webDir, operator }: Settings): void {
    const name = host.includes(':') ? `[${host}]` : host;
    console.log(`Drum Practice Log is running at http://${name}:${(app.server.address() as AddressInfo).port}`);
    console.log('file' in location ? `Data is kept in ${location.file}` : 'Data is kept in PostgreSQL');
    for (const file of 'file' in location ? replacedDatabases(location.file) : []) {
        console.log(`A restore left ${file}. Deletions do not reach it, so remove it when you can`);
    }
    if (!hasWebApp(webDir)) console.log('The web app is not built, so only the API is served');
    if (!operator.contact) console.log('Set OPERATOR_NAME and OPERATOR_CONTACT, so that users can reach you');
}

async function drain(app: Api): Promise<void> {
    // A kept-alive connection turns idle once its call is answered, and would hold the process open.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(giveUp);
}

/** Serves until SIGTERM or SIGINT, then finishes the calls under way. */
export async function serve(settings: Settings): Promise<void> {
    const { host, port, location, databaseTimeoutMs: timeoutMs, ...options } = settings;
    const database = await openDatabase('url' in location ? { ...location, timeoutMs } : location);
    const upkeep = setInterval(keepUp, UPKEEP_EVERY_MS, database);
    try {
        await Promise.race([keepUp(database), sleep(START_PATIENCE_MS, undefined, { ref: false })]);
        const app = await buildApp({ database, ...options });
        const stopped = stopRequested();
        await app.listen({ host, port });
        announce(app, settings);
        // An account in use is rebuilt on the spot. This reaches the others, whose places on the boards may change.
        const stopping = new AbortController();
        const rebuilt = rebuildAll({ ...database, now: Date.now }, { staleOnly: true, signal: stopping.signal }).catch(
            reportAs('Rebuilding accounts under new rules'),
        );
        await stopped;
        stopping.abort();
        await drain(app);
        await Promise.race([rebuilt, sleep(CLOSE_MS, undefined, { ref: false })]);
    } finally {
        clearInterval(upkeep);
        // A silent PostgreSQL never says goodbye. Every write that was acknowledged is committed by now.
        setTimeout(() => process.exit(), CLOSE_MS).unref();
        await database.db.destroy();
    }
}
