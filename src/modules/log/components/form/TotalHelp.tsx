import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ENTRY_MINUTES } from '@/src/domain/contract/entries';
import { type EntryValues, minutesOfParts, practiceOf, splitEvenly } from '@/src/domain/log/entryValues';
import { Chip } from '@/src/modules/core/components/Chip';
import { minutesText } from '@/src/modules/core/utils/formatting';

import type { FieldProps } from '../../hooks/useEntryForm';

/** One tap that makes the items' minutes and the entry's agree: a split if there is none, or else their sum. */
export function TotalHelp({ values, change }: FieldProps & { values: EntryValues }): ReactElement | null {
    const { t } = useTranslation();
    const { items } = values;
    const { minutes, parts } = practiceOf(values);
    const sum = minutesOfParts(parts);
    if (sum === 0 && items.length > 1 && minutes >= items.length) {
        return <Chip label={t('log.form.split')} onPress={() => change({ items: splitEvenly(items, minutes) })} />;
    }
    const allTimed = items.length > 1 && items.every((item) => item.minutes !== '');
    if (sum === 0 || sum > MAX_ENTRY_MINUTES || sum === minutes || (sum < minutes && !allTimed)) return null;
    const label = t('log.form.useSum', { time: minutesText(sum) });
    return <Chip label={label} onPress={() => change({ minutes: String(sum) })} />;
}
