import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { startTimer } from '@/src/db/timer/timer';
import { newId } from '@/src/platform/ids';
import { metronome } from '@/src/platform/metronome';
import { notifier } from '@/src/platform/notifier';
import { playSound } from '@/src/platform/sounds';

import { press, type } from '../support/gestures';
import { startApp, storeAccount } from '../support/phoneApp';

const MINUTE = 60_000;
const EXERCISE = '/trainer/single-stroke-roll';

const system = jest.mocked(notifier);
const minutesField = () => screen.findByLabelText('Minutes');
/** Moves the clock with no timer firing, as while the phone sleeps. */
const sleep = (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE);
const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function openStopwatch(minutes) {
    await storeAccount({ prepare: ({ store }) => store.dispatch(startTimer(newId())) });
    sleep(minutes);
    await startApp('Timer running');
    await press(/Timer running/);
}

async function startCountdown(minutes) {
    await storeAccount();
    await startApp('Countdown', '/timer');
    await press('Countdown', 'tab');
    await type('Minutes to count down', minutes);
    await press('Start');
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 5, 8), advanceTimers: true }));

describe('the trainer', () => {
    test('a rated run logs its minutes and unlocks a tempo to move up to', async () => {
        await storeAccount();
        await startApp('Tempo ladder', EXERCISE);
        await press('Start');
        expect(metronome.start).toHaveBeenCalledWith(expect.objectContaining({ bpm: 60, beatsPerBar: 4 }));
        jest.mocked(metronome.stop).mockReturnValueOnce(90.4);
        await press('Stop');
        expect(await screen.findByText('1 min added to your log')).toBeOnTheScreen();
        await press('OK');
        await press('Try 80 BPM');
        expect(screen.getByTestId('tempo')).toHaveTextContent('80 BPM');
        await press('Progress', 'tab');
        expect(screen.getByLabelText('1 rated attempt, at 60 BPM')).toBeOnTheScreen();
    });

    test('a metronome that cannot play says so, and can be started again', async () => {
        await storeAccount();
        await startApp('Tempo ladder', EXERCISE);
        jest.mocked(metronome.start).mockRejectedValueOnce(new Error('No audio.'));
        await press('Start');
        expect(await screen.findByText(/The metronome could not play/)).toBeOnTheScreen();
        await press('Start');
        expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    });
});

describe('a countdown', () => {
    test('outside its range gets a field error', async () => {
        await startCountdown('0');
        expect(await screen.findByText('Enter whole minutes from 1 to 180.')).toBeOnTheScreen();
        expect(system.schedule).not.toHaveBeenCalled();
    });

    test('schedules its notification, which an early finish cancels', async () => {
        await startCountdown('8');
        await waitFor(() => expect(system.schedule).toHaveBeenCalledTimes(1));
        const [at, text] = system.schedule.mock.lastCall;
        expect([Math.round((at - Date.now()) / MINUTE), text]).toEqual([8, 'Time is up. Well played!']);
        const id = await system.schedule.mock.results[0].value;
        sleep(3);
        await press('Finish');
        expect(await minutesField()).toHaveDisplayValue('3');
        await waitFor(() => expect(system.cancel.mock.calls).toEqual([[id]]));
        await act(() => jest.advanceTimersByTimeAsync(9 * MINUTE));
        expect(playSound).not.toHaveBeenCalled();
    });

    test('finished in its first minute asks, and only a discard cancels the notification', async () => {
        await startCountdown('8');
        await press('Finish');
        expect(screen.getByText(/nothing to log yet/)).toBeOnTheScreen();
        await press('Cancel');
        expect(system.cancel).not.toHaveBeenCalled();
        await press('Discard');
        await press('Discard timer');
        const id = await system.schedule.mock.results[0].value;
        await waitFor(() => expect(system.cancel.mock.calls).toEqual([[id]]));
        expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    });

    test('rings once when it runs out', async () => {
        await startCountdown('1');
        await act(() => jest.advanceTimersByTimeAsync(MINUTE + 1000));
        expect(jest.mocked(playSound).mock.calls).toEqual([['timerEnd']]);
        expect(screen.getByText('Time is up')).toBeOnTheScreen();
    });
});

describe('a stopwatch', () => {
    test('that crosses midnight is logged on the day it started', async () => {
        jest.setSystemTime(new Date(2026, 2, 5, 23, 50));
        await openStopwatch(25);
        await press('Finish');
        expect(await minutesField()).toHaveDisplayValue('25');
        await press('Save');
        expect(await screen.findByLabelText('0 of 20 minutes today')).toBeOnTheScreen();
        expect(screen.getByTestId('streak')).toHaveTextContent('1');
        expect(screen.getByText('Yesterday')).toBeOnTheScreen();
    });

    test('of over 600 minutes asks for a correction', async () => {
        await openStopwatch(601);
        await press('Finish');
        expect(await screen.findByText(/Enter the minutes that you really played, up to 600/)).toBeOnTheScreen();
        await press('Save');
        expect(screen.getByText('Enter whole minutes from 1 to 600.')).toBeOnTheScreen();
        await type('Minutes', '45');
        expect(screen.queryByText(/really played/)).toBeNull();
        await press('Save');
        expect(await screen.findByLabelText('45 of 20 minutes today')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Start a timer' })).toBeOnTheScreen();
    });

    test('finished by mistake runs on, keeps the note, and logs all of its time', async () => {
        await openStopwatch(12);
        await press('Finish');
        await type('Minutes', '10');
        await type('Note', 'Flams');
        sleep(2);
        await press('Resume');
        expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
        sleep(6);
        await press('Finish');
        expect(await minutesField()).toHaveDisplayValue('18');
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flams');
        await press('Save');
        expect(await screen.findByLabelText('18 of 20 minutes today')).toBeOnTheScreen();
    });

    test('keeps what was typed until it is discarded, and the next one starts clean', async () => {
        await openStopwatch(12);
        await press('Finish');
        await type('Minutes', '10');
        await type('Note', 'Flams for the first timer');
        act(() => router.back());
        await press(/Timer paused/);
        await press('Finish');
        expect(await minutesField()).toHaveDisplayValue('10');
        await waitFor(async () => expect(await stored()).toContain('Flams for'));

        act(() => router.back());
        await press(/Timer paused/);
        await press('Discard');
        await press('Discard timer');
        await waitFor(async () => expect(await stored()).not.toContain('Flams for'));
        await press('Start');
        sleep(4);
        await press('Finish');
        expect(await minutesField()).toHaveDisplayValue('4');
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
        await press('Save');
        expect(await screen.findByLabelText('4 of 20 minutes today')).toBeOnTheScreen();
    });
});
