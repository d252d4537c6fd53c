import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { ROOT, startServer } from '@/e2e/support/server';
import { name, version } from '@/package.json';

let folder: string;

// A user's shell has none of the variables that `npm test` sets for its own project.
const userEnv = Object.fromEntries(
    Object.entries(process.env).filter(([key]) => !/^npm_(config_local_|package_)/.test(key)),
);

const run = (cwd: string, command: string, ...args: string[]) =>
    execFileSync(command, args, { cwd, env: userEnv, encoding: 'utf8', stdio: 'pipe' }).trim();

const npm = (cwd: string, ...args: string[]) => run(cwd, process.execPath, process.env.npm_execpath, ...args);

const filesIn = (root: string) => fs.readdirSync(root, { recursive: true, encoding: 'utf8' });

const SOURCES = {
    'a tarball': () => path.join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder)),
    'a git URL': () => `git+${pathToFileURL(ROOT)}#${run(ROOT, 'git', 'rev-parse', 'HEAD')}`,
};

test.beforeEach(() => {
    folder = fs.mkdtempSync(path.join(tmpdir(), 'drum-package-'));
    fs.writeFileSync(path.join(folder, 'package.json'), JSON.stringify({ allowScripts: { 'better-sqlite3': true } }));
});

test.afterEach(() => fs.rmSync(folder, { recursive: true, force: true }));

for (const [kind, source] of Object.entries(SOURCES)) {
    test(`installed from ${kind}, the command serves the API and the web app`, async ({ request }) => {
        npm(folder, 'install', '--engine-strict', source());
        const installed = path.join(folder, 'node_modules', name);
        const shipped = filesIn(installed);

        expect(npm(folder, 'exec', '--no', '--', name, '--version')).toBe(version);
        expect(npm(folder, 'exec', '--no', '--', name, '--help')).toContain('DATA_DIR');
        for (const unwanted of ['expo', 'react-native', 'esbuild', `${name}/src`, `${name}/dist/phone`]) {
            expect(fs.existsSync(path.join(folder, 'node_modules', unwanted)), unwanted).toBe(false);
        }

        const home = path.join(folder, 'home');
        const { origin, stop } = await startServer({
            script: path.join(installed, 'dist/server.cjs'),
            cwd: folder,
            env: { DATA_DIR: '', HOME: home, XDG_DATA_HOME: home, LOCALAPPDATA: home },
        });
        try {
            const data = { username: 'drummer', password: 'paradiddle-diddle', create: true };
            expect(await (await request.post(`${origin}/auth/signin`, { data })).json()).toHaveProperty('token');
            expect(await (await request.get(origin)).text()).toContain('<title>Drum Practice Log</title>');

            const worker = await (await request.get(`${origin}/app/service-worker.js`)).text();
            const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
            expect(files).toContainEqual(expect.stringContaining('FontAwesome'));
            for (const file of files) expect((await request.get(`${origin}/app/${file}`)).status(), file).toBe(200);
        } finally {
            expect(await stop()).toBe(0);
        }

        expect(filesIn(home)).toContainEqual(expect.stringMatching(/\.sqlite$/));
        expect(filesIn(installed)).toEqual(shipped);
    });
}
