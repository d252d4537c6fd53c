import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = path.resolve(__dirname, '../..');

export interface RunningServer {
    origin: string;
    pid: number | undefined;
    dataDir: string;
    /** Sends SIGTERM, removes the temporary data, and answers the exit code. */
    stop(): Promise<number | null>;
}

interface Launch {
    /** The script that Node runs; the built server unless given. */
    script?: string;
    cwd?: string;
    env?: Record<string, string>;
}

/** Starts a real server on a free loopback port with an empty database, so that runs never meet. */
export async function startServer({
    script = 'dist/server.cjs',
    cwd = ROOT,
    env,
}: Launch = {}): Promise<RunningServer> {
    const dataDir = mkdtempSync(path.join(tmpdir(), 'drum-e2e-'));
    // An empty setting counts as unset. A developer's own database must never be used here.
    const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: '', WEB_DIR: '' };
    const child = spawn(process.execPath, [script], {
        cwd,
        env: { ...process.env, ...settings, RATE_LIMIT_SCALE: '0', ...env },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit').then(([code]) => {
        rmSync(dataDir, { recursive: true, force: true });
        return code;
    });
    const origin = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
            if (address) resolve(address[0]);
        });
        exited.then((code) => reject(new Error(`The server ended with code ${code} before it listened.`)), reject);
    });
    return {
        origin,
        pid: child.pid,
        dataDir,
        stop() {
            child.kill('SIGTERM');
            return exited;
        },
    };
}
