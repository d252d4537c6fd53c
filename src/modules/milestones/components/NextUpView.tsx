import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { selectLadders, selectMilestones, selectOutlook } from '@/src/db/milestones/progress';
import { useAccountState } from '@/src/db/store/hooks';
import { nextTargets } from '@/src/domain/milestones/targets';
import { AppText } from '@/src/modules/core/components/AppText';
import { Entrance } from '@/src/modules/core/components/Entrance';
import { Figure } from '@/src/modules/core/components/Figure';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ScrollBody } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { numberText } from '@/src/modules/core/utils/formatting';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { TargetMeter } from '@/src/modules/shared/badges/TargetMeter';
import { adviceText } from '@/src/modules/shared/badges/targetWording';

import { RisingBadge } from './RisingBadge';
import { openBadge } from '../utils/openBadge';

// From 100 hours on, a decimal would not fit a small phone.
const TENTHS_BELOW_MINUTES = 6000;

export function NextUpView(): ReactElement {
    const { t } = useTranslation();
    const outlook = useAccountState(selectOutlook);
    const targets = nextTargets(outlook, useAccountState(selectLadders));
    const minutes = outlook.totalMinutes.total;
    const earned = useAccountState(selectMilestones).length;
    return (
        <ScrollBody>
            {earned > 0 && (
                <Entrance>
                    <Panel>
                        <Line>
                            <Figure testID="badges" label={t('milestones.summary.earned')} value={numberText(earned)} />
                            <Figure
                                label={t('milestones.summary.hours')}
                                value={numberText(
                                    minutes < TENTHS_BELOW_MINUTES
                                        ? Math.floor(minutes / 6) / 10
                                        : Math.floor(minutes / 60),
                                )}
                            />
                            <Figure label={t('milestones.summary.best')} value={numberText(outlook.bestStreak)} />
                        </Line>
                    </Panel>
                </Entrance>
            )}
            {targets.map((target, index) => (
                <Entrance key={target.badge.type} order={index + 1}>
                    <Panel testID={`next-${target.badge.type}`} onPress={() => openBadge(target.badge)}>
                        <Line style={styles.target}>
                            <RisingBadge target={target} size={72} />
                            <Fill style={styles.words}>
                                <AppText variant="strong">{badgeText(target.badge)}</AppText>
                                <TargetMeter target={target} />
                            </Fill>
                        </Line>
                        <AppText variant="detail">{adviceText(target, outlook)}</AppText>
                    </Panel>
                </Entrance>
            ))}
        </ScrollBody>
    );
}

const styles = StyleSheet.create({ target: { gap: gap.snug }, words: { gap: gap.small } });
