import { router } from 'expo-router';
import i18next from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDispatch } from '@/src/db/store/hooks';
import type { RefusedRow } from '@/src/db/sync/queue';
import { discardRefused, isRefusedForDate, mendRefused } from '@/src/db/sync/refused';
import { isDeletion } from '@/src/domain/contract/rows';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { Panel } from '@/src/modules/core/components/Panel';
import { Question } from '@/src/modules/core/components/Question';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { exerciseName } from '@/src/modules/shared/exercises/exerciseName';

/** What a row of any kind says, from the fields that kinds have in common. */
function summaryOf({ row }: RefusedRow): string {
    if (isDeletion(row)) return i18next.t('trouble.refused.deletion');
    const facts = [
        'title' in row && row.title,
        'bpm' in row && i18next.t('trouble.refused.attempt', { name: exerciseName(row.exerciseId), bpm: row.bpm }),
        'minutes' in row && minutesText(row.minutes),
        'date' in row && dateText(row.date),
        'startDate' in row && dateText(row.startDate),
        'note' in row && row.note,
        'text' in row && row.text,
    ];
    return facts.filter(Boolean).join(' · ');
}

export function RefusedCard({ refused }: { refused: RefusedRow }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const [run] = useTask();
    const [asking, setAsking] = useState(false);
    const { kind, row } = refused;
    return (
        <Panel testID="refused">
            <AppText variant="capitals">{t(`trouble.refused.kinds.${kind}`)}</AppText>
            <AppText variant="strong" numberOfLines={3}>
                {summaryOf(refused)}
            </AppText>
            <AppText variant="detail" tone="danger">
                {translateProblem(row.refused?.message)}
            </AppText>
            <Line wrap>
                <ActionButton
                    label={t(isRefusedForDate(refused) ? 'trouble.refused.moveToToday' : 'trouble.refused.sendAgain')}
                    onPress={() => run(() => dispatch(mendRefused([refused])))}
                />
                {kind === 'entries' && !isDeletion(row) && (
                    <ActionButton
                        look="quiet"
                        label={t('trouble.refused.open')}
                        onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: row.id } })}
                    />
                )}
                <ActionButton look="quietDanger" label={t('trouble.refused.discard')} onPress={() => setAsking(true)} />
            </Line>
            {asking && (
                <Question
                    title={t('trouble.refused.discardTitle')}
                    message={t('trouble.refused.discardMessage')}
                    answers={[
                        {
                            label: t('trouble.refused.discard'),
                            look: 'danger',
                            onPress: () => run(() => dispatch(discardRefused(refused))),
                        },
                    ]}
                    onClose={() => setAsking(false)}
                />
            )}
        </Panel>
    );
}
