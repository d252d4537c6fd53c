import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectProfile } from '@/src/db/profile/profile';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { selectPointsHeld } from '@/src/db/trainer/points';
import { isYoungDrummer } from '@/src/domain/profile/profile';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Question } from '@/src/modules/core/components/Question';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { SwitchRow } from '@/src/modules/core/components/SwitchRow';

import { useSettingChange } from '../hooks/useSettingChange';

export function BoardSettings(): ReactElement {
    const { t } = useTranslation();
    const change = useSettingChange();
    const { birthYear, drumPointsEnabled, worldwideOptIn } = useAccountState(selectProfile);
    const young = isYoungDrummer(useAccountState(selectToday), birthYear);
    const { points, allTimePoints } = useAccountState(selectPointsHeld);
    const [leaving, setLeaving] = useState(false);
    const switchPoints = (on: boolean): void => change({ drumPointsEnabled: on, drumPointsAsked: true });
    return (
        <>
            <RowGroup title={t('settings.boards.title')}>
                {young && (
                    <SwitchRow
                        icon="star"
                        title={t('settings.boards.points')}
                        detail={t('settings.boards.pointsDetail')}
                        on={drumPointsEnabled}
                        onChange={switchPoints}
                    />
                )}
                {young && (drumPointsEnabled || allTimePoints > 0) && (
                    <ListRow
                        icon="trophy"
                        title={t('settings.boards.pointsTotal')}
                        detail={t('settings.boards.pointsTotalDetail', { year: points, allTime: allTimePoints })}
                    />
                )}
                {!young && drumPointsEnabled && allTimePoints > 0 && (
                    <ListRow
                        icon="eye-slash"
                        title={t('settings.boards.leave')}
                        detail={t('settings.boards.leaveDetail')}
                        onPress={() => setLeaving(true)}
                    />
                )}
                <SwitchRow
                    icon="globe"
                    title={t('settings.boards.worldwide')}
                    detail={t('settings.boards.worldwideDetail')}
                    on={worldwideOptIn}
                    onChange={(on) => change({ worldwideOptIn: on })}
                />
            </RowGroup>
            {leaving && (
                <Question
                    title={t('settings.boards.leave')}
                    message={t('settings.boards.leaveQuestion')}
                    answers={[
                        { label: t('settings.boards.leaveYes'), look: 'danger', onPress: () => switchPoints(false) },
                    ]}
                    onClose={() => setLeaving(false)}
                />
            )}
        </>
    );
}
