import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { celebrationEnded } from '@/src/db/milestones/celebrations';
import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState, useSession } from '@/src/db/store/hooks';
import { type CelebratedEvent, eventsOf } from '@/src/domain/milestones/celebrations';
import { playSound } from '@/src/platform/sounds';

import { type CelebrationWords, celebrationWords } from '../utils/wording';

// The form closes and the goal ring starts to fill first.
const WAIT_MS = 300;
const STAY_MS = 3200;
const STAY_PER_EVENT_MS = 600;
const LONGEST_STAY_MS = 6000;
export const SLIDE_MS = 280;

export interface Showing {
    lead: CelebratedEvent;
    words: CelebrationWords;
    leaving: boolean;
}

/** Plays the queue, one celebration at a time, and gives the one to draw. */
export function useCelebration(): Showing | undefined {
    const { store } = useSession().account;
    const celebration = useAccountState((state) => state.celebrationQueue.at(0));
    const [showing, setShowing] = useState<Showing>();

    useEffect(() => {
        if (!celebration) return;
        const events = eventsOf(celebration);
        const [lead] = events;
        const words = celebrationWords(events);

        function begin(): void {
            setShowing({ lead, words, leaving: false });
            if (selectProfile(store.getState()).soundsOn) playSound(lead.kind);
            // The web has no such call, and reads the host's live region. Queueing lets "Saved" finish.
            if (Platform.OS === 'web') return;
            const spoken = `${words.kind}. ${words.title}. ${words.detail}`;
            AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
        }

        function end(): void {
            setShowing(undefined);
            store.dispatch(celebrationEnded());
        }

        const leaveAt = WAIT_MS + Math.min(LONGEST_STAY_MS, STAY_MS + (events.length - 1) * STAY_PER_EVENT_MS);
        const timers = [
            setTimeout(begin, WAIT_MS),
            setTimeout(() => setShowing({ lead, words, leaving: true }), leaveAt),
            setTimeout(end, leaveAt + SLIDE_MS),
        ];
        return () => timers.forEach(clearTimeout);
    }, [celebration, store]);

    return showing;
}
