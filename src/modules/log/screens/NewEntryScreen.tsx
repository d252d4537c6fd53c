import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type EntryForm, selectDraft } from '@/src/db/log/entryForm';
import { newForm, selectStrayDraftName, takeOverDraft } from '@/src/db/log/newEntry';
import { useAccountDispatch, useAccountState, useSession } from '@/src/db/store/hooks';
import { dateField, itemIdField } from '@/src/domain/contract/fields';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { newId } from '@/src/platform/ids';

import { DateNotice } from '../components/form/DateNotice';
import { EntryFormPage } from '../components/form/EntryFormPage';
import { useEntryForm } from '../hooks/useEntryForm';

function StrayDraft({ form, name, onTaken }: { form: EntryForm; name: string; onTaken(): void }): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const hasOwnNote = useAccountState((state) => selectDraft(state, form)?.note !== undefined);
    if (hasOwnNote) return null;
    function takeOver(): void {
        dispatch(takeOverDraft(form, name));
        onTaken();
    }
    return (
        <Banner icon="pencil" message={t('log.form.strayDraft')}>
            <ActionButton look="quiet" label={t('common.show')} onPress={takeOver} />
        </Banner>
    );
}

/** Opens with today and the usual minutes. `date` fills in another day, `repeat` starts from an entry, `item` links one. */
export default function NewEntryScreen(): ReactElement {
    const { t } = useTranslation();
    const { store } = useSession().account;
    const { date, repeat, item } = useLocalSearchParams<{ date?: string; repeat?: string; item?: string }>();
    const [form] = useState(() => {
        const request = {
            date: date && dateField.safeParse(date).data,
            repeat,
            item: item && itemIdField.safeParse(item).data,
        };
        return newForm(store.getState(), request, newId());
    });
    const state = useEntryForm(form);
    const stray = useAccountState((account) => selectStrayDraftName(account, form));
    const notice = (
        <>
            <DateNotice date={state.values.date} change={state.change} />
            {stray !== undefined && <StrayDraft form={form} name={stray} onTaken={state.markResumed} />}
        </>
    );
    return <EntryFormPage title={t('common.logPractice')} state={state} notice={notice} />;
}
