import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Moment } from '@/src/domain/milestones/moments';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { dateText } from '@/src/modules/core/utils/formatting';
import { openItem } from '@/src/modules/shared/exercises/openItem';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

/** The day of a milestone and its piece, each leading to its own page. `children` are further rows. */
export function MomentRows({ moment, children }: { moment: Moment; children?: ReactNode }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const { date, exerciseId } = moment;
    return (
        <RowGroup>
            <ListRow
                icon="calendar"
                title={dateText(date, 'full')}
                detail={t('milestones.detail.openDay')}
                onPress={() => router.navigate({ pathname: '/log', params: { view: 'calendar', day: date } })}
            />
            {exerciseId && (
                <ListRow
                    icon="music"
                    title={itemName(exerciseId)}
                    detail={t('milestones.detail.openPiece')}
                    onPress={() => openItem(exerciseId)}
                />
            )}
            {children}
        </RowGroup>
    );
}
