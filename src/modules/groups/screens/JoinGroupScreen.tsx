import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { CODE_LENGTH, joinSchema } from '@/src/domain/contract/groups';
import { Banner } from '@/src/modules/core/components/Banner';
import { FormField } from '@/src/modules/core/components/FormField';
import { FormPage } from '@/src/modules/shared/remote/FormPage';

import { useServerForm } from '../hooks/useServerForm';

export default function JoinGroupScreen(): ReactElement {
    const { t } = useTranslation();
    const form = useServerForm(joinSchema, { code: '' }, ({ code }) => groupCalls.join(code), t('groups.join.done'));
    return (
        <FormPage
            leavesFreely
            title={t('groups.join.title')}
            form={form}
            submitLabel={t('groups.join.action')}
            onSent={() => router.replace(`/groups/${form.reply?.id}`)}
        >
            <FormField
                control={form.control}
                name="code"
                label={t('groups.join.code')}
                hint={t('groups.join.hint', { length: CODE_LENGTH })}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
            />
            <Banner icon="lock" tone="good" message={t('groups.join.privacy')} />
        </FormPage>
    );
}
