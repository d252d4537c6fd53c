import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';

import { AppText } from './AppText';
import { usePalette } from '../hooks/usePalette';

export function Waiting({ message }: { message: string }): ReactElement {
    return (
        <View role="status" style={styles.waiting}>
            <ActivityIndicator aria-hidden size="large" color={usePalette().fill} />
            <AppText variant="detail" centered>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({ waiting: { gap: gap.medium, padding: gap.huge } });
