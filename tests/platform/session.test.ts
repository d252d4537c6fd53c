import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { Refusal, Unreachable } from '@/src/api/errors';
import { realHost } from '@/src/db/session/realHost';
import { startTimer } from '@/src/db/timer/timer';
import { useStartUp } from '@/src/modules/shell/useStartUp';
import { shareFile } from '@/src/platform/files';
import { notifier } from '@/src/platform/notifier';

// The app's start-up on its real storage, files and notifier, with only the native modules beneath them replaced.

const mockPhone = { keychain: new Map(), files: new Set(), alerts: new Set(), onNetwork: new Set() };

jest.mock('expo-network', () => ({
    addNetworkStateListener(listener) {
        mockPhone.onNetwork.add(listener);
        return { remove: () => mockPhone.onNetwork.delete(listener) };
    },
}));
jest.mock('expo-secure-store', () => ({
    getItemAsync: async (key) => mockPhone.keychain.get(key) ?? null,
    setItemAsync: jest.fn(),
    deleteItemAsync: async (key) => void mockPhone.keychain.delete(key),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    function Item(...parts) {
        const uri = parts.map((part) => part.uri ?? part).join('/');
        const inside = () => [...mockPhone.files].filter((path) => path.startsWith(uri));
        const remove = () => inside().forEach((path) => mockPhone.files.delete(path));
        return { uri, exists: inside().length > 0, create: () => mockPhone.files.add(uri), write() {}, delete: remove };
    }
    return { File: Item, Directory: Item, Paths: { cache: 'cache' } };
});
jest.mock('@/src/platform/localNotifications', () => ({
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler() {},
    setNotificationChannelAsync() {},
    getPermissionsAsync: () => ({ status: 'granted' }),
    scheduleNotificationAsync: () => void mockPhone.alerts.add('pending').add('showing'),
    cancelAllScheduledNotificationsAsync: () => mockPhone.alerts.delete('pending'),
    dismissAllNotificationsAsync: () => mockPhone.alerts.delete('showing'),
}));

const SAM = { username: 'sam', password: 'paradiddle' };
let server;

function wakeUp() {
    mockPhone.onNetwork.forEach((listener) => listener());
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
}

async function startDevice() {
    const { result } = renderHook(useStartUp);
    await waitFor(() => expect(result.current[0].phase).toBe('open'));
    return result.current[0].device;
}

beforeEach(async () => {
    await AsyncStorage.clear();
    mockPhone.keychain.clear();
    jest.mocked(SecureStore.setItemAsync).mockImplementation(
        async (key, value) => void mockPhone.keychain.set(key, value),
    );
    server = { issued: 0, revoked: [], deleted: false };
    realHost.transport = async ({ method, path }, token) => {
        if (server.deleted) throw new Refusal(401, { code: 'account_deleted', message: '' });
        if (path === '/auth/signin')
            return { token: `token-${++server.issued}`, userId: 'user', profile: null, serverTime: Date.now() };
        if (path === '/auth/signout') return void server.revoked.push(token);
        if (path !== '/account') throw new Unreachable();
        server.deleted = method === 'DELETE';
        return { taughtGroups: [] };
    };
});

test.each(['keep', 'discardAll'])(
    'waking up in the middle of a sign-in, after %s, revokes only the old token',
    async (choice) => {
        const device = await startDevice();
        await device.signIn(SAM);
        await device.store.getState().session.account.store.dispatch(startTimer('timer'));
        await device.signOut(choice);

        // A password manager's prompt sends the app to the background and back at just such a moment.
        jest.mocked(SecureStore.setItemAsync).mockImplementationOnce(async (key, value) => {
            mockPhone.keychain.set(key, value);
            wakeUp();
            await new Promise((resolve) => setTimeout(resolve, 20));
        });
        await act(() => device.signIn(SAM));
        await device.wakeUp();
        expect(new Set(server.revoked)).toEqual(new Set(['token-1']));
        expect(device.store.getState().session.token).toBe('token-2');
        expect(mockPhone.keychain.get('account.user')).toContain('token-2');
    },
);

test.each(['here', 'on another device'])(
    'a deletion %s clears exports, the keychain and notifications',
    async (where) => {
        const device = await startDevice();
        await device.signIn(SAM);
        await shareFile('user', { name: 'log.csv', format: 'csv', text: 'private' });
        await notifier.schedule(Date.now() + 60_000, 'Time to practise');
        const held = () => [mockPhone.files.size, mockPhone.keychain.size, mockPhone.alerts.size];
        expect(held()).toEqual([2, 1, 2]);

        if (where === 'here') await device.deleteAccount();
        server.deleted = true;
        wakeUp();
        await waitFor(() => expect(device.store.getState().settings.accounts).toEqual({}));
        expect(held()).toEqual([0, 0, 0]);
        expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/'))).toEqual([]);
    },
);
