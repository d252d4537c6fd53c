import { type AudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Whatever is playing or about to, and whether it silences other apps. */
const uses = new Map<AbortSignal, { alone: boolean }>();

function release(ended: AbortSignal): void {
    uses.delete(ended);
    // Android gives the audio back by itself, and after this call would refuse to play again.
    if (uses.size > 0 || Platform.OS !== 'ios') return;
    // iOS reports an error if the output has not quite run dry, and closes the session all the same.
    setIsAudioActiveAsync(false).catch(() => undefined);
}

/**
 * Readies the phone's audio until `ended` is aborted. When the last use ends, the user's music may resume.
 * Players must keep the session active, or iOS closes it 100 ms after one stops, when the next may be loading.
 */
export function holdAudio(ended: AbortSignal, use: { alone: boolean }): Promise<void> {
    uses.set(ended, use);
    // After the other listeners, which stop the players.
    ended.addEventListener('abort', () => void Promise.resolve(ended).then(release));
    // The mode is shared by every player, and each call replaces all of it.
    return setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: [...uses].some(([{ aborted }, { alone }]) => alone && !aborted)
            ? 'doNotMix'
            : 'mixWithOthers',
    });
}

/** `remove` only takes a player off expo-audio's list; `release` frees it. */
export function disposePlayer(player: AudioPlayer): void {
    player.remove();
    player.release();
}
