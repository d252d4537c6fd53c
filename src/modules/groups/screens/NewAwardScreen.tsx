import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { newAwardSchema } from '@/src/domain/contract/groupFeeds';
import { FormField } from '@/src/modules/core/components/FormField';

import { AdditionPage } from '../components/Additions';
import { StudentChoice } from '../components/StudentChoice';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';

export default function NewAwardScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const form = useServerForm(
        newAwardSchema,
        { title: '', userId: '' },
        (award) => groupCalls.add(id, 'awards', award),
        t('groups.awards.done'),
    );
    return (
        <AdditionPage kind="awards" form={form}>
            <FormField control={form.control} name="title" label={t('groups.title')} hint={t('groups.awards.hint')} />
            <StudentChoice control={form.control} name="userId" label={t('groups.awards.who')} />
        </AdditionPage>
    );
}
