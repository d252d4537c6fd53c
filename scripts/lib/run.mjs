// Everything in scripts/lib may run before `npm ci`, so its static imports are Node's own modules only.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

export const inRoot = (...parts) => path.join(ROOT, ...parts);

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** The script behind a package's command. Node runs it directly, since `.bin` needs a shell on Windows. */
export function binOf(name, command = name) {
    const { bin } = readJson(inRoot('node_modules', name, 'package.json'));
    return inRoot('node_modules', name, typeof bin === 'string' ? bin : bin[command]);
}

/** The npm that started this script. */
export function npmCli() {
    if (!process.env.npm_execpath) throw new Error('Start this script with "npm run".');
    return process.env.npm_execpath;
}

/** Runs a Node script in the project's root and answers its exit code. Stopping this process stops it too. */
export function runNode(args, { env, stdio = 'inherit' } = {}) {
    const child = spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...env }, stdio });
    const stop = (signal) => {
        child.once('exit', () => process.kill(process.pid, signal));
        child.kill(signal);
    };
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
    return new Promise((resolve, reject) => {
        child.once('error', reject);
        child.once('exit', (code) => {
            for (const signal of STOP_SIGNALS) process.off(signal, stop);
            resolve(code ?? 1);
        });
    });
}

/** Runs a step that the command cannot do without. It writes to stderr, leaving stdout to the command itself. */
export async function runStep(title, args, env) {
    console.error(`${title}...`);
    const code = await runNode(args, { env, stdio: ['ignore', 2, 2] });
    if (code === 0) return;
    console.error(`${title} failed.`);
    process.exit(code);
}
