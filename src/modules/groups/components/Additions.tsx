import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { goBack } from '@/src/modules/core/utils/navigation';
import { FormPage, type FormPageProps } from '@/src/modules/shared/remote/FormPage';
import { useOffline } from '@/src/modules/shared/remote/ServerData';

import { useGroupId } from '../hooks/useGroup';

/** What can be added to a group, each with the route of its form. */
export const ADDITIONS = {
    posts: { form: 'post', icon: 'bullhorn' },
    challenges: { form: 'assign', icon: 'flag-checkered' },
    events: { form: 'event', icon: 'calendar-plus-o' },
    awards: { form: 'award', icon: 'trophy' },
    cheers: { form: 'cheer', icon: 'thumbs-up' },
} as const;

type Addition = keyof typeof ADDITIONS;

/** Opens a form, unless the device is offline. */
export function AddAction({ kind, asRow, date }: { kind: Addition; asRow?: boolean; date?: string }): ReactElement {
    const label = useTranslation().t(`groups.${kind}.add`);
    const { form, icon } = ADDITIONS[kind];
    const href: Href = { pathname: `/groups/[id]/${form}`, params: { id: useGroupId(), date } };
    const props = { icon, disabled: useOffline(), onPress: () => router.navigate(href) };
    return asRow ? <ListRow title={label} {...props} /> : <ActionButton label={label} {...props} />;
}

export function AdditionPage<Values extends FieldValues, Output>({
    kind,
    ...page
}: Pick<FormPageProps<Values, Output>, 'form' | 'leavesFreely' | 'children'> & { kind: Addition }): ReactElement {
    const { t } = useTranslation();
    const id = useGroupId();
    return (
        <FormPage
            title={t(`groups.${kind}.add`)}
            submitLabel={t(`groups.${kind}.action`)}
            onSent={() => goBack(`/groups/${id}`)}
            {...page}
        />
    );
}
