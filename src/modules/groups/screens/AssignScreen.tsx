import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { assignmentFormSchema } from '@/src/domain/contract/assignments';
import { ChallengeFields, STARTING_TERMS } from '@/src/modules/shared/challenges/ChallengeFields';

import { AdditionPage } from '../components/Additions';
import { StudentChoice } from '../components/StudentChoice';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';

export default function AssignScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const form = useServerForm(
        assignmentFormSchema,
        { ...STARTING_TERMS, userId: null },
        (assignment) => groupCalls.add(id, 'challenges', assignment),
        t('groups.challenges.done'),
    );
    return (
        <AdditionPage kind="challenges" form={form}>
            <StudentChoice orEveryone control={form.control} name="userId" label={t('groups.challenges.who')} />
            <ChallengeFields control={form.control} />
        </AdditionPage>
    );
}
