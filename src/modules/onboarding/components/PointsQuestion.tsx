import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';

interface PointsQuestionProps {
    busy: boolean;
    onAnswer(enabled: boolean): void;
    onBack(): void;
}

/** Two equal buttons and no preselection, since a child is deciding what others may see. */
export function PointsQuestion({ busy, onAnswer, onBack }: PointsQuestionProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('onboarding.title')}>
            <Panel>
                <Glyph name="star" size={32} tone="fill" />
                <AppText variant="title">{t('onboarding.points.title')}</AppText>
                <AppText>{t('onboarding.points.message')}</AppText>
                <AppText variant="detail">{t('onboarding.points.later')}</AppText>
            </Panel>
            <ActionButton
                look="outline"
                label={t('onboarding.points.yes')}
                disabled={busy}
                onPress={() => onAnswer(true)}
            />
            <ActionButton
                look="outline"
                label={t('onboarding.points.no')}
                disabled={busy}
                onPress={() => onAnswer(false)}
            />
            <ActionButton
                look="quiet"
                icon="chevron-left"
                label={t('onboarding.points.back')}
                disabled={busy}
                onPress={onBack}
            />
        </Page>
    );
}
