import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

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
    const [given, setGiven] = useState<Answer>();
    function carryOut(answer: Answer): void {
        setGiven(undefined);
        onClose();
        answer.onPress();
    }
    // On iOS, a share sheet or another dialog that is opened while this one closes goes down with it.
    const give = Platform.OS === 'ios' ? setGiven : carryOut;
    const buttons = (
        <>
            {answers.map((answer) => (
                <ActionButton key={answer.label} label={answer.label} look={answer.look} onPress={() => give(answer)} />
            ))}
            <ActionButton look="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
    );
    return (
        <Sheet title={title} onClose={onClose} onceHidden={given && (() => carryOut(given))} footer={buttons}>
            <AppText>{message}</AppText>
        </Sheet>
    );
}
