import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectOffline } from '@/src/db/remote/replies';
import { useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Page } from '@/src/modules/core/components/Page';
import { Question } from '@/src/modules/core/components/Question';
import type { SchemaForm } from '@/src/modules/core/hooks/useSchemaForm';

import { OfflineBanner } from './ServerData';

export interface FormPageProps<Values extends FieldValues, Output> {
    title: string;
    form: SchemaForm<Values, Output>;
    submitLabel: string;
    /** Without it, the form cannot be sent while the device is offline. */
    worksOffline?: boolean;
    /** For a form that holds nothing worth a question. */
    leavesFreely?: boolean;
    /** Leaves the page, once the form has been sent. */
    onSent(): void;
    children: ReactNode;
}

/** A form that is sent once. Going back with anything entered asks first. */
export function FormPage<Values extends FieldValues, Output>({
    title,
    form,
    submitLabel,
    worksOffline,
    leavesFreely,
    onSent,
    children,
}: FormPageProps<Values, Output>): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const blocked = useAccountState(selectOffline) && !worksOffline;
    const { isDirty, isSubmitSuccessful: sent } = form.formState;
    const [heldBack, setHeldBack] = useState<NavigationAction>();

    usePreventRemove(isDirty && !sent && !leavesFreely, ({ data }) => setHeldBack(data.action));
    const leave = useEffectEvent(onSent);
    useEffect(() => {
        if (sent) leave();
    }, [sent]);

    const footer = (
        <>
            <FailureBanner message={form.failure} />
            <ActionButton label={submitLabel} busy={form.busy || sent} disabled={blocked} onPress={form.submit} />
        </>
    );
    return (
        <Page title={title} footer={footer}>
            {blocked && <OfflineBanner />}
            {children}
            {heldBack && (
                <Question
                    title={t('remote.discard.title')}
                    message={t('remote.discard.message')}
                    answers={[
                        {
                            label: t('remote.discard.action'),
                            look: 'danger',
                            onPress: () => navigation.dispatch(heldBack),
                        },
                    ]}
                    onClose={() => setHeldBack(undefined)}
                />
            )}
        </Page>
    );
}
