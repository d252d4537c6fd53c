import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

export interface Postgres {
    /** The address of a new, empty database. */
    createDatabase(): Promise<string>;
    stop(): Promise<void>;
}

const DEBIAN_ROOT = '/usr/lib/postgresql';

function output(command: string, ...args: string[]): string {
    try {
        return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' }).trim();
    } catch {
        return '';
    }
}

/** The folder that holds PostgreSQL's programs, if it is installed. */
export function findPostgres(): string | undefined {
    const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a)) : [];
    const initdb = [
        ...(process.env.PATH ?? '').split(path.delimiter),
        output('pg_config', '--bindir'),
        ...versions.map((version) => path.join(DEBIAN_ROOT, version, 'bin')),
    ]
        .map((folder) => path.join(folder, 'initdb'))
        .find(existsSync);
    return initdb && path.dirname(realpathSync(initdb));
}

export function hasPostgres(): boolean {
    return Boolean(process.env.TEST_DATABASE_URL || findPostgres());
}

export async function runSql(url: string, statement: string): Promise<void> {
    const client = new Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** It listens on a socket in its own folder, so it takes no port. */
async function startCluster(durable: boolean): Promise<{ url: string; stop(): Promise<void> }> {
    const bin = findPostgres();
    if (!bin) throw new Error('PostgreSQL is not installed, and TEST_DATABASE_URL is not set.');
    const folder = mkdtempSync(path.join(tmpdir(), 'drum-pg-'));
    // PostgreSQL refuses to run as root.
    const owner = process.getuid?.() === 0 && {
        uid: Number(output('id', '-u', 'postgres')),
        gid: Number(output('id', '-g', 'postgres')),
    };
    if (owner) chownSync(folder, owner.uid, owner.gid);
    const options = { cwd: folder, env: { ...process.env, LC_ALL: 'C' }, ...owner };
    const initArgs = ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
    execFileSync(path.join(bin, 'initdb'), initArgs, { ...options, stdio: 'pipe' });

    const args = ['-D', 'data', '-k', folder, '-h', '', '-p', '5432', '-c', `fsync=${durable ? 'on' : 'off'}`];
    const server = spawn(path.join(bin, 'postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    const exited = once(server, 'exit');
    await new Promise<void>((resolve, reject) => {
        let log = '';
        server.stderr.on('data', (chunk) => {
            log = (log + chunk).slice(-2000);
            if (log.includes('ready to accept connections')) resolve();
        });
        exited.then(() => reject(new Error(`PostgreSQL did not start:\n${log}`)), reject);
    });
    return {
        url: `postgres://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`,
        async stop() {
            server.kill('SIGQUIT');
            await exited;
            rmSync(folder, { recursive: true, force: true });
        },
    };
}

/** Throw-away databases, on the server at TEST_DATABASE_URL or on a cluster of their own. */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
    const given = process.env.TEST_DATABASE_URL;
    const cluster = given ? undefined : await startCluster(durable);
    const adminUrl = cluster?.url ?? (given as string);
    const names: string[] = [];
    return {
        async createDatabase() {
            const name = `drum_test_${randomUUID().replaceAll('-', '')}`;
            await runSql(adminUrl, `create database ${name}`);
            names.push(name);
            return Object.assign(new URL(adminUrl), { pathname: name }).href;
        },
        async stop() {
            if (cluster) return cluster.stop();
            for (const name of names) await runSql(adminUrl, `drop database ${name} with (force)`);
        },
    };
}
