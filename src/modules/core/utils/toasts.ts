import i18next from 'i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeFailure } from './problems';

export interface ToastOffer {
    label: string;
    onPress(): void;
}

export type ToastKind = 'saved' | 'done' | 'info' | 'failed';

const BRIEF_KINDS: readonly ToastKind[] = ['saved', 'done'];

function present(type: ToastKind, message: string, offer?: ToastOffer): void {
    const visibilityTime = BRIEF_KINDS.includes(type) && !offer ? 2500 : 8000;
    Toast.show({ type, text1: message, props: { offer }, visibilityTime });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Reports a result, with an offer such as Undo if there is one. */
export function toastDone(message: string, offer?: ToastOffer): void {
    present('done', message, offer);
}

/** It says so little that it gives way to anything else at the top of the screen. */
export function toastSaved(): void {
    present('saved', i18next.t('common.saved'));
}

export function toastInfo(message: string): void {
    present('info', message);
}

export function toastFailure(error: unknown): void {
    present('failed', describeFailure(error));
}

export function dismissToast(): void {
    Toast.hide();
}
