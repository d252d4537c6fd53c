import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { overHttp } from './harness';
import type { DatabaseLocation } from '../../server/db/database';

const ROOT = path.resolve(__dirname, '../..');

/** Matches a command that failed, for `toMatchObject`. */
export const failure = (words: string) => ({ status: 1, stderr: expect.stringContaining(words) });

/** The `drum-practice-log` command, bundled for this suite and run as a process of its own. */
export function bundledCommand() {
    const folder = mkdtempSync(path.join(tmpdir(), 'drum-command-'));
    const outfile = path.join(folder, 'server.cjs');
    const running = new Set<() => Promise<unknown>>();

    beforeAll(() => {
        const entryPoints = [path.join(ROOT, 'server/main.ts')];
        buildSync({ entryPoints, outfile, bundle: true, packages: 'external', platform: 'node' });
    });
    afterEach(() => Promise.all([...running].map((kill) => kill())));
    afterAll(() => rmSync(folder, { recursive: true, force: true }));

    const envFor = (location: DatabaseLocation, settings: object = {}) => ({
        PATH: process.env.PATH,
        NODE_PATH: path.join(ROOT, 'node_modules'),
        PORT: '0',
        ...('url' in location ? { DATABASE_URL: location.url } : { DATA_DIR: path.dirname(location.file) }),
        ...settings,
    });

    function run(location: DatabaseLocation, args: string[], settings?: object) {
        const env = envFor(location, settings);
        return spawnSync(process.execPath, [outfile, ...args], { env, encoding: 'utf8', timeout: 60_000 });
    }

    /** With `fileBlocks`, no file of the server's can grow past that many blocks of 512 bytes. */
    async function serve(location: DatabaseLocation, settings?: object, fileBlocks?: number) {
        const limited = fileBlocks ? ['sh', '-c', `ulimit -f ${fileBlocks} && exec "$0" "$1"`] : [];
        const [program, ...args] = [...limited, process.execPath, outfile];
        const child = spawn(program, args, { env: envFor(location, settings) });
        const closed = once(child, 'close');
        const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
            running.delete(stop);
            child.kill(signal);
            return (await closed)[0];
        };
        running.add(stop);
        let output = '';
        child.stderr.on('data', (chunk) => (output += chunk));
        const url = await new Promise<string>((resolve, reject) => {
            child.stdout.on('data', (chunk) => {
                const address = /http:\S+(?=\n)/.exec((output += chunk));
                if (address) resolve(address[0]);
            });
            closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
        });
        return { url, call: overHttp(url), stop, output: () => output };
    }

    return { folder, run, serve };
}
