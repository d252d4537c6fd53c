import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { newGroupSchema } from '@/src/domain/contract/groups';
import { FormField } from '@/src/modules/core/components/FormField';
import { FormPage } from '@/src/modules/shared/remote/FormPage';

import { useServerForm } from '../hooks/useServerForm';

export default function NewGroupScreen(): ReactElement {
    const { t } = useTranslation();
    const form = useServerForm(newGroupSchema, { name: '' }, groupCalls.create, t('groups.create.done'));
    return (
        <FormPage
            title={t('groups.create.title')}
            form={form}
            submitLabel={t('groups.create.action')}
            onSent={() => router.replace(`/groups/${form.reply?.id}`)}
        >
            <FormField
                control={form.control}
                name="name"
                label={t('groups.create.name')}
                hint={t('groups.create.hint')}
                autoFocus
            />
        </FormPage>
    );
}
