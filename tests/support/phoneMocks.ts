// Stand-ins for native modules.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// expo-router's testing library puts this module in Reanimated's place, so what it lacks is added here.
jest.mock('react-native-reanimated/mock', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    __esModule: true,
    useReducedMotion: () => false,
}));
jest.mock('expo-intent-launcher', () => ({
    ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
    startActivityAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-secure-store', () => require('./native/keychain').secureStore);
// Seeing Node's Buffer, the decoder would take Expo's UTF-8-only TextDecoder for Node's. A phone has no Buffer.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
    const nodeBuffer = globalThis.Buffer;
    nodeBuffer.TYPED_ARRAY_SUPPORT = true;
    const decoder = jest.requireActual('@exodus/bytes/encoding-lite.js');
    delete nodeBuffer.TYPED_ARRAY_SUPPORT;
    return decoder;
});
jest.mock('@react-native-community/datetimepicker', () => ({}));
// The preset's Modal never says that it has gone, as the real one does on iOS.
jest.mock('react-native/Libraries/Modal/Modal', () => {
    const { createElement, useEffect } = require('react');
    function Modal({ visible = true, onDismiss, ...props }) {
        useEffect(() => {
            if (!visible && require('react-native').Platform.OS === 'ios') onDismiss?.();
        }, [visible, onDismiss]);
        return visible ? createElement('Modal', { visible, ...props }) : null;
    }
    return { __esModule: true, default: Modal };
});

beforeEach(() => require('./native/keychain').keychain.clear());

// Set up here, so that they hold whatever the order of a test's imports.
if (/[\\/]screens[\\/][^\\/]+$/.test(expect.getState().testPath)) require('./screenMocks');
else require('./nativeMocks');
