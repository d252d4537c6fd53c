import { isRunningInExpoGo } from 'expo';
import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { clickTrack } from '@/src/domain/audio/clickTrack';
import { totalAtPosition } from '@/src/domain/audio/playhead';
import { encodeWav } from '@/src/domain/audio/wav';

import { disposePlayer, holdAudio } from './audioSession';
import { createMetronome, type Metronome, type Output, type OutputState, REPORT_INTERVAL_MS } from './metronomeEngine';

const SAMPLE_RATE = 24_000;

/**
 * Android stops background audio that has no lock-screen controls, whose service Expo Go lacks. iOS needs none,
 * and there expo-audio adds another handler each time that they are shown, and removes none.
 */
const usesLockScreen = (): boolean => Platform.OS === 'android' && !isRunningInExpoGo();

function writeLoop(samples: Int16Array): string {
    const file = new File(Paths.cache, 'metronome.wav');
    file.create({ overwrite: true });
    file.write(encodeWav(samples, SAMPLE_RATE));
    return file.uri;
}

function stateOf(status: AudioStatus, hasPlayed: boolean): OutputState {
    if (status.error) return 'interrupted';
    if (status.playing) return 'playing';
    // Both platforms say "paused" while the file loads.
    return hasPlayed && status.timeControlStatus === 'paused' ? 'interrupted' : 'waiting';
}

const loopFile: Output = async (options, report, ended) => {
    const samples = clickTrack(options, SAMPLE_RATE);
    await holdAudio(ended, { alone: true });
    if (ended.aborted) return;

    const player = createAudioPlayer(
        { uri: writeLoop(samples) },
        { updateInterval: REPORT_INTERVAL_MS, keepAudioSessionActive: true },
    );
    let seconds = 0;
    let hasPlayed = false;
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
        // A failed or reset player reports position 0, which would pass for a new turn of the loop.
        if (status.isLoaded && Number.isFinite(status.currentTime)) {
            seconds = totalAtPosition(seconds, status.currentTime, samples.length / SAMPLE_RATE);
        }
        hasPlayed ||= status.playing;
        report(seconds, stateOf(status, hasPlayed));
    });
    ended.addEventListener('abort', () => {
        subscription.remove();
        player.pause();
        if (usesLockScreen()) player.setActiveForLockScreen(false);
        disposePlayer(player);
    });

    player.loop = true;
    // A live stream has no seek bar.
    if (usesLockScreen()) player.setActiveForLockScreen(true, { title: options.title }, { isLiveStream: true });
    player.play();
};

export const metronome: Metronome = createMetronome(loopFile);
