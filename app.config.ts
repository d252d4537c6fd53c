import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// Expo compiles only this file, so it cannot import the palette. A test holds the two together.
const GREEN = '#2E7A4D';
const LIGHT_PAGE = '#F8F9FA';
const DARK_PAGE = '#121212';

const APP_ID = 'app.drumpracticelog';

/** Asked for by Expo's template or by a library, for features that this app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.RECORD_AUDIO',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** expo-notifications brings these with ShortcutBadger, for a count on the app's icon that is never set. */
const LAUNCHER_BADGE_PERMISSIONS = [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
    name: 'Drum Practice Log',
    slug: 'drum-practice-log',
    scheme: 'drumpracticelog',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            RCTAsyncStorageExcludeFromBackup: true,
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        },
    },
    android: {
        package: APP_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: GREEN,
        },
        // Without it, the end of a countdown can be announced an hour late.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
    },
    web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
    plugins: [
        // Changes to one native file run last to first, so this one stays above expo-notifications.
        './plugins/withoutPushEntitlement',
        ['./plugins/withStorageLimit', { megabytes: 256 }],
        // Built with the iOS 27 SDK, an app with no scene manifest crashes at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        ['expo-router', { sitemap: false }],
        'expo-localization',
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true }],
        ['expo-notifications', { icon: './assets/images/notification-icon.png', color: GREEN }],
        [
            'expo-splash-screen',
            {
                image: './assets/images/splash.png',
                imageWidth: 160,
                backgroundColor: LIGHT_PAGE,
                dark: { backgroundColor: DARK_PAGE },
            },
        ],
    ],
    // Only the web export sets a base: on a phone it would prefix every route and asset.
    experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_URL },
};

export default config;
