import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { Panel } from '@/src/modules/core/components/Panel';

export function FormPanel({ children }: { children: ReactNode }): ReactElement {
    return <Panel style={styles.form}>{children}</Panel>;
}

const styles = StyleSheet.create({ form: { gap: gap.medium } });
