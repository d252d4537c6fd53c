import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Page } from '@/src/modules/core/components/Page';

import { EntryDateField } from './EntryDateField';
import { ItemsField } from './ItemsField';
import { MinutesField } from './MinutesField';
import { NoteField } from './NoteField';
import { OtherNote } from './OtherNote';
import type { EntryFormState } from '../../hooks/useEntryForm';

interface EntryFormPageProps {
    title: string;
    state: EntryFormState;
    /** Above the fields. */
    notice?: ReactNode;
    /** Below the fields. */
    children?: ReactNode;
}

export function EntryFormPage({ title, state, notice, children }: EntryFormPageProps): ReactElement {
    const { t } = useTranslation();
    const { values, problems, change } = state;
    const footer = (
        <>
            <FailureBanner message={state.failure} />
            <ActionButton label={t('common.save')} onPress={state.submit} />
        </>
    );
    return (
        <Page title={title} footer={footer}>
            {notice}
            {state.resumed && (
                <Banner icon="pencil" tone="good" message={t('log.form.draftKept')}>
                    <ActionButton look="quiet" label={t('log.form.dropDraft')} onPress={state.startOver} />
                </Banner>
            )}
            <EntryDateField date={values.date} problem={problems.date} change={change} />
            <MinutesField minutes={values.minutes} problem={problems.minutes} change={change} />
            <ItemsField state={state} />
            <NoteField note={values.note} problem={problems.note} change={change} />
            {state.otherNotes.map((text) => (
                <OtherNote key={text} text={text} note={values.note} change={change} />
            ))}
            {children}
        </Page>
    );
}
