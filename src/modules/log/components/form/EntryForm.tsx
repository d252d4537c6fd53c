import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Page } from '@/src/modules/core/components/Page';

import { EntryDateField } from './EntryDateField';
import { ExercisesField } from './ExercisesField';
import { MinutesField } from './MinutesField';
import { NoteField } from './NoteField';
import { OtherNotes } from './OtherNotes';
import type { EntryFormState } from '../../hooks/useEntryForm';

interface EntryFormProps {
    title: string;
    form: EntryFormState;
    /** Above the fields. */
    notice?: ReactNode;
    /** Below the fields. */
    children?: ReactNode;
}

export function EntryForm({ title, form, notice, children }: EntryFormProps): ReactElement {
    const { t } = useTranslation();
    const footer = (
        <>
            <FailureBanner message={form.failure} />
            <ActionButton label={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
    );
    return (
        <Page title={title} footer={footer}>
            {notice}
            {form.resumed && (
                <Banner icon="pencil" tone="good" message={t('log.form.draftKept')}>
                    <ActionButton look="quiet" label={t('log.form.dropDraft')} onPress={form.startOver} />
                </Banner>
            )}
            <EntryDateField form={form} />
            <MinutesField form={form} />
            <ExercisesField form={form} />
            <NoteField form={form} />
            <OtherNotes form={form} />
            {children}
        </Page>
    );
}
