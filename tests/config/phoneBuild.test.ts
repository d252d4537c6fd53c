import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs a module in a new shell with none of Expo's variables, as Xcode would, and gives what it prints. */
function evaluate(code) {
    const env = { PATH: process.env.PATH, NODE_ENV: 'production' };
    return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', code], { env, encoding: 'utf8' }));
}

/** What Metro makes of each import, once Expo has read `envFile` as the project's .env.production. */
function resolve(envFile, imports) {
    const folder = mkdtempSync(path.join(tmpdir(), 'phone-build-'));
    writeFileSync(path.join(folder, '.env.production'), envFile);
    try {
        return evaluate(`
            import { createRequire } from 'node:module';
            const require = createRequire(process.cwd() + '/');
            createRequire(require.resolve('expo/package.json'))('@expo/env').load(${JSON.stringify(folder)}, { silent: true });
            const { resolveRequest } = require('./metro.config.js').resolver;
            console.log(JSON.stringify(${JSON.stringify(imports)}.map(({ name = 'react', platform, dev = false }) => {
                try {
                    return resolveRequest({ dev, resolveRequest: () => ({ type: 'sourceFile' }) }, name, platform).type;
                } catch (error) {
                    return error.message;
                }
            })));`);
    } finally {
        rmSync(folder, { recursive: true });
    }
}

const BUILDS = [{ platform: 'ios' }, { platform: 'android' }, { platform: 'ios', dev: true }, { platform: 'web' }];
const ADDRESS = 'EXPO_PUBLIC_API_URL=https://drums.example.org\n';

test.each(['', 'EXPO_PUBLIC_API_URL=drums.example.org'])('a release bundle for a phone fails with "%s"', (envFile) => {
    const refused = expect.stringContaining('.env.production');
    expect(resolve(envFile, BUILDS)).toEqual([refused, refused, 'sourceFile', 'sourceFile']);
});

test('with the address in its file every build goes ahead, less only the unused icon font', () => {
    const font = { name: '@expo-google-fonts/material-symbols/400Regular', platform: 'android' };
    expect(resolve(ADDRESS, [...BUILDS, font])).toEqual([...BUILDS.map(() => 'sourceFile'), 'empty']);
});

test("the dev server is offline only if its caller says so, and the app calls this computer's server", () => {
    const [plain, offline] = evaluate(`
        import { devServerEnv } from './scripts/lib/phoneEnv.mjs';
        console.log(JSON.stringify([{}, { EXPO_OFFLINE: '1' }].map((env) => devServerEnv(env, '192.168.1.5', 3000))));`);
    expect([plain.EXPO_OFFLINE, offline.EXPO_OFFLINE]).toEqual([undefined, '1']);
    expect(plain).toMatchObject({ EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: 'http://192.168.1.5:3000' });
});
