// npm test                 lint, types, jest and the browser tests
// npm test -- --all        those, the phone bundles and the installed package
// npm test -- SUITE...     only the suites named
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { install } from './lib/install.mjs';
import { binOf, npmCli, readJson, runNode } from './lib/run.mjs';

await install();
const { require: requireTypeScript } = await import('tsx/cjs/api');
const { findChromium } = requireTypeScript('../e2e/support/browser.ts', import.meta.url);
const { hasPostgres } = requireTypeScript('../tests/support/postgres.ts', import.meta.url);

const notRun = [];

/** A run that fails without naming a failed test, as when it cannot start, still counts as one failure. */
async function counted(run, countsIn) {
    const folder = mkdtempSync(path.join(tmpdir(), 'drum-test-'));
    const report = path.join(folder, 'report.json');
    const code = await run(report);
    const { passed, failed } = existsSync(report) ? countsIn(readJson(report)) : { passed: 0, failed: 0 };
    rmSync(folder, { recursive: true });
    return { passed, failed: code === 0 ? failed : Math.max(failed, 1) };
}

async function check(script) {
    const code = await runNode([npmCli(), 'run', '--silent', script]);
    return code === 0 ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

function jest() {
    if (!hasPostgres()) notRun.push('the API tests on PostgreSQL (install it, or set TEST_DATABASE_URL)');
    return counted(
        (report) => runNode([binOf('jest'), '--json', `--outputFile=${report}`], { env: { NODE_ENV: 'test' } }),
        (report) => ({
            passed: report.numPassedTests,
            failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        }),
    );
}

function playwright(config) {
    const args = [binOf('@playwright/test', 'playwright'), 'test', `--config=${config}`, '--reporter=list,json'];
    return counted(
        (report) => runNode(args, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } }),
        ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
    );
}

function browser() {
    if (findChromium()) return playwright('playwright.config.ts');
    notRun.push('the browser tests (put Chromium on PATH, or set CHROMIUM_PATH)');
    return { passed: 0, failed: 0 };
}

const USUAL = { lint: () => check('lint'), types: () => check('types'), jest, browser };
const SUITES = {
    ...USUAL,
    bundles: () => check('bundles'),
    package: () => playwright('tests/package/playwright.config.ts'),
};

const asked = process.argv.slice(2).flatMap((name) => (name === '--all' ? Object.keys(SUITES) : name));
const unknown = asked.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
    console.error(`There is no suite "${unknown}". Give --all, or any of: ${Object.keys(SUITES).join(', ')}.`);
    process.exit(2);
}

const results = [];
for (const name of asked.length > 0 ? asked : Object.keys(USUAL)) {
    console.log(`\n== ${name} ==`);
    results.push({ name, ...(await SUITES[name]()) });
}

const absenceFails = ['true', '1'].includes(process.env.CI);
const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
const failures = total('failed') + (absenceFails ? notRun.length : 0);

console.log();
for (const { name, failed } of results) if (failed > 0) console.log(`Failed: ${name}`);
for (const suite of notRun) console.log(`Not run${absenceFails ? ', which fails in CI' : ''}: ${suite}`);
console.log(`${total('passed')} passed, ${failures} failed`);
process.exitCode = failures === 0 ? 0 : 1;
