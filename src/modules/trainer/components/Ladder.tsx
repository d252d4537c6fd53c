import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Exercise } from '@/src/domain/catalogue';
import type { RungState } from '@/src/domain/trainer/ladder';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { rungStateText, rungText } from '../utils/rungText';

const ICONS = { locked: 'lock', unlocked: 'unlock-alt', halfMastered: 'star-half-o', mastered: 'star' } as const;
const CHOSEN = { name: 'dot-circle-o', tone: 'accent' } as const;
const NOT_CHOSEN = { name: 'circle-o', tone: 'softInk' } as const;

interface LadderProps {
    exercise: Exercise;
    states: RungState[];
    chosen: number;
    /** A run keeps its tempo. */
    fixed: boolean;
    onChoose(rung: number): void;
}

export function Ladder({ exercise, states, chosen, fixed, onChoose }: LadderProps): ReactElement {
    const { t } = useTranslation();
    const { accentWash } = usePalette();
    return (
        <RowGroup title={t('trainer.ladder.title')} footnote={t('trainer.ladder.rules')}>
            {states.map((state, rung) => {
                const locked = state === 'locked';
                const isChosen = rung === chosen;
                // A radio mark, as a tick would read as "done".
                const mark = <Glyph size={20} {...(isChosen ? CHOSEN : NOT_CHOSEN)} />;
                return (
                    <View key={rung} style={isChosen && { backgroundColor: accentWash }}>
                        <ListRow
                            role="radio"
                            aria-checked={isChosen}
                            icon={ICONS[state]}
                            title={rungText(exercise, rung)}
                            detail={rungStateText(state)}
                            trailing={locked ? null : mark}
                            disabled={locked || (fixed && !isChosen)}
                            onPress={() => onChoose(rung)}
                        />
                    </View>
                );
            })}
        </RowGroup>
    );
}
