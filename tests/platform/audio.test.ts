import { isRunningInExpoGo } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { metronome } from '@/src/platform/metronome';
import { playSound } from '@/src/platform/sounds';

import { audio, loopSeconds, players, playFor, setSounding } from '../support/native/audio';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

const lockScreen = (title) => (Platform.OS === 'android' ? { title } : undefined);
const lastMode = () => setAudioModeAsync.mock.lastCall[0];

const TEMPO = { bpm: 120, beatsPerBar: 4, title: 'Flam' };

async function start(options) {
    await metronome.start({ ...TEMPO, ...options });
    const player = players.at(-1);
    player.emit();
    return player;
}

beforeEach(() => {
    jest.useFakeTimers();
    isRunningInExpoGo.mockReturnValue(false);
});

afterEach(() => {
    metronome.stop();
    jest.useRealTimers();
});

describe('the metronome', () => {
    test('loops one file, with the silent switch on and the screen locked', async () => {
        const onInterruption = jest.fn();
        const player = await start({ onInterruption });
        expect(lastMode()).toEqual({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'doNotMix',
        });
        expect(player).toMatchObject({ loop: true, sounding: true, lockScreen: lockScreen('Flam') });
        expect(loopSeconds(player)).toBe(30);
        expect(onInterruption).not.toHaveBeenCalled();
    });

    test('counts every turn of the loop, and keeps the count after it stops', async () => {
        const onProgress = jest.fn();
        const player = await start({ onProgress });
        playFor(player, 230);
        expect(onProgress).toHaveBeenLastCalledWith(230);
        expect(metronome.stop()).toBe(230);
        jest.advanceTimersByTime(5000);
        expect([metronome.secondsPlayed(), metronome.stop(), metronome.beat()]).toEqual([230, 230, null]);
        expect(player).toMatchObject({ sounding: false, released: true, lockScreen: undefined });
    });

    test('leaves out an interruption, and tells of its start and end', async () => {
        const onInterruption = jest.fn();
        const player = await start({ onInterruption });
        playFor(player, 50);
        setSounding(player, false);
        player.emit();
        jest.advanceTimersByTime(300_000);
        expect([metronome.secondsPlayed(), metronome.beat()]).toEqual([50, null]);
        setSounding(player, true);
        playFor(player, 20);
        expect(metronome.stop()).toBe(70);
        expect(onInterruption.mock.calls).toEqual([[true], [false]]);
    });

    test('counts only what was played when the reports arrive late', async () => {
        const player = await start();
        jest.advanceTimersByTime(3_600_000);
        expect(metronome.secondsPlayed()).toBeLessThanOrEqual(1);
        playFor(player, 125, { late: true });
        setSounding(player, false);
        expect(metronome.stop()).toBe(125);
    });

    test('takes a stumble at the seam for neither an interruption nor another turn', async () => {
        const onInterruption = jest.fn();
        const player = await start({ onInterruption });
        playFor(player, 30);
        // While buffering, Android goes on saying that it plays.
        const buffering = { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' };
        player.emit({ isLoaded: false, ...(Platform.OS === 'ios' && buffering) });
        player.emit({ currentTime: 29.99 });
        player.emit({ currentTime: NaN });
        playFor(player, 5);
        expect(metronome.stop()).toBe(35);
        expect(onInterruption).not.toHaveBeenCalled();
    });

    test('moves the beat on between reports, and corrects it at each', async () => {
        const player = await start();
        player.emit({ currentTime: 2.06 });
        jest.advanceTimersByTime(125);
        expect(metronome.beat()).toBeCloseTo(4.25);
        player.emit({ currentTime: 2.11 });
        expect(metronome.beat()).toBeCloseTo(4.1);
    });

    test('treats a fault as an interruption, and keeps the seconds', async () => {
        const onInterruption = jest.fn();
        const player = await start({ onInterruption });
        playFor(player, 10);
        player.emit({ error: 'Decoding failed', playing: false, isLoaded: false, currentTime: 0 });
        expect(onInterruption.mock.calls).toEqual([[true]]);
        expect(metronome.stop()).toBe(10);
    });

    test('stays silent when it is stopped while starting', async () => {
        const starting = metronome.start(TEMPO);
        expect(metronome.stop()).toBe(0);
        await starting;
        expect(players).toEqual([]);
    });

    test('plays only the latest of several starts, counting from zero', async () => {
        playFor(await start(), 10);
        await Promise.all([metronome.start(TEMPO), metronome.start({ ...TEMPO, title: 'Drag' })]);
        expect(players.filter(({ released }) => !released)).toMatchObject([
            { lockScreen: lockScreen('Drag'), sounding: true },
        ]);
        expect(metronome.secondsPlayed()).toBe(0);
    });

    test("gives the audio back to the user's music after every run, and leaves no handler behind", async () => {
        for (let run = 0; run < 3; run++) {
            expect((await start()).sounding).toBe(true);
            metronome.stop();
            await jest.advanceTimersByTimeAsync(0);
            expect(audio).toEqual({ sessionOpen: false, audioDisabled: false, lockScreenHandlers: 0 });
        }
    });

    test('plays in Expo Go, which has no playback service', async () => {
        isRunningInExpoGo.mockReturnValue(true);
        playFor(await start(), 5);
        expect(metronome.stop()).toBe(5);
    });

    test('rejects and frees the player when the phone refuses to play', async () => {
        audio.playFailure = new Error('A call is in progress.');
        await expect(metronome.start(TEMPO)).rejects.toBe(audio.playFailure);
        expect(players).toMatchObject([{ released: true, lockScreen: undefined }]);
    });
});

describe('a sound', () => {
    test('plays along with other apps, and is then freed', async () => {
        playSound('goal');
        await jest.advanceTimersByTimeAsync(2000);
        expect(lastMode()).toMatchObject({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        expect(players).toMatchObject([{ sounding: true }]);
        await jest.runAllTimersAsync();
        expect(players).toMatchObject([{ released: true }]);
        expect(audio.sessionOpen).toBe(false);
    });

    test('leaves a running metronome and its audio mode alone', async () => {
        const player = await start();
        const mode = lastMode();
        playSound('timerEnd');
        await jest.runAllTimersAsync();
        expect(lastMode()).toEqual(mode);
        expect(players[1]).toMatchObject({ released: true, options: { keepAudioSessionActive: true } });
        expect(player.sounding).toBe(true);
    });

    test('is skipped when it cannot be played', async () => {
        audio.playFailure = new Error('A call is in progress.');
        playSound('level');
        await jest.advanceTimersByTimeAsync(0);
        expect(players).toMatchObject([{ released: true }]);
    });
});
