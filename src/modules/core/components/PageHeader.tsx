import { Stack } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import type { PageHeaderProps } from './PageHeader.types';

/** Fills in the phone's own header. */
export function PageHeader({ title, headerRight }: PageHeaderProps): ReactElement {
    // New options redraw the whole stack.
    const options = useMemo(() => ({ title, headerRight, headerShown: title !== undefined }), [title, headerRight]);
    return <Stack.Screen options={options} />;
}
