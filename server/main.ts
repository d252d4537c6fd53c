import { parseArgs } from 'node:util';

import { version } from '@/package.json';

import { backUp, renewEpoch, restore } from './backup/commands';
import { listLargest, newRecoveryCode, removeAccount } from './commands/accounts';
import { rebuild } from './commands/rebuild';
import type { Database } from './db/database';
import { errorCode, isDiskFull } from './db/faults';
import { requireExisting, withDatabase } from './db/open';
import { DEFAULT_ACCOUNT_MEGABYTES } from './limits/storage';
import { serve } from './serve';
import { DEFAULT_DATA_DIR, DEFAULT_PORT, readSettings, type Settings } from './settings';

const HELP = `Usage: drum-practice-log [command]

Commands:
  serve                       Serve the API and the web app (the default)
  account recovery-code NAME  Issue a new recovery code, for someone who is locked out
  account delete NAME --yes   Delete an account as the app does, with any groups that it teaches
  account largest             List the accounts that store the most
  rebuild                     Derive every account's totals, ladders, milestones and board places afresh
  backup FILE                 Copy the SQLite database to a new file
  restore FILE                Replace the SQLite database with a backup, and keep the old one beside it
  new-epoch [URL]             After any other kind of restore: make devices send what the backup lacked.
                              With the URL of the replaced PostgreSQL database, deleted accounts stay deleted
All but restore are safe while serving.

Options:
  -h, --help                  Show this help
  -v, --version               Show the version

Settings, as environment variables:
  PORT                Port to listen on; 0 takes a free one (${DEFAULT_PORT})
  HOST                Address to listen on (127.0.0.1)
  DATA_DIR            Folder of the SQLite database (${process.env.DATA_DIR || DEFAULT_DATA_DIR})
  DATABASE_URL        A postgres:// address, to use PostgreSQL instead
  DATABASE_TIMEOUT    Seconds that a call waits for PostgreSQL (10)
  WEB_DIR             Folder of the built web app (the one in this package)
  OPERATOR_NAME       Who runs this server, for its privacy page
  OPERATOR_CONTACT    How users and parents reach you, such as an e-mail address
  PRIVACY_NOTE        A paragraph for that page: where the server is, how long backups are kept
  TRUST_PROXY         Addresses of your proxies, separated by commas (none)
  ACCOUNT_STORAGE_MB  How much one account can store (${DEFAULT_ACCOUNT_MEGABYTES})
  RATE_LIMIT_SCALE    Multiplies every rate limit; 0 switches them off (1)`;

/** Gives the text to print, if any. */
async function run(words: string[], confirmed: boolean, settings: Settings): Promise<string | void> {
    const { location } = settings;
    const is = (command: string, operands: number): boolean => {
        const name = command.split(' ');
        return words.length === name.length + operands && name.every((word, index) => word === words[index]);
    };
    const last = words[words.length - 1];
    const onDatabase = (work: (database: Database) => Promise<string>): Promise<string> => {
        requireExisting(location);
        return withDatabase(location, work);
    };

    if (words.length === 0 || is('serve', 0)) return serve(settings);
    if (is('account recovery-code', 1)) return onDatabase((database) => newRecoveryCode(database, last));
    if (is('account delete', 1)) return onDatabase((database) => removeAccount(database, last, confirmed));
    if (is('account largest', 0)) return onDatabase(listLargest);
    if (is('rebuild', 0)) return onDatabase(rebuild);
    if (is('backup', 1)) return backUp(location, last);
    if (is('restore', 1)) return restore(location, last);
    if (is('new-epoch', 0) || is('new-epoch', 1)) return renewEpoch(location, words[1]);
    throw new Error(`Cannot run "${words.join(' ')}". See --help.`);
}

async function main(): Promise<void> {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            help: { type: 'boolean', short: 'h' },
            version: { type: 'boolean', short: 'v' },
            yes: { type: 'boolean', default: false },
        },
    });
    if (values.help) return console.log(HELP);
    if (values.version) return console.log(version);
    const text = await run(positionals, values.yes, readSettings(process.env));
    if (text) console.log(text);
}

function hintFor(error: Error): string {
    if (errorCode(error) === 'EADDRINUSE') return '. Set PORT to another port.';
    return isDiskFull(error) ? '. The disk is full: free some space, and try again.' : '';
}

main().catch((error: Error) => {
    console.error(`drum-practice-log: ${error.message || errorCode(error)}${hintFor(error)}`);
    process.exitCode = 1;
});
