import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ENTRY_SOURCES } from '@/src/domain/contract/entries';
import { AppText } from '@/src/modules/core/components/AppText';
import { Chip } from '@/src/modules/core/components/Chip';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { PickerField } from '@/src/modules/core/components/PickerField';
import { DateField } from '@/src/modules/shared/calendar/DateField';
import { ExercisePicker } from '@/src/modules/shared/exercises/ExercisePicker';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

import type { FilterProps } from './ActiveFilters';

export function FilterPanel({ filter, onChange }: FilterProps): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const { item, from, to } = filter;
    const itemName = useItemName();
    return (
        <Panel>
            <PickerField
                label={t('log.search.item')}
                value={item ? itemName(item) : t('log.search.any')}
                icon="music"
                onPress={() => setPicking(true)}
            />
            <AppText variant="label">{t('log.search.source')}</AppText>
            <Line wrap role="radiogroup" aria-label={t('log.search.source')}>
                {[undefined, ...ENTRY_SOURCES].map((source) => (
                    <Chip
                        key={source ?? 'any'}
                        label={source ? t(`common.sources.${source}`) : t('log.search.any')}
                        chosen={source === filter.source}
                        onPress={() => onChange({ source })}
                    />
                ))}
            </Line>
            <Line style={styles.dates}>
                <Fill>
                    <DateField
                        label={t('log.search.from')}
                        value={from}
                        onChange={(date) => onChange({ from: date })}
                    />
                </Fill>
                <Fill>
                    <DateField
                        label={t('log.search.to')}
                        value={to}
                        onChange={(date) => onChange({ to: date })}
                        error={from && to && to < from ? t('log.search.backwards') : undefined}
                    />
                </Fill>
            </Line>
            {picking && (
                <ExercisePicker
                    scope="existing"
                    chosen={item ? [item] : []}
                    onChange={([id]) => onChange({ item: id === item ? undefined : id })}
                    onClose={() => setPicking(false)}
                />
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ dates: { alignItems: 'flex-start' } });
