import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { AppText } from '@/src/modules/core/components/AppText';
import { Entrance } from '@/src/modules/core/components/Entrance';

export const HERO_SIZE = 160;

interface MilestoneHeroProps {
    tier: string;
    name: string;
    story?: string;
    locked?: boolean;
    /** The badge. */
    children: ReactNode;
}

export function MilestoneHero({ tier, name, story, locked, children }: MilestoneHeroProps): ReactElement {
    return (
        <Entrance>
            <View style={styles.hero}>
                <View style={styles.badge}>{children}</View>
                <AppText variant="capitals" tone={locked ? 'softInk' : 'accent'} centered>
                    {tier}
                </AppText>
                <AppText variant="title" centered>
                    {name}
                </AppText>
                {story !== undefined && (
                    <AppText tone="softInk" centered>
                        {story}
                    </AppText>
                )}
            </View>
        </Entrance>
    );
}

const styles = StyleSheet.create({
    hero: { gap: gap.tiny, paddingVertical: gap.small },
    badge: { alignSelf: 'center' },
});
