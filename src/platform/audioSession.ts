import { type AudioPlayer, setAudioModeAsync } from 'expo-audio';

let metronomeRunning = false;

/** The mode is shared by every player, and each call replaces all of it, so it is set only here. */
export function applyAudioMode(): Promise<void> {
    return setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // Lock-screen controls need the audio to themselves; a short sound should not stop someone's music.
        interruptionMode: metronomeRunning ? 'doNotMix' : 'mixWithOthers',
    });
}

/** Takes effect at the next `applyAudioMode`. */
export function setMetronomeRunning(running: boolean): void {
    metronomeRunning = running;
}

/** `remove` only takes a player off expo-audio's list; `release` frees it. */
export function disposePlayer(player: AudioPlayer): void {
    player.remove();
    player.release();
}
