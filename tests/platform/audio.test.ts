import { isRunningInExpoGo } from 'expo';
import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { metronome } from '@/src/platform/metronome';
import { playSound } from '@/src/platform/sounds';

const mockFiles = new Map();
const mockPlayers = [];
const mockPhone = { sessionOpen: false, audioDisabled: false, lockScreenHandlers: 0 };

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: function (folder, name) {
        const uri = `${folder}/${name}`;
        return { uri, create: () => mockFiles.set(uri, null), write: (bytes) => mockFiles.set(uri, bytes) };
    },
}));

jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(async () => undefined),
    setIsAudioActiveAsync: async (active) => {
        mockPhone.sessionOpen = active;
        mockPhone.audioDisabled = !active && require('react-native').Platform.OS === 'android';
        if (!active) mockPlayers.forEach((player) => (player.sounding = false));
    },
    createAudioPlayer: (source, options) => mockCreatePlayer(source, options),
}));

let playFailure;

/** Follows expo-audio's native players: `remove` does not silence one, and a released one throws. */
function mockCreatePlayer(source, options) {
    const listeners = new Set();
    const native =
        (action) =>
        (...args) => {
            if (player.released) throw new Error('The player was released.');
            return action(...args);
        };
    const player = {
        source,
        options,
        sounding: false,
        released: false,
        position: 0,
        lockScreen: undefined,
        play: native(() => {
            if (playFailure) throw playFailure;
            if (mockPhone.audioDisabled) return;
            mockPhone.sessionOpen = Platform.OS === 'ios';
            player.emit({ playing: false, timeControlStatus: 'paused', isLoaded: false });
            player.sounding = true;
        }),
        pause: native(() => (player.sounding = false)),
        remove: native(() => undefined),
        release: () => Object.assign(player, { released: true, sounding: false }),
        setActiveForLockScreen: native((active, metadata) => {
            if (isRunningInExpoGo()) throw new Error('There is no playback service.');
            if (active && Platform.OS === 'ios') mockPhone.lockScreenHandlers++;
            player.lockScreen = active ? metadata : undefined;
        }),
        addListener: (_, listener) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        emit: (changes) => {
            const { sounding: playing, position: currentTime } = player;
            const status = { playing, currentTime, timeControlStatus: playing ? 'playing' : 'paused', isLoaded: true };
            listeners.forEach((listener) => listener({ ...status, error: null, ...changes }));
        },
    };
    mockPlayers.push(player);
    return player;
}

const lockScreen = (title) => (Platform.OS === 'android' ? { title } : undefined);
const lastMode = () => setAudioModeAsync.mock.lastCall[0];

function loopSeconds(player) {
    const wav = Buffer.from(mockFiles.get(player.source.uri));
    return wav.readUInt32LE(40) / wav.readUInt32LE(28);
}

/** With `late`, the reports arrive all at once, as after the app has been held up in the background. */
function playFor(player, seconds, { late = false } = {}) {
    const loop = loopSeconds(player);
    const step = player.options.updateInterval;
    for (let elapsed = 0; elapsed < seconds * 1000; elapsed += step) {
        if (!late) jest.advanceTimersByTime(step);
        player.position = (player.position + step / 1000) % loop;
        player.emit();
    }
}

function setSounding(player, sounding) {
    player.sounding = sounding;
    player.emit();
}

const TEMPO = { bpm: 120, beatsPerBar: 4, title: 'Flam' };

async function start(options) {
    await metronome.start({ ...TEMPO, ...options });
    const player = mockPlayers.at(-1);
    player.emit();
    return player;
}

beforeEach(() => {
    jest.useFakeTimers();
    mockPlayers.length = 0;
    playFailure = undefined;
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
        expect(mockPlayers).toEqual([]);
    });

    test('plays only the latest of several starts, counting from zero', async () => {
        playFor(await start(), 10);
        await Promise.all([metronome.start(TEMPO), metronome.start({ ...TEMPO, title: 'Drag' })]);
        expect(mockPlayers.filter(({ released }) => !released)).toMatchObject([
            { lockScreen: lockScreen('Drag'), sounding: true },
        ]);
        expect(metronome.secondsPlayed()).toBe(0);
    });

    test("gives the audio back to the user's music after every run, and leaves no handler behind", async () => {
        for (let run = 0; run < 3; run++) {
            expect((await start()).sounding).toBe(true);
            metronome.stop();
            await jest.advanceTimersByTimeAsync(0);
            expect(mockPhone).toEqual({ sessionOpen: false, audioDisabled: false, lockScreenHandlers: 0 });
        }
    });

    test('plays in Expo Go, which has no playback service', async () => {
        isRunningInExpoGo.mockReturnValue(true);
        playFor(await start(), 5);
        expect(metronome.stop()).toBe(5);
    });

    test('rejects and frees the player when the phone refuses to play', async () => {
        playFailure = new Error('A call is in progress.');
        await expect(metronome.start(TEMPO)).rejects.toBe(playFailure);
        expect(mockPlayers).toMatchObject([{ released: true, lockScreen: undefined }]);
    });
});

describe('a sound', () => {
    test('plays along with other apps, and is then freed', async () => {
        playSound('goal');
        await jest.advanceTimersByTimeAsync(2000);
        expect(lastMode()).toMatchObject({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
        expect(mockPlayers).toMatchObject([{ sounding: true }]);
        await jest.runAllTimersAsync();
        expect(mockPlayers).toMatchObject([{ released: true }]);
        expect(mockPhone.sessionOpen).toBe(false);
    });

    test('leaves a running metronome and its audio mode alone', async () => {
        const player = await start();
        const mode = lastMode();
        playSound('timerEnd');
        await jest.runAllTimersAsync();
        expect(lastMode()).toEqual(mode);
        expect(mockPlayers[1]).toMatchObject({ released: true, options: { keepAudioSessionActive: true } });
        expect(player.sounding).toBe(true);
    });

    test('is skipped when it cannot be played', async () => {
        playFailure = new Error('A call is in progress.');
        playSound('level');
        await jest.advanceTimersByTimeAsync(0);
        expect(mockPlayers).toMatchObject([{ released: true }]);
    });
});
