import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupCalls, type Removable } from '@/src/api/groupCalls';
import { changeServer } from '@/src/db/remote/replies';
import { useAccountDispatch } from '@/src/db/store/hooks';
import type { ButtonLook } from '@/src/modules/core/components/ActionButton';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Question } from '@/src/modules/core/components/Question';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { toastDone } from '@/src/modules/core/utils/toasts';
import { useOffline } from '@/src/modules/shared/remote/ServerData';

import { useGroupId } from '../hooks/useGroup';

interface AskFirstProps {
    title: string;
    message: string;
    answers: readonly { label: string; look?: ButtonLook; task(): Promise<unknown> }[];
    doneMessage: string;
    /** Draws the control that asks. */
    children(control: { disabled: boolean; onPress(): void }): ReactElement;
}

/** A change on the server that cannot be undone. Its control is off while the device is offline. */
export function AskFirst({ title, message, answers, doneMessage, children }: AskFirstProps): ReactElement {
    const offline = useOffline();
    const [run, busy] = useTask();
    const [asking, setAsking] = useState(false);
    return (
        <>
            {children({ disabled: offline || busy, onPress: () => setAsking(true) })}
            {asking && (
                <Question
                    title={title}
                    message={message}
                    answers={answers.map(({ label, look = 'danger', task }) => ({
                        label,
                        look,
                        onPress: () => run(() => task().then(() => toastDone(doneMessage))),
                    }))}
                    onClose={() => setAsking(false)}
                />
            )}
        </>
    );
}

interface RemoveButtonProps {
    kind: Exclude<Removable, 'challenges'>;
    item: { id: string; title?: string };
}

/** For the teacher. */
export function RemoveButton({ kind, item: { id, title } }: RemoveButtonProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const call = groupCalls.remove(useGroupId(), kind, id);
    return (
        <AskFirst
            title={t(`groups.${kind}.removeTitle`)}
            message={t('groups.removeMessage')}
            answers={[{ label: t('groups.remove'), task: () => dispatch(changeServer(call)) }]}
            doneMessage={t('groups.removed')}
        >
            {(control) => (
                <GlyphButton icon="trash-o" tone="softInk" label={t(`groups.${kind}.remove`, { title })} {...control} />
            )}
        </AskFirst>
    );
}
