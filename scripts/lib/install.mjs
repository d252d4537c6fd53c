import { existsSync } from 'node:fs';

import { inRoot, npmCli, readJson, runStep } from './run.mjs';

function matchesLockfile() {
    // npm writes this file last, so it is missing after an interrupted install.
    if (!existsSync(inRoot('node_modules/.package-lock.json'))) return false;
    return Object.entries(readJson(inRoot('package-lock.json')).packages).every(([folder, { version, optional }]) => {
        if (folder === '' || optional) return true;
        const manifest = inRoot(folder, 'package.json');
        return existsSync(manifest) && readJson(manifest).version === version;
    });
}

/** Installs the locked packages, unless they are all there. */
export async function install() {
    if (matchesLockfile()) return;
    // NODE_ENV=production, or the flags of the npm command that led here, must not change what goes where.
    const flags = ['--include=dev', '--global=false', '--dry-run=false', `--prefix=${inRoot()}`];
    await runStep('Installing packages', [npmCli(), 'ci', '--no-audit', '--no-fund', ...flags]);
}
