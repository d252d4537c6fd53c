import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, type ButtonLook } from './ActionButton';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

export interface Answer {
    label: string;
    look?: ButtonLook;
    onPress(): void;
}

interface QuestionProps {
    title: string;
    message: string;
    answers: readonly Answer[];
    /** Called for Cancel, and before any answer. */
    onClose(): void;
}

/** Asks before going ahead. It is open while it is mounted. */
export function Question({ title, message, answers, onClose }: QuestionProps): ReactElement {
    const { t } = useTranslation();
    const buttons = (
        <>
            {answers.map(({ label, look, onPress }) => (
                <ActionButton
                    key={label}
                    label={label}
                    look={look}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                />
            ))}
            <ActionButton look="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
    );
    return (
        <Sheet title={title} onClose={onClose} footer={buttons}>
            <AppText>{message}</AppText>
        </Sheet>
    );
}
