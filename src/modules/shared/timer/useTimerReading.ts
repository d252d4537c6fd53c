import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { playedMs, readTimer, type SessionTimer, type TimerReading } from '@/src/domain/timer/sessionTimer';
import { onWakeUp } from '@/src/platform/wakeUps';

/** Reads a timer as each of its seconds passes, while the screen is in view. */
export function useTimerReading(timer: SessionTimer): TimerReading {
    const [now, setNow] = useState(() => Date.now());
    useFocusEffect(
        useCallback(() => {
            let next: ReturnType<typeof setTimeout> | undefined;
            function tick(): void {
                const time = Date.now();
                setNow(time);
                clearTimeout(next);
                if (readTimer(timer, time).phase !== 'running') return;
                next = setTimeout(tick, 1000 - (playedMs(timer, time) % 1000));
            }
            tick();
            const stopWaking = onWakeUp(tick);
            return () => {
                clearTimeout(next);
                stopWaking();
            };
        }, [timer]),
    );
    return readTimer(timer, now);
}
