import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { SHADES } from './shades';

export function ShadeLegend(): ReactElement {
    const { t } = useTranslation();
    const palette = usePalette();
    return (
        <Line wrap style={styles.legend}>
            {SHADES.map(({ from, ground }) => (
                <Line key={from} style={styles.step}>
                    <View style={[styles.swatch, { backgroundColor: palette[ground] }]} />
                    <AppText variant="caption">{t('common.shadeFrom', { from })}</AppText>
                </Line>
            ))}
            <AppText variant="caption">{t('common.shadeUnit')}</AppText>
        </Line>
    );
}

const styles = StyleSheet.create({
    legend: { justifyContent: 'center' },
    step: { gap: gap.tiny },
    swatch: { width: 12, height: 12, borderRadius: 3 },
});
