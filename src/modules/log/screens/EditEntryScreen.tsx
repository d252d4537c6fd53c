import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteEntries, selectEntry } from '@/src/db/log/entries';
import type { LoggedEntry } from '@/src/db/log/logIndex';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Line } from '@/src/modules/core/components/Line';
import NotFoundScreen from '@/src/modules/core/components/NotFoundScreen';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { goBack } from '@/src/modules/core/utils/navigation';
import { translateProblem } from '@/src/modules/core/utils/problems';
import { toastRemoval } from '@/src/modules/shared/sync/toastRemoval';

import { EntryForm } from '../components/form/EntryForm';
import { useEntryForm } from '../hooks/useEntryForm';

function Editor({ entry }: { entry: LoggedEntry }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const form = useEntryForm({ draftName: entry.id, start: entry, source: entry.source });
    const [run, deleting] = useTask();

    async function remove(): Promise<void> {
        const removal = await dispatch(deleteEntries([entry.id]));
        goBack('/log');
        toastRemoval(removal, t('log.form.deleted'));
    }

    const refusal = entry.refused && t('log.form.refused', { reason: translateProblem(entry.refused.message) });
    return (
        <EntryForm title={t('log.form.editTitle')} form={form} notice={<FailureBanner message={refusal} />}>
            <Line spread wrap>
                <ActionButton
                    look="quiet"
                    icon="repeat"
                    label={t('log.form.repeat')}
                    onPress={() => router.replace({ pathname: '/entry/new', params: { repeat: entry.id } })}
                />
                <ActionButton
                    look="quietDanger"
                    icon="trash"
                    label={t('common.delete')}
                    disabled={deleting}
                    onPress={() => run(remove)}
                />
            </Line>
        </EntryForm>
    );
}

export default function EditEntryScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const current = useAccountState((state) => selectEntry(state, id));
    // If the entry is deleted while it is open, what was typed stays, and saving brings it back.
    const [lastSeen, setLastSeen] = useState(current);
    if (current && current !== lastSeen) setLastSeen(current);
    return lastSeen ? <Editor key={lastSeen.id} entry={lastSeen} /> : <NotFoundScreen />;
}
