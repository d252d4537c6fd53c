// Stand-ins for native modules. A test of a platform module replaces these with its own.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-secure-store', () => {
    const values = new Map();
    return {
        getItemAsync: async (key) => values.get(key) ?? null,
        setItemAsync: async (key, value) => void values.set(key, value),
        deleteItemAsync: async (key) => void values.delete(key),
    };
});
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

// Set up here, so that they hold whatever the order of a test's imports.
if (/[\\/]screens[\\/][^\\/]+$/.test(expect.getState().testPath)) require('./screenMocks');
