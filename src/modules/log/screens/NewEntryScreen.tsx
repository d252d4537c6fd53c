import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectEntry } from '@/src/db/log/entries';
import { selectUsualMinutes } from '@/src/db/log/recentPractice';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { dateField } from '@/src/domain/contract/fields';

import { EntryForm } from '../components/form/EntryForm';
import { useEntryForm } from '../hooks/useEntryForm';

/** Opens with today and the usual minutes. `date` fills in another day, and `repeat` starts from an entry. */
export default function NewEntryScreen(): ReactElement {
    const { t } = useTranslation();
    const { date, repeat } = useLocalSearchParams<{ date?: string; repeat?: string }>();
    const today = useAccountState(selectToday);
    const usualMinutes = useAccountState(selectUsualMinutes);
    const repeated = useAccountState((state) => selectEntry(state, repeat ?? ''));
    const form = useEntryForm({
        draftName: `new/${repeat ?? date ?? ''}`,
        source: 'manual',
        start: {
            date: dateField.safeParse(date).data ?? today,
            minutes: repeated?.minutes ?? usualMinutes,
            exerciseIds: repeated?.exerciseIds ?? [],
            note: '',
        },
    });
    return <EntryForm title={t('common.logPractice')} form={form} />;
}
