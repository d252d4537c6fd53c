import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { install } from './install.mjs';
import { binOf, inRoot, runStep } from './run.mjs';

export const SERVER_BUNDLE = inRoot('dist/server.cjs');
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const WEB_BASE_URL = '/app';
const COMMON_SOURCES = ['package.json', 'package-lock.json', 'tsconfig.json', 'scripts/lib/build.mjs'];
const SERVER_SOURCES = ['server', 'src/domain'];
const WEB_SOURCES = [
    'app',
    'src',
    'assets',
    'public',
    'plugins',
    'app.config.ts',
    'babel.config.js',
    'metro.config.js',
];

function filesIn(source) {
    if (!fs.statSync(inRoot(source)).isDirectory()) return [source];
    return fs.readdirSync(inRoot(source)).flatMap((name) => filesIn(`${source}/${name}`));
}

/** By content, because a checkout or a copy changes files' times and nothing else. */
function digestOf(sources) {
    const hash = createHash('sha256');
    for (const file of sources.flatMap(filesIn).sort())
        hash.update(`\0${file}\0`).update(fs.readFileSync(inRoot(file)));
    return hash.digest('hex');
}

async function buildIfStale(output, sources, build) {
    const stamp = inRoot('dist', `.${path.basename(output)}.sources`);
    const digest = digestOf([...COMMON_SOURCES, ...sources]);
    if (fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
    fs.rmSync(stamp, { force: true });
    await build();
    fs.writeFileSync(stamp, digest);
}

export function buildServer() {
    return buildIfStale(SERVER_BUNDLE, SERVER_SOURCES, async () => {
        const esbuild = await import('esbuild');
        await esbuild.build({
            absWorkingDir: inRoot(),
            entryPoints: ['server/main.ts'],
            outfile: SERVER_BUNDLE,
            bundle: true,
            packages: 'external',
            platform: 'node',
            target: 'node20',
            banner: { js: '#!/usr/bin/env node' },
        });
    });
}

/** The worker holds the export and answers navigations under the base. It has no rule for any other request. */
async function writeServiceWorker(folder) {
    const { generateSW } = await import('workbox-build');
    const { warnings } = await generateSW({
        swDest: path.join(folder, 'service-worker.js'),
        globDirectory: folder,
        globPatterns: ['**/*'],
        // The default would leave out the fonts, which are exported under assets/node_modules.
        globIgnores: ['metadata.json'],
        maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
        dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
        navigateFallback: 'index.html',
        inlineWorkboxRuntime: true,
        cleanupOutdatedCaches: true,
        skipWaiting: true,
        clientsClaim: true,
        sourcemap: false,
        mode: 'production',
    });
    if (warnings.length > 0) throw new Error(`The web app would not start offline:\n${warnings.join('\n')}`);
}

function buildWeb() {
    const output = inRoot('dist/web');
    return buildIfStale(output, WEB_SOURCES, async () => {
        // A running server keeps a whole app to serve until the new one is ready.
        const draft = `${output}.draft`;
        await runStep('Building the web app', [binOf('expo'), 'export', '--platform', 'web', '--output-dir', draft], {
            ...EXPO_ENV,
            WEB_BASE_URL,
            NODE_ENV: 'production',
            // The web app talks to the server that serves it, whatever address phone builds are given.
            EXPO_PUBLIC_API_URL: undefined,
            EXPO_NO_DOTENV: '1',
        });
        await writeServiceWorker(draft);
        fs.rmSync(output, { recursive: true, force: true });
        fs.renameSync(draft, output);
    });
}

export async function buildAll() {
    await install();
    await buildServer();
    await buildWeb();
}
