import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { ladderOf, selectLadders } from '@/src/db/trainer/ladders';
import { CATALOGUE, LEVELS } from '@/src/domain/catalogue';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { Page } from '@/src/modules/core/components/Page';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { useFirstItems } from '@/src/modules/core/hooks/usePainted';

import { ExerciseRow } from '../components/ExerciseRow';

export default function TrainerScreen(): ReactElement {
    const { t } = useTranslation();
    const ladders = useAccountState(selectLadders);
    const levels = useFirstItems(LEVELS, 1);
    return (
        <Page title={t('common.tabs.trainer')}>
            {levels.map((level, order) => (
                <Entrance key={level} order={order}>
                    <RowGroup title={t(`common.levels.${level}`)}>
                        {CATALOGUE.filter((exercise) => exercise.level === level).map((exercise) => {
                            const { unlockedIndex, masteredIndexes } = ladderOf(ladders, exercise.id);
                            return (
                                <ExerciseRow
                                    key={exercise.id}
                                    exercise={exercise}
                                    unlockedIndex={unlockedIndex}
                                    masteredIndex={masteredIndexes.at(-1)}
                                />
                            );
                        })}
                    </RowGroup>
                </Entrance>
            ))}
        </Page>
    );
}
