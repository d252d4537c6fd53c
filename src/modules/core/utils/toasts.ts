import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeFailure } from './problems';

export interface ToastOffer {
    label: string;
    onPress(): void;
}

export type ToastKind = 'done' | 'info' | 'failed';

function present(type: ToastKind, message: string, offer?: ToastOffer): void {
    Toast.show({ type, text1: message, props: { offer }, visibilityTime: offer || type !== 'done' ? 8000 : 2500 });
    AccessibilityInfo.announceForAccessibility(message);
}

/** Reports a result, with an offer such as Undo if there is one. */
export function toastDone(message: string, offer?: ToastOffer): void {
    present('done', message, offer);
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
