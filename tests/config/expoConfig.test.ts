import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { version } from '@/package.json';
import { PALETTES } from '@/src/constants/palette';

// What `expo prebuild` would write, with every plugin applied.
const config = JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
    }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application[0].$;

const permissions = (removed) =>
    manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
        .sort();

describe('iOS', () => {
    test('asks for no microphone, tracking or other private data', () => {
        expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    });

    test('has no entitlement, so neither push nor iCloud', () => {
        expect(ios.entitlements).toEqual({});
    });

    test('runs in the background only to play audio', () => {
        expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
    });

    test('has the scene manifest without which iOS 27 ends the app at launch', () => {
        const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
        expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    });

    test('keeps the stored log out of backups', () => {
        expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    });

    test('refuses plain HTTP beyond the local network', () => {
        expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });
});

describe('Android', () => {
    test('asks only for the network, audio playback and alerts', () => {
        expect(permissions(false)).toEqual([
            'FOREGROUND_SERVICE',
            'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'SCHEDULE_EXACT_ALARM',
            'VIBRATE',
        ]);
    });

    test('strips the microphone, storage, push and launcher-badge permissions that a library could add', () => {
        expect(permissions(true)).toEqual(
            expect.arrayContaining([
                'RECORD_AUDIO',
                'READ_EXTERNAL_STORAGE',
                'WRITE_EXTERNAL_STORAGE',
                'com.google.android.c2dm.permission.RECEIVE',
                'READ_APP_BADGE',
                'com.sec.android.provider.badge.permission.WRITE',
                'com.huawei.android.launcher.permission.CHANGE_BADGE',
            ]),
        );
    });

    test('keeps the stored log out of backups and device transfers', () => {
        expect(application['android:allowBackup']).toBe('false');
        expect(application['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
    });

    test('has room for a long history', () => {
        expect(android.gradleProperties).toContainEqual({
            type: 'property',
            key: 'AsyncStorage_db_size_in_MB',
            value: '256',
        });
    });
});

test('names no hosted service, and gives phones no base URL', () => {
    expect(config.extra?.eas).toBeUndefined();
    expect(config.android.googleServicesFile).toBeUndefined();
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(config.experiments.baseUrl).toBeUndefined();
});

test('has the version of the package, and every image that it names', () => {
    const images = JSON.stringify(config).match(/\.\/assets\/images\/[\w-]+\.png/g);

    expect(config.version).toBe(version);
    expect(new Set(images).size).toBe(5);
    expect(images.filter((image) => !existsSync(image))).toEqual([]);
});

test.each(['app.config.ts', 'public/index.html', 'public/manifest.json'])('%s keeps to the palette', (file) => {
    const colours = readFileSync(file, 'utf8')
        .toUpperCase()
        .match(/#[0-9A-F]{6}\b/g);

    expect([PALETTES.light.page, PALETTES.dark.page, PALETTES.light.accent]).toEqual(expect.arrayContaining(colours));
});
