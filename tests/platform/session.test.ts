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

import { files } from '../support/native/files';
import { keychain } from '../support/native/keychain';
import { alerts } from '../support/native/notifications';

// The app's start-up on its real storage, files and notifier, with only the native modules beneath them replaced.

const mockNetworkListeners = new Set();

jest.mock('expo-network', () => ({
    addNetworkStateListener(listener) {
        mockNetworkListeners.add(listener);
        return { remove: () => mockNetworkListeners.delete(listener) };
    },
}));

const SAM = { username: 'sam', password: 'paradiddle' };
let server;

function wakeUp() {
    mockNetworkListeners.forEach((listener) => listener());
    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');
}

async function startDevice() {
    const { result } = renderHook(useStartUp);
    await waitFor(() => expect(result.current[0].phase).toBe('open'));
    return result.current[0].device;
}

beforeEach(async () => {
    await AsyncStorage.clear();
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
            keychain.set(key, value);
            wakeUp();
            await new Promise((resolve) => setTimeout(resolve, 20));
        });
        await act(() => device.signIn(SAM));
        await device.wakeUp();
        expect(new Set(server.revoked)).toEqual(new Set(['token-1']));
        expect(device.store.getState().session.token).toBe('token-2');
        expect(keychain.get('account.user')).toContain('token-2');
    },
);

test.each(['here', 'on another device'])(
    'a deletion %s clears exports, the keychain and notifications',
    async (where) => {
        const device = await startDevice();
        await device.signIn(SAM);
        await shareFile('user', { name: 'log.csv', format: 'csv', text: 'private' });
        await notifier.schedule(Date.now() + 60_000, 'Time to practise');
        alerts.showing.push('Time is up');
        const held = () => [files.disk.size, keychain.size, alerts.pending.size + alerts.showing.length];
        expect(held()).toEqual([2, 1, 2]);

        if (where === 'here') await device.deleteAccount();
        server.deleted = true;
        wakeUp();
        await waitFor(() => expect(device.store.getState().settings.accounts).toEqual({}));
        expect(held()).toEqual([0, 0, 0]);
        expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/'))).toEqual([]);
    },
);
