import { act, screen, waitFor } from 'expo-router/testing-library';

import { press, type } from '../support/gestures';
import { audio, players, playFor, setSounding } from '../support/native/audio';
import { alerts, deliverAlerts } from '../support/native/notifications';
import { changeAppState, killApp, startApp, storeAccount } from '../support/phoneApp';

const EXERCISE = '/trainer/single-stroke-roll';

function sleep(minutes) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    deliverAlerts();
}

/** No timer fires meanwhile, as under a locked screen. */
const play = (player, seconds) => act(async () => playFor(player, seconds, { late: true }));

async function startRun() {
    await storeAccount();
    await startApp('Tempo ladder', EXERCISE);
    await press('Start');
    return players.at(-1);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 5, 8), advanceTimers: true }));

test('a call silences the metronome, the screen says so, and only the time played is logged', async () => {
    const player = await startRun();
    await play(player, 70);
    await act(async () => setSounding(player, false));
    expect(screen.getByText(/The sound was interrupted/)).toBeOnTheScreen();
    sleep(10);
    await act(async () => setSounding(player, true));
    expect(screen.queryByText(/The sound was interrupted/)).toBeNull();
    await play(player, 55);
    await press('Stop');
    expect(await screen.findByText('2 min added to your log')).toBeOnTheScreen();
    expect(player.released).toBe(true);
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(audio.sessionOpen).toBe(false);
});

test('a run that is killed under a locked screen is logged once, and its question waits', async () => {
    const player = await startRun();
    await changeAppState('background');
    await play(player, 200);
    await killApp();
    await startApp('3 min from your last Trainer run added to your log');
    await killApp();
    await startApp('Hi, Sam');
    expect(screen.getByLabelText('3 of 20 minutes today')).toBeOnTheScreen();
    await killApp();
    await startApp('How did it feel?', EXERCISE);
});

test('a countdown that ends while the app is dead alerts once, and prefills its own length', async () => {
    await storeAccount();
    await startApp('Countdown', '/timer');
    await press('Countdown', 'tab');
    await type('Minutes to count down', '8');
    await press('Start');
    await waitFor(() => expect(alerts.pending.size).toBe(1));
    await killApp();
    sleep(20);
    await startApp('Time is up', '/timer');
    await press('Finish');
    expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('8');
    expect([alerts.showing, alerts.pending.size, players]).toEqual([['Time is up. Well played!'], 0, []]);
});

test('a stopwatch leaves out a pause that lasts through a kill, and runs on through another', async () => {
    await storeAccount();
    await startApp('Countdown', '/timer');
    await press('Start');
    sleep(10);
    await press('Pause');
    await killApp();
    sleep(15);
    await startApp('Resume', '/timer');
    await press('Resume');
    await killApp();
    sleep(5);
    await startApp('Pause', '/timer');
    await press('Finish');
    expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('15');
});
