import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cancelChallenge, type TrackedChallenge } from '@/src/db/challenges/challenges';
import { markOutcomeSeen } from '@/src/db/challenges/onHome';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { toDateKey } from '@/src/domain/dates/calendar';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { Question } from '@/src/modules/core/components/Question';
import { dateText } from '@/src/modules/core/utils/formatting';
import { toastDone, toastFailure } from '@/src/modules/core/utils/toasts';

import { challengeSubject, challengeTitle, daysMetText, startText, todayText } from './challengeWording';
import { CheckOff } from './CheckOff';
import { useGiver } from './useGiver';

export function ChallengeCard({ challenge }: { challenge: TrackedChallenge }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const today = useAccountState(selectToday);
    const [asking, setAsking] = useState(false);
    const { id, status, checkOff, daysMet, days, startDate, assignedBy } = challenge;
    const active = status === 'active';
    const firstMissed = status === 'failed' && checkOff.find(({ state }) => state === 'missed');
    const { from, groupName } = useGiver(challenge);
    const about = [challengeSubject(challenge), !active && startDate <= today && startText(startDate, today)];
    const cancel = (): void =>
        void dispatch(cancelChallenge(id)).then(() => toastDone(t('challenges.cancel.done')), toastFailure);

    const inFront = useIsFocused();
    useEffect(() => {
        if (inFront) dispatch(markOutcomeSeen(id));
    }, [dispatch, id, inFront, status]);

    return (
        <Panel testID={`challenge-${status}`}>
            <View>
                <AppText variant="heading">{challengeTitle(challenge)}</AppText>
                <AppText variant="detail">{about.filter(Boolean).join(' · ')}</AppText>
                {from && <AppText variant="detail">{[from, groupName].filter(Boolean).join(' · ')}</AppText>}
            </View>
            {status !== 'cancelled' && <CheckOff days={checkOff} today={active ? today : undefined} />}
            <Line spread wrap>
                <AppText variant="label">
                    {status === 'cancelled' ? t('challenges.status.cancelled') : daysMetText(daysMet, days)}
                </AppText>
                {active && <AppText variant="detail">{todayText(challenge, today)}</AppText>}
            </Line>
            {firstMissed && (
                <AppText variant="detail">
                    {t('challenges.failedHint', { date: dateText(toDateKey(firstMissed.day), 'weekdayAndDate') })}
                </AppText>
            )}
            {active && (
                <ActionButton
                    look="quietDanger"
                    label={t('challenges.cancel.action')}
                    onPress={() => setAsking(true)}
                />
            )}
            {asking && (
                <Question
                    title={t('challenges.cancel.title')}
                    message={t(assignedBy ? 'challenges.cancel.assignedMessage' : 'challenges.cancel.message')}
                    answers={[{ label: t('challenges.cancel.confirm'), look: 'danger', onPress: cancel }]}
                    onClose={() => setAsking(false)}
                />
            )}
        </Panel>
    );
}
