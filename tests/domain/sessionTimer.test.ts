import fc from 'fast-check';

import { alarmTime, readTimer, resumedAt, trainerMinutesDuring } from '@/src/domain/timer/sessionTimer';

const MINUTE = 60_000;
const started = (countdownMinutes?) => ({ id: 'timer', date: '2026-03-05', startedAt: 0, countdownMinutes });

test('only time that it ran counts, and a countdown is over exactly when its alarm is due', () => {
    const seconds = fc.nat(900).map((count) => count * 1000);
    const length = fc.option(fc.integer({ min: 1, max: 40 }), { nil: undefined });
    const holds = (countdown, turns) => {
        let [timer, now, ran] = [started(countdown), 0, 0];
        const limit = (countdown ?? Infinity) * MINUTE;
        for (const [playing, paused] of turns) {
            if (ran < limit) expect(alarmTime(timer)).toBe(countdown && now + limit - ran);
            [now, ran] = [now + playing, ran + playing];
            timer = { stoppedAt: now, ...timer };
            now += paused;
            expect(alarmTime(timer)).toBeUndefined();
            expect(readTimer(timer, now)).toMatchObject({
                phase: ran < limit ? 'paused' : 'over',
                minutes: Math.floor(Math.min(ran, limit) / MINUTE),
            });
            timer = resumedAt(timer, now);
        }
    };
    fc.assert(fc.property(length, fc.array(fc.tuple(seconds, seconds)), holds), { seed: 1 });
});

test('a clock that is set back during a pause takes no minutes away', () => {
    const timer = resumedAt({ ...started(), stoppedAt: 10 * MINUTE }, -60 * MINUTE);
    expect(readTimer(timer, -55 * MINUTE).minutes).toBe(15);
});

test("the trainer's minutes in a pause are not subtracted", () => {
    const timer = { ...started(), pauses: [{ from: 10 * MINUTE, to: 25 * MINUTE }], stoppedAt: 30 * MINUTE };
    const runs = [2, 12, 26].map((minute) => ({ source: 'trainer', minutes: 3, createdAt: minute * MINUTE }));
    expect(trainerMinutesDuring(timer, runs, 0)).toBe(6);
});
