import type { Tempo } from '@/src/domain/audio/clickTrack';
import { beatAt, type Playhead, secondsAt } from '@/src/domain/audio/playhead';

export const REPORT_INTERVAL_MS = 250;

export interface MetronomeOptions extends Tempo {
    /** Shown on Android's lock screen. */
    title: string;
    /** Called several times a second while it plays, also in the background, where timers may not run. */
    onProgress?: (secondsPlayed: number) => void;
    /**
     * Called with true when a call, another app, the lock screen or a fault silences it, and with false if the
     * system or the lock screen resumes it. The run lasts until `stop`.
     */
    onInterruption?: (interrupted: boolean) => void;
}

export interface Metronome {
    /** Ends any earlier run. Rejects if sound cannot be played. On the web, call it from a tap. */
    start(options: MetronomeOptions): Promise<void>;
    /** Silences it, even while it is starting, and returns the seconds played. Safe to call at any time. */
    stop(): number;
    /** The seconds really played in the current or last run. */
    secondsPlayed(): number;
    /** For the pulse, and cheap enough for every frame: click n, from 0, sounds as this passes n. Null in silence. */
    beat(): number | null;
}

/** Waiting is silence that ends by itself, such as loading. */
export type OutputState = 'waiting' | 'playing' | 'interrupted';

/** Loops the click track, and reports on it until `ended` is aborted. */
export type Output = (
    options: MetronomeOptions,
    report: (seconds: number, state: OutputState) => void,
    ended: AbortSignal,
) => Promise<void>;

const silentAt = (seconds: number): Playhead => ({ seconds, playing: false, at: 0 });

export function createMetronome(output: Output): Metronome {
    let run: AbortController | undefined;
    let playhead = silentAt(0);
    let bpm = 0;

    const secondsPlayed = () => secondsAt(playhead, performance.now());

    function stop(): number {
        playhead = silentAt(secondsPlayed());
        run?.abort();
        return playhead.seconds;
    }

    async function start(options: MetronomeOptions): Promise<void> {
        stop();
        const thisRun = new AbortController();
        run = thisRun;
        playhead = silentAt(0);
        bpm = options.bpm;
        let interrupted = false;

        function report(seconds: number, state: OutputState): void {
            if (thisRun.signal.aborted) return;
            playhead = { seconds, playing: state === 'playing', at: performance.now() };
            if (state !== 'waiting' && interrupted !== (state === 'interrupted')) {
                interrupted = !interrupted;
                options.onInterruption?.(interrupted);
            }
            if (playhead.playing) options.onProgress?.(seconds);
        }

        try {
            await output(options, report, thisRun.signal);
        } catch (error) {
            if (thisRun.signal.aborted) return;
            stop();
            throw error;
        }
    }

    return { start, stop, secondsPlayed, beat: () => (playhead.playing ? beatAt(secondsPlayed(), bpm) : null) };
}
