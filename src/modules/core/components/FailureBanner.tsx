import type { ReactElement } from 'react';

import { Banner } from './Banner';

/** Shows why a form could not be sent, when no single field is to blame. */
export function FailureBanner({ message }: { message?: string }): ReactElement | null {
    return message ? <Banner icon="exclamation-circle" tone="danger" message={message} /> : null;
}
