import { createAudioPlayer } from 'expo-audio';

import { applyAudioMode, disposePlayer } from './audioSession';
import { SOUND_FILES, type SoundName } from './soundFiles';

export type { SoundName };

// Longer than any sound. An interrupted player never reports that it finished, so a timer frees it.
const RELEASE_AFTER_MS = 5000;

async function play(name: SoundName): Promise<void> {
    await applyAudioMode();
    // By default, iOS closes the audio session after a sound, which would silence a metronome that is just starting.
    const player = createAudioPlayer(SOUND_FILES[name], { keepAudioSessionActive: true });
    try {
        player.play();
        await new Promise((resolve) => setTimeout(resolve, RELEASE_AFTER_MS));
    } finally {
        disposePlayer(player);
    }
}

/** Plays a short sound, over the metronome if it is running. A sound that cannot be played is skipped. */
export function playSound(name: SoundName): void {
    play(name).catch(() => undefined);
}
