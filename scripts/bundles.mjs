// Exports both phones' Hermes bundles, which catches imports that only the web accepts, and holds their size.
import { statSync } from 'node:fs';

import { EXPO_ENV } from './lib/build.mjs';
import { install } from './lib/install.mjs';
import { binOf, inRoot, readJson, runStep } from './lib/run.mjs';

const OUTPUT = 'dist/phone';
const LARGEST_ANDROID_BYTECODE_MB = 9.26;

const megabytesOf = (files) => files.reduce((sum, file) => sum + statSync(inRoot(OUTPUT, file)).size, 0) / 1e6;

await install();
const args = ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', OUTPUT];
// The Hermes compiler for Linux exists only for x64.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
if (!canCompile) args.push('--no-bytecode');
await runStep('Exporting the phone bundles', [binOf('expo'), ...args], {
    ...EXPO_ENV,
    NODE_ENV: 'production',
    // A release bundle needs an address, and these are only measured.
    EXPO_PUBLIC_API_URL: 'https://server.invalid',
});

const { fileMetadata } = readJson(inRoot(OUTPUT, 'metadata.json'));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const code = megabytesOf([bundle]).toFixed(2);
    const files = megabytesOf(assets.map(({ path }) => path)).toFixed(2);
    console.log(`${platform}: ${code} MB of ${canCompile ? 'bytecode' : 'JavaScript'}, ${files} MB of assets`);
}
if (!canCompile) {
    // JavaScript is a third smaller than its bytecode, so it would pass whatever the bytecode's size.
    console.log('Not checked: the size limit is for bytecode, which this machine cannot compile.');
} else if (megabytesOf([fileMetadata.android.bundle]) > LARGEST_ANDROID_BYTECODE_MB) {
    console.error(`The Android bundle is over its limit of ${LARGEST_ANDROID_BYTECODE_MB} MB.`);
    process.exitCode = 1;
}
