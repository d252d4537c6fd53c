import { createAudioPlayer } from 'expo-audio';

import { disposePlayer, holdAudio } from './audioSession';
import { SOUND_FILES, type SoundName } from './soundFiles';

export type { SoundName };

// Longer than any sound. An interrupted player never reports that it finished, so a timer frees it.
const RELEASE_AFTER_MS = 5000;

async function play(name: SoundName, ended: AbortSignal): Promise<void> {
    await holdAudio(ended, { alone: false });
    const player = createAudioPlayer(SOUND_FILES[name], { keepAudioSessionActive: true });
    ended.addEventListener('abort', () => disposePlayer(player));
    player.play();
    await new Promise((resolve) => setTimeout(resolve, RELEASE_AFTER_MS));
}

/** Plays a short sound over the metronome or the user's music. One that cannot be played, as in a call, is skipped. */
export function playSound(name: SoundName): void {
    const sound = new AbortController();
    const end = (): void => sound.abort();
    play(name, sound.signal).then(end, end);
}
