import { screen, waitFor } from 'expo-router/testing-library';

import { Unreachable } from '@/src/api/errors';
import { newId } from '@/src/platform/ids';

import { press } from '../support/gestures';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

const LEAVE = /Remove me from the board/;

/** Someone who played for `seconds` at 16 with Drum Points on, and is 17 now. */
async function openSettingsAt17(seconds) {
    jest.useFakeTimers({ now: new Date(2025, 11, 30, 12), advanceTimers: true });
    const at = Date.now();
    const run = { id: newId(), exerciseId: 'single-stroke-roll', bpm: 60, rating: null, date: '2025-12-30' };
    await storeAccount({
        profile: { birthYear: 2009, drumPointsEnabled: true },
        attempts: [{ ...run, seconds, at, updatedAt: at }],
    });
    jest.setSystemTime(new Date(2026, 0, 2, 12));
    await startApp('Worldwide leaderboard', '/settings');
}

test('at 17 there is no Drum Points switch, but a way off the all-time board', async () => {
    await openSettingsAt17(200);
    expect(screen.queryByRole('switch', { name: /Drum Points/ })).toBeNull();
    await press(LEAVE);
    await press('Cancel');
    await press(LEAVE);
    await press('Yes, remove me');
    expect(screen.queryByText(LEAVE)).toBeNull();

    const patch = jest.fn(() => {
        throw new Unreachable();
    });
    screen.unmount();
    answerCalls({ 'PATCH /profile': patch });
    await startApp('Worldwide leaderboard', '/settings');
    expect(screen.queryByText(LEAVE)).toBeNull();
    await waitFor(() => expect(patch.mock.lastCall[0].body).toMatchObject({ drumPointsEnabled: false }));
});

test('someone who earned no points is not on it, and is offered nothing', async () => {
    await openSettingsAt17(30);
    expect(screen.queryByText(LEAVE)).toBeNull();
});
