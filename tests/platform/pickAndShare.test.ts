import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';

import { createProfile } from '@/src/domain/profile/profile';

import { press, type } from '../support/gestures';
import { generateHistory } from '../support/history';
import { files } from '../support/native/files';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

test('a picker that is closed changes nothing, and a picked file is imported with no copy left', async () => {
    await storeAccount();
    await startApp('Choose a file', '/import');
    await press('Choose a file');
    files.disk.set('original', new TextEncoder().encode('Date,Minutes\n2024-03-14,45\n'));
    await press('Choose a file');
    await press('Import 1 entry');
    expect(await screen.findByText('Added 1 entry')).toBeOnTheScreen();
    expect([...files.disk.keys()]).toEqual(['original']);
});

test('an export reaches the share sheet as a file', async () => {
    const [entry] = generateHistory({ entries: 1, days: 1, today: '2024-03-14' });
    await storeAccount({ entries: [{ ...entry, note: 'Café gig' }] });
    await startApp('Who can see what', '/settings/your-data');
    await press(/Export my log/);
    expect(await screen.findByText(/^Made practice-log/)).toBeOnTheScreen();
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(Buffer.from(files.disk.get(jest.mocked(shareAsync).mock.lastCall[0])).toString()).toContain('Café gig');
});

test('an export that is confirmed in a dialog is shared once, and on iOS only when the dialog has gone', async () => {
    const answers = { firstName: 'Sam', birthYear: 1990, dailyGoalMin: 20, timeZone: 'UTC' };
    const profile = createProfile('user', answers, Date.now());
    answerCalls({ 'POST /auth/signin': () => ({ token: 'token', userId: 'user', profile, serverTime: Date.now() }) });
    await startApp('Sign in');
    await type('Username', 'sam');
    await type('Password', 'paradiddle');
    await press('Sign in');
    await screen.findAllByText('Settings', {}, { timeout: 10_000 });
    act(() => router.navigate('/settings/your-data'));
    // iOS presents the sheet from the dialog if that is still up, and then never answers.
    jest.mocked(shareAsync).mockImplementationOnce(async () => {
        const dialogUp = screen.UNSAFE_queryAllByType(Modal).some(({ props }) => props.visible);
        if (dialogUp && Platform.OS === 'ios') await new Promise(() => {});
    });
    await press(/Export my log/);
    await press('Export the part that is here');
    expect(await screen.findByText(/It holds only part of your log/)).toBeOnTheScreen();
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: /Export my log/ })).toBeEnabled();
});
