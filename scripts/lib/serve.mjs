import { pathToFileURL } from 'node:url';

import { SERVER_BUNDLE } from './build.mjs';
import { inRoot } from './run.mjs';

/** Runs the server in this very process, so that signals and arguments reach it with nothing between. */
export async function serve() {
    process.env.DATA_DIR ||= inRoot('data');
    await import(pathToFileURL(SERVER_BUNDLE).href);
}
