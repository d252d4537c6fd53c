import { screen } from 'expo-router/testing-library';

import { Refusal } from '@/src/api/errors';
import { startTimer } from '@/src/db/timer/timer';
import { createProfile } from '@/src/domain/profile/profile';
import { shareText } from '@/src/platform/files';

import { press, type } from '../support/gestures';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

test('a child starts an account, is shown a recovery code, and is asked about Drum Points', async () => {
    const onboard = jest.fn(({ body }) => createProfile('user', body, Date.now()));
    answerCalls({
        'POST /auth/signin': ({ body }) => {
            if (!body.create) throw new Refusal(404, { code: 'unknown_username', message: '' });
            return { token: 'token', userId: 'user', profile: null, recoveryCode: 'ABCD-EFGH', serverTime: Date.now() };
        },
        'PUT /profile': onboard,
    });
    await startApp('Sign in');
    await type('Username', 'mia');
    await type('Password', 'paradiddle');
    await press('Sign in');
    await press('Start a new account');
    expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
    await press('I have written it down');

    await type('First name', 'Mia');
    await type('Year you were born', String(new Date().getFullYear() - 12));
    await press('Continue');
    expect(await screen.findByText('Do you turn 12 this year?')).toBeOnTheScreen();
    await press('Yes, that is right');
    await press('No, thanks');
    expect(await screen.findByText('Hi, Mia')).toBeOnTheScreen();
    expect(onboard.mock.calls[0][0].body).toMatchObject({
        dailyGoalMin: 20,
        drumPointsAsked: true,
        drumPointsEnabled: false,
    });
});

test('resetting a password offline says so and keeps the form', async () => {
    await startApp('Recovery code', '/recover');
    await type('Username', 'mia');
    await type('Recovery code', 'ABCD');
    await type('New password', 'paradiddle');
    await press('Reset password');
    expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('ABCD');
});

test('settings change offline, and signing out asks about what is unsent', async () => {
    await storeAccount();
    await startApp('Appearance', '/settings');
    await press(/Daily goal/);
    await type('Daily goal in minutes', '45');
    await press('Save');
    expect(await screen.findByText('45 min')).toBeOnTheScreen();
    await press('Sign out');
    expect(await screen.findByText('1 change is not sent yet')).toBeOnTheScreen();
    await press('Discard it and sign out');
    expect(await screen.findByText('Forgot your password?')).toBeOnTheScreen();
});

test('a short new password is refused at its field', async () => {
    await storeAccount();
    await startApp('Current password', '/settings/password');
    await type('Current password', 'paradiddle');
    await type('New password', 'flam');
    await press('Save');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('a new recovery code is shared with its username, and confirmed', async () => {
    await storeAccount();
    const confirm = jest.fn();
    answerCalls({
        'POST /auth/recovery-code': () => ({ recoveryCode: 'ABCD-EFGH' }),
        'POST /auth/recovery-code/confirm': confirm,
    });
    await startApp('Show a new code', '/settings/recovery-code');
    await type('Password', 'paradiddle');
    await press('Show a new code');
    await press('Share');
    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Username: sam\nRecovery code: ABCD-EFGH/));
    expect(confirm).not.toHaveBeenCalled();
    await press('I have written it down');
    expect(confirm.mock.calls).toMatchObject([[{ body: { recoveryCode: 'ABCD-EFGH' } }]]);
});

test('a timer that is kept at sign-out shows as a kept log, which can be erased', async () => {
    await storeAccount({ prepare: ({ store }) => store.dispatch(startTimer('timer')) });
    await startApp('Appearance', '/settings');
    await press('Sign out');
    expect(await screen.findByText('A timer that you have not logged')).toBeOnTheScreen();
    await press('Keep it and sign out');
    await press(/Log of s•••/);
    await type('Password', 'paradiddle');
    await press('Open it');
    expect(await screen.findByText('The log of “sam”')).toBeOnTheScreen();
    await press('Erase from this device');
    await press('Erase it');
    expect(await screen.findByText('Erased from this device')).toBeOnTheScreen();
    expect(screen.queryByText('Kept on this device')).toBeNull();
});
