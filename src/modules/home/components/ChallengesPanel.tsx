import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectActiveChallenges } from '@/src/db/challenges/challenges';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import {
    challengeSubject,
    challengeTitle,
    daysMetText,
    todayText,
} from '@/src/modules/shared/challenges/challengeWording';

const open = (): void => router.navigate('/challenges');

export function ChallengesPanel(): ReactElement {
    const { t } = useTranslation();
    const today = useAccountState(selectToday);
    const active = useAccountState(selectActiveChallenges);
    return (
        <RowGroup title={t('challenges.title')}>
            {active.map((challenge) => (
                <ListRow
                    key={challenge.id}
                    icon="flag-checkered"
                    title={challengeTitle(challenge)}
                    detail={`${challengeSubject(challenge)}\n${daysMetText(challenge.daysMet, challenge.days)} · ${todayText(challenge, today)}`}
                    onPress={open}
                />
            ))}
            {active.length === 0 && (
                <ListRow
                    icon="flag-checkered"
                    title={t('challenges.home.none')}
                    detail={t('challenges.home.noneHint')}
                    onPress={open}
                />
            )}
        </RowGroup>
    );
}
