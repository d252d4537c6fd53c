import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { screen, waitFor } from 'expo-router/testing-library';

import { Refusal } from '@/src/api/errors';
import { clearExportFiles } from '@/src/platform/files';
import { notifier } from '@/src/platform/notifier';
import { localDate } from '@/src/utils/localDate';

import { press, type } from '../support/gestures';
import { generateHistory } from '../support/history';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

const history = (entries) => generateHistory({ entries, days: 5, today: localDate(Date.now()) });
const overview = (taughtGroups = []) => ({
    username: 'sam',
    counts: { entries: 1, memberships: taughtGroups.length },
    taughtGroups,
});

test('deleting clears the phone and leaves Sign-in alone on the stack', async () => {
    await storeAccount({ entries: history(3) });
    const deletion = jest.fn();
    answerCalls({
        'GET /account': () => overview([{ id: 'g', name: 'Monday', memberCount: 4 }]),
        'DELETE /account': deletion,
    });
    await startApp('Signed in as sam', '/settings');
    await press('Delete account');
    expect(await screen.findByText('4 members, including you')).toBeOnTheScreen();
    expect(screen.getByTestId('goes-entries')).toHaveTextContent('3');

    await type('Type DELETE to confirm', 'delete ');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await press('Delete this group too', 'switch');
    await press('Delete my account');
    expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
    expect(deletion.mock.calls).toMatchObject([[{ body: { confirm: 'DELETE', deleteGroups: true } }]]);
    expect(router.canGoBack()).toBe(false);
    await waitFor(async () =>
        expect((await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith('device/'))).toEqual([]),
    );
    expect(clearExportFiles).toHaveBeenCalledWith('user');
    expect(notifier.cancelAll).toHaveBeenCalled();
});

test('an old sign-in has to give its password or recovery code', async () => {
    await storeAccount();
    const deletion = jest
        .fn()
        .mockRejectedValueOnce(new Refusal(422, { code: 'invalid', field: 'password', message: '' }));
    answerCalls({
        'GET /account': () => ({ ...overview(), passwordNeeded: true }),
        'GET /about': () => ({ operatorName: 'Example Drum School', operatorContact: 'office@example.org' }),
        'DELETE /account': deletion,
    });
    await startApp('office@example.org', '/delete-account');
    await type('Type DELETE to confirm', 'DELETE');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await type('Password or recovery code', 'a guess');
    await press('Delete my account');
    expect(await screen.findByText(/That is not your password/)).toBeOnTheScreen();
    await type('Password or recovery code', 'paradiddle');
    await press('Delete my account');
    expect(await screen.findByText(/Your account is deleted/)).toBeOnTheScreen();
    expect(deletion.mock.lastCall[0].body).toMatchObject({ password: 'paradiddle', recoveryCode: 'paradiddle' });
});

test('a session that ends at the last moment is not taken for a deletion', async () => {
    await storeAccount();
    answerCalls({
        'GET /account': () => overview(),
        'DELETE /account': () =>
            Promise.reject(new Refusal(401, { code: 'unauthorized', message: 'Please sign in again.' })),
    });
    await startApp('Groups you are in', '/delete-account');
    await type('Type DELETE to confirm', 'DELETE');
    await press('Delete my account');
    expect(await screen.findByText('You were signed out, so your account was not deleted.')).toBeOnTheScreen();
});
