import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountDispatch } from '@/src/db/store/hooks';
import { discardTimer } from '@/src/db/timer/timer';
import type { SessionTimer } from '@/src/domain/timer/sessionTimer';
import { Question } from '@/src/modules/core/components/Question';
import { toastFailure } from '@/src/modules/core/utils/toasts';

interface DiscardTimerQuestionProps {
    timer: SessionTimer;
    message: string;
    onDiscard?(): void;
    onClose(): void;
}

export function DiscardTimerQuestion({ timer, message, onDiscard, onClose }: DiscardTimerQuestionProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    function discard(): void {
        dispatch(discardTimer(timer)).catch(toastFailure);
        onDiscard?.();
    }
    return (
        <Question
            title={t('timer.discard.title')}
            message={message}
            answers={[{ label: t('timer.discard.yes'), look: 'danger', onPress: discard }]}
            onClose={onClose}
        />
    );
}
