import { parseArgs } from 'node:util';

import { version } from '@/package.json';

import { backUp, renewEpoch, restore } from './backup/commands';
import { errorCode } from './db/transact';
import { serve } from './serve';
import { DEFAULT_DATA_DIR, DEFAULT_PORT, readSettings } from './settings';

const HELP = `Usage: drum-practice-log [command]

Commands:
  serve             Serve the API and the web app (the default)
  backup FILE       Copy the SQLite database to a new file; safe while serving
  restore FILE      Replace the SQLite database with a backup; stop the server first
  new-epoch [URL]   After any other kind of restore: make devices send what the backup lacked.
                    With the URL of the replaced PostgreSQL database, deleted accounts stay deleted

Options:
  -h, --help        Show this help
  -v, --version     Show the version

Settings, as environment variables:
  PORT              Port to listen on; 0 takes a free one (${DEFAULT_PORT})
  HOST              Address to listen on (127.0.0.1)
  DATA_DIR          Folder of the SQLite database (${DEFAULT_DATA_DIR})
  DATABASE_URL      A postgres:// address, to use PostgreSQL instead
  WEB_DIR           Folder of the built web app (the one in this package)
  OPERATOR_NAME     Who runs this server, for its privacy page
  OPERATOR_CONTACT  How users and parents reach you, such as an e-mail address
  PRIVACY_NOTE      A paragraph for that page: where the server is, how long backups are kept
  TRUST_PROXY       Addresses of your proxies, separated by commas (none)
  RATE_LIMIT_SCALE  Multiplies every rate limit; 0 switches them off (1)`;

async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
    });
    if (values.help) return console.log(HELP);
    if (values.version) return console.log(version);

    const [command = 'serve', ...operands] = positionals;
    const settings = readSettings(process.env);
    const { location } = settings;
    if (command === 'serve' && operands.length === 0) return serve(settings);
    if (command === 'backup' && operands.length === 1) return console.log(backUp(location, operands[0]));
    if (command === 'restore' && operands.length === 1) return console.log(await restore(location, operands[0]));
    if (command === 'new-epoch' && operands.length <= 1) return console.log(await renewEpoch(location, operands[0]));
    throw new Error(`Cannot run "${positionals.join(' ')}". See --help.`);
}

main().catch((error: Error) => {
    const hint = errorCode(error) === 'EADDRINUSE' ? '. Set PORT to another port.' : '';
    console.error(`drum-practice-log: ${error.message || errorCode(error)}${hint}`);
    process.exitCode = 1;
});
