import { clickTrack } from '@/src/domain/audio/clickTrack';
import { FULL_SCALE } from '@/src/domain/audio/wav';

import { createMetronome, type Metronome, type Output, REPORT_INTERVAL_MS } from './metronomeEngine';

// An audio element pauses at each turn of its loop; a Web Audio buffer does not.
const loopBuffer: Output = async (options, report, ended) => {
    const context = new AudioContext();
    ended.addEventListener('abort', () => void context.close());

    const samples = clickTrack(options, context.sampleRate);
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    const channel = buffer.getChannelData(0);
    for (let index = 0; index < samples.length; index++) channel[index] = samples[index] / FULL_SCALE;

    await context.resume();
    if (ended.aborted) return;
    const source = new AudioBufferSourceNode(context, { buffer, loop: true });
    source.connect(context.destination);
    const startedAt = context.currentTime;
    source.start(startedAt);

    // The context's clock stands still while it is suspended, so interruptions do not count.
    const update = () => {
        const heard = context.currentTime - startedAt - (context.outputLatency || 0);
        report(Math.max(0, heard), context.state === 'running' ? 'playing' : 'interrupted');
    };
    const timer = setInterval(update, REPORT_INTERVAL_MS);
    ended.addEventListener('abort', () => clearInterval(timer));
    context.addEventListener('statechange', update);
    update();
};

export const metronome: Metronome = createMetronome(loopBuffer);
