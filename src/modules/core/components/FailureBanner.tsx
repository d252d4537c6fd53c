import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from './Banner';
import { useErrorRef } from '../hooks/useFieldReveal';

/** Shows why a form could not be sent, when no single field is to blame. */
export function FailureBanner({ message }: { message?: string }): ReactElement | null {
    const ref = useErrorRef<View>(Boolean(message));
    if (!message) return null;
    return (
        <View ref={ref} collapsable={false}>
            <Banner icon="exclamation-circle" tone="danger" message={message} />
        </View>
    );
}
