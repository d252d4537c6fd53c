import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEntries, selectEntry } from '@/src/db/log/entries';
import { editForm } from '@/src/db/log/entryForm';
import type { LoggedEntry } from '@/src/db/log/logIndex';
import { prepareRepeat } from '@/src/db/log/newEntry';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { selectClockError } from '@/src/db/store/status';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { Line } from '@/src/modules/core/components/Line';
import NotFoundScreen from '@/src/modules/core/components/NotFoundScreen';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { goBack } from '@/src/modules/core/utils/navigation';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { ClockNotice } from '@/src/modules/shared/clock/ClockNotice';
import { toastRemoval } from '@/src/modules/shared/sync/toastRemoval';
import { newId } from '@/src/platform/ids';

import { EntryFormPage } from '../components/form/EntryFormPage';
import { useEntryForm } from '../hooks/useEntryForm';

function Editor({ entry, gone }: { entry: LoggedEntry; gone: boolean }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const clockError = useAccountState(selectClockError);
    const form = editForm(entry);
    const state = useEntryForm(form);
    const [run] = useTask();
    const [deleting, setDeleting] = useState(false);

    async function remove(): Promise<void> {
        setDeleting(true);
        const removal = await dispatch(deleteEntries([entry.id]));
        goBack('/log');
        toastRemoval(removal, t('log.form.deleted'));
    }

    function repeat(): void {
        dispatch(prepareRepeat(form, newId()));
        router.replace({ pathname: '/entry/new', params: { repeat: entry.id } });
    }

    const notice = (
        <>
            {entry.refused && (
                <Banner
                    icon="exclamation-circle"
                    tone="danger"
                    message={t('log.form.refused', { reason: translateProblem(entry.refused.message) })}
                />
            )}
            {gone && !deleting && <Banner icon="trash" message={t('log.form.deletedElsewhere')} />}
            {clockError && (
                <ClockNotice error={clockError} date={state.values.date} onChange={(date) => state.change({ date })} />
            )}
        </>
    );
    return (
        <EntryFormPage title={t('log.form.editTitle')} state={state} notice={notice}>
            <Line spread wrap>
                <ActionButton look="quiet" icon="repeat" label={t('log.form.repeat')} onPress={repeat} />
                <ActionButton look="quietDanger" icon="trash" label={t('common.delete')} onPress={() => run(remove)} />
            </Line>
        </EntryFormPage>
    );
}

export default function EditEntryScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const current = useAccountState((state) => selectEntry(state, id));
    // If the entry is deleted while it is open, what was typed stays, and saving brings it back.
    const [lastSeen, setLastSeen] = useState(current);
    if (current && current !== lastSeen) setLastSeen(current);
    return lastSeen ? <Editor key={lastSeen.id} entry={lastSeen} gone={!current} /> : <NotFoundScreen />;
}
