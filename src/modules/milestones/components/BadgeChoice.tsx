import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import { OWN_BADGES } from '@/src/domain/contract/ownMilestones';
import { AppText } from '@/src/modules/core/components/AppText';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { BadgeArt } from '@/src/modules/shared/badges/BadgeArt';

export function BadgeChoice({ value, onChange }: { value: string; onChange(badge: string): void }): ReactElement {
    const { t } = useTranslation();
    const { accent, accentWash } = usePalette();
    return (
        <View style={styles.field}>
            <AppText variant="label">{t('milestones.own.badge')}</AppText>
            <View role="radiogroup" aria-label={t('milestones.own.badge')} style={styles.grid}>
                {OWN_BADGES.map((badge) => (
                    <Tappable
                        key={badge}
                        role="radio"
                        aria-checked={badge === value}
                        onPress={() => onChange(badge)}
                        style={[styles.tile, badge === value && { backgroundColor: accentWash, borderColor: accent }]}
                    >
                        <BadgeArt badge={{ badge }} size={56} />
                        <AppText variant="caption" tone="ink">
                            {t(`milestones.own.badges.${badge}`)}
                        </AppText>
                    </Tappable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    tile: {
        minWidth: '25%',
        alignItems: 'center',
        padding: gap.tiny,
        borderRadius: radius.control,
        borderWidth: 2,
        borderColor: 'transparent',
    },
});
