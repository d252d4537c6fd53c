import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { openDatabase } from './db/database';
import { describeFault } from './http/errors';
import { hasWebApp } from './http/webApp';
import type { Settings } from './settings';

const DRAIN_MS = 20_000;

function stopRequested(): Promise<void> {
    // A terminal and a parent process may each send a signal, so a second one changes nothing.
    return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

/** Serves until SIGTERM or SIGINT, then finishes the calls under way. */
export async function serve({ host, port, location, ...options }: Settings): Promise<void> {
    const database = await openDatabase(location);
    try {
        // Finishes a deletion that was committed just before a crash.
        await database.erase().catch((error) => console.error(`Erasing deleted data: ${describeFault(error)}`));
        const app = await buildApp({ database, ...options });
        const stopped = stopRequested();
        await app.listen({ host, port });
        const name = host.includes(':') ? `[${host}]` : host;
        console.log(`Drum Practice Log is running at http://${name}:${(app.server.address() as AddressInfo).port}`);
        console.log('file' in location ? `Data is kept in ${location.file}` : 'Data is kept in PostgreSQL');
        if (!hasWebApp(options.webDir)) console.log('The web app is not built, so only the API is served');
        if (!options.operator.contact)
            console.log('Set OPERATOR_NAME and OPERATOR_CONTACT, so that users can reach you');

        await stopped;
        // A kept-alive connection turns idle once its call is answered, and would hold the process open.
        const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
        const giveUp = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
        await app.close();
        clearInterval(sweep);
        clearTimeout(giveUp);
    } finally {
        await database.db.destroy();
    }
}
