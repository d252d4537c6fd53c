import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { assignmentFormSchema } from '@/src/domain/contract/assignments';
import { addDays } from '@/src/domain/dates/calendar';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { DateField } from '@/src/modules/shared/calendar/DateField';
import { ChallengeFields, STARTING_TERMS } from '@/src/modules/shared/challenges/ChallengeFields';

import { AdditionPage } from '../components/Additions';
import { StudentChoice } from '../components/StudentChoice';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';

export default function AssignScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const today = useAccountState(selectToday);
    const form = useServerForm(
        assignmentFormSchema,
        { ...STARTING_TERMS, userId: null, startDate: addDays(today, 1) },
        (assignment) => groupCalls.add(id, 'challenges', assignment),
        t('groups.challenges.done'),
    );
    const { field: start, fieldState } = useController({ control: form.control, name: 'startDate' });
    return (
        <AdditionPage kind="challenges" form={form}>
            <StudentChoice orEveryone control={form.control} name="userId" label={t('groups.challenges.who')} />
            <DateField
                label={t('groups.challenges.startDate')}
                value={start.value}
                onChange={start.onChange}
                error={translateProblem(fieldState.error?.message)}
            />
            <ChallengeFields control={form.control} />
        </AdditionPage>
    );
}
