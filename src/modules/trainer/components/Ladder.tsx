import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exercise } from '@/src/domain/catalogue';
import type { LadderProgress } from '@/src/domain/trainer/ladder';
import { ChoiceRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { rungText } from '../utils/rungText';

const ICONS = { locked: 'lock', unlocked: 'unlock-alt', mastered: 'star' } as const;

interface LadderProps {
    exercise: Exercise;
    progress: LadderProgress;
    chosen: number;
    /** A run keeps its tempo. */
    fixed: boolean;
    onChoose(rung: number): void;
}

export function Ladder({ exercise, progress, chosen, fixed, onChoose }: LadderProps): ReactElement {
    const { t } = useTranslation();
    return (
        <RowGroup title={t('trainer.ladder.title')} footnote={t('trainer.ladder.rules')}>
            {exercise.ladder.map((bpm, rung) => {
                const locked = rung > progress.unlockedIndex;
                const state = locked ? 'locked' : progress.masteredIndexes.includes(rung) ? 'mastered' : 'unlocked';
                return (
                    <ChoiceRow
                        key={bpm}
                        icon={ICONS[state]}
                        title={rungText(exercise, rung)}
                        detail={t(`trainer.ladder.${state}`)}
                        chosen={rung === chosen}
                        disabled={locked || (fixed && rung !== chosen)}
                        onPress={() => onChoose(rung)}
                    />
                );
            })}
        </RowGroup>
    );
}
