import { Asset } from 'expo-asset';

import { SOUND_FILES, type SoundName } from './soundFiles';

export type { SoundName };

async function play(name: SoundName): Promise<void> {
    await new Audio(Asset.fromModule(SOUND_FILES[name]).uri).play();
}

/** A browser refuses sound before the first tap on the page, and may be offline; the sound is then skipped. */
export function playSound(name: SoundName): void {
    play(name).catch(() => undefined);
}
