import { Linking } from 'react-native';

import { PRIVACY_PATH } from '@/src/domain/contract/about';
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { serverAddress } from '@/src/platform/serverAddress';

/** The server's own page, in the browser. */
export function openPrivacyPage(): void {
    Linking.openURL(serverAddress.replace(/\/+$/, '') + PRIVACY_PATH).catch(toastFailure);
}
