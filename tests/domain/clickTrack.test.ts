import { clickTrack, LEAD_IN_SECONDS } from '@/src/domain/audio/clickTrack';
import { encodeWav } from '@/src/domain/audio/wav';
import { CATALOGUE } from '@/src/domain/catalogue';

const PHONE_RATE = 24_000;

/** Finds the clicks by listening: a click starts where sound follows at least 10 ms of silence. */
function clicksIn(samples, rate) {
    const clicks = [];
    let lastSound = -Infinity;
    for (let index = 0; index < samples.length; index++) {
        const level = samples[index];
        if (level === 0) continue;
        if (index - lastSound > rate / 100) clicks.push({ onset: index, peak: 0 });
        const click = clicks[clicks.length - 1];
        if (level > click.peak) click.peak = level;
        lastSound = index;
    }
    return clicks;
}

function listen(tempo, rate) {
    const samples = clickTrack(tempo, rate);
    const clicks = clicksIn(samples, rate);
    const secondsOf = (beat) =>
        (Math.floor(beat / clicks.length) * samples.length + clicks[beat % clicks.length].onset) / rate;
    return { samples, clicks, secondsOf };
}

const TEMPOS = [
    ...new Map(
        CATALOGUE.flatMap(({ ladder, beatsPerBar }) =>
            ladder.map((bpm) => [`${bpm}/${beatsPerBar}`, { bpm, beatsPerBar }]),
        ),
    ).values(),
];

describe.each([PHONE_RATE, 44_100, 48_000])('the click track at %i Hz', (rate) => {
    test('keeps every tempo of the catalogue to 1 ms over 10 minutes, in whole accented bars', () => {
        for (const tempo of TEMPOS) {
            const { samples, clicks, secondsOf } = listen(tempo, rate);
            const errors = Array.from({ length: 10 * tempo.bpm + 1 }, (_, beat) =>
                Math.abs(secondsOf(beat) - LEAD_IN_SECONDS - (beat * 60) / tempo.bpm),
            );
            const seconds = samples.length / rate;
            const loudest = clicks[0].peak;
            expect({
                ...tempo,
                inTime: Math.max(...errors) < 0.001,
                wholeBars: clicks.length % tempo.beatsPerBar === 0,
                accented: clicks.every(({ peak }, beat) => peak > 0.85 * loudest === (beat % tempo.beatsPerBar === 0)),
                length: seconds >= 30 && seconds <= 60,
                silentSeam: [...samples.slice(-rate / 50), ...samples.slice(0, rate / 50)].every((level) => !level),
            }).toEqual({ ...tempo, inTime: true, wholeBars: true, accented: true, length: true, silentSeam: true });
        }
    });

    test('puts beat 1,200 exactly 600 s after beat 0 at 120 BPM', () => {
        const { secondsOf } = listen({ bpm: 120, beatsPerBar: 4 }, rate);
        expect(secondsOf(1200) - secondsOf(0)).toBeCloseTo(600, 9);
    });
});

test.each([
    [0, 4],
    [NaN, 4],
    [401, 4],
    [120, 0],
    [120, 2.5],
    [120, 10],
])('%d BPM with %d beats in a bar is refused', (bpm, beatsPerBar) => {
    expect(() => clickTrack({ bpm, beatsPerBar }, PHONE_RATE)).toThrow(RangeError);
});

test('a WAV file has the standard header, then little-endian samples', () => {
    const hex = Buffer.from(encodeWav(Int16Array.of(1, -2), 8000)).toString('hex');
    const riff = '52494646 28000000 57415645';
    const format = '666d7420 10000000 0100 0100 401f0000 803e0000 0200 1000';
    const data = '64617461 04000000 0100 feff';
    expect(hex).toBe([riff, format, data].join('').replaceAll(' ', ''));
});
