import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls } from '@/src/api/groupCalls';
import { newPostSchema } from '@/src/domain/contract/groupFeeds';
import { FormField } from '@/src/modules/core/components/FormField';

import { AdditionPage } from '../components/Additions';
import { useGroupId } from '../hooks/useGroup';
import { useServerForm } from '../hooks/useServerForm';

export default function NewPostScreen(): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    const form = useServerForm(
        newPostSchema,
        { text: '' },
        (post) => groupCalls.add(id, 'posts', post),
        t('groups.posts.done'),
    );
    return (
        <AdditionPage kind="posts" form={form}>
            <FormField
                control={form.control}
                name="text"
                label={t('groups.posts.text')}
                hint={t('groups.posts.hint')}
                multiline
                numberOfLines={8}
                autoFocus
            />
        </AdditionPage>
    );
}
