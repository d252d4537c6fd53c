import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { files } from './files';

const atFirst = () => ({ sessionOpen: false, audioDisabled: false, lockScreenHandlers: 0, playFailure: undefined });

export const audio = atFirst();
export const players = [];

export function reset() {
    Object.assign(audio, atFirst());
    players.length = 0;
}

export const expoAudio = {
    setAudioModeAsync: jest.fn(async () => undefined),
    setIsAudioActiveAsync: async (active) => {
        audio.sessionOpen = active;
        audio.audioDisabled = !active && require('react-native').Platform.OS === 'android';
        if (!active) players.forEach((player) => (player.sounding = false));
    },
    createAudioPlayer: createPlayer,
};

/** Follows expo-audio's native players: `remove` does not silence one, and a released one throws. */
function createPlayer(source, options) {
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
            if (audio.playFailure) throw audio.playFailure;
            if (audio.audioDisabled) return;
            audio.sessionOpen = Platform.OS === 'ios';
            player.emit({ playing: false, timeControlStatus: 'paused', isLoaded: false });
            player.sounding = true;
        }),
        pause: native(() => (player.sounding = false)),
        remove: native(() => undefined),
        release: () => Object.assign(player, { released: true, sounding: false }),
        setActiveForLockScreen: native((active, metadata) => {
            if (isRunningInExpoGo()) throw new Error('There is no playback service.');
            if (active && Platform.OS === 'ios') audio.lockScreenHandlers++;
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
    players.push(player);
    return player;
}

export function loopSeconds(player) {
    const wav = Buffer.from(files.disk.get(player.source.uri));
    return wav.readUInt32LE(40) / wav.readUInt32LE(28);
}

/** With `late`, the reports arrive all at once, as after the app has been held up in the background. */
export function playFor(player, seconds, { late = false } = {}) {
    const loop = loopSeconds(player);
    const step = player.options.updateInterval;
    for (let elapsed = 0; elapsed < seconds * 1000; elapsed += step) {
        if (!late) jest.advanceTimersByTime(step);
        player.position = (player.position + step / 1000) % loop;
        player.emit();
    }
}

export function setSounding(player, sounding) {
    player.sounding = sounding;
    player.emit();
}
