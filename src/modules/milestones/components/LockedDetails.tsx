import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outlook } from '@/src/domain/milestones/outlook';
import type { Target } from '@/src/domain/milestones/targets';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { badgeText } from '@/src/modules/shared/badges/badgeWording';
import { TargetMeter } from '@/src/modules/shared/badges/TargetMeter';
import { estimateText, wayBackText } from '@/src/modules/shared/badges/targetWording';
import { useItemName } from '@/src/modules/shared/exercises/useItemName';

export function LockedDetails({ target, outlook }: { target: Target; outlook: Outlook }): ReactElement {
    const { t } = useTranslation();
    const itemName = useItemName();
    const { type, exerciseId } = target.badge;
    const notes = [wayBackText(target, outlook), estimateText(target, outlook)].filter(Boolean);
    const trainer: Href = exerciseId ? `/trainer/${exerciseId}` : '/trainer';
    return (
        <Panel edged>
            <AppText role="heading" variant="capitals">
                {t('milestones.detail.howTo')}
            </AppText>
            <AppText>{badgeText(target.badge, itemName, 'howTo')}</AppText>
            <TargetMeter target={target} />
            {notes.length > 0 && <AppText variant="detail">{notes.join(' ')}</AppText>}
            {type === 'tempoUnlocked' || type === 'levelUp' ? (
                <ActionButton
                    icon="tachometer"
                    label={t('milestones.detail.openTrainer')}
                    onPress={() => router.navigate(trainer, { withAnchor: true })}
                />
            ) : (
                <ActionButton
                    icon="plus"
                    label={t('common.logPractice')}
                    onPress={() => router.navigate('/entry/new')}
                />
            )}
        </Panel>
    );
}
