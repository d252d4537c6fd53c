import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { withAnswer } from '@/src/domain/transfer/choices';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { Working } from '@/src/modules/shared/export/Working';

import { FileExample } from '../components/FileExample';
import { FileName } from '../components/FileName';
import { LastImport } from '../components/LastImport';
import { PreviewPage } from '../components/PreviewPage';
import { QuestionPage } from '../components/QuestionPage';
import { type ImportFlow, useImport } from '../hooks/useImport';
import { importText } from '../utils/importText';

function Step({ step, pick, undo }: ImportFlow): ReactElement {
    const { t } = useTranslation();
    switch (step.kind) {
        case 'refusal':
            return (
                <>
                    <Panel>
                        <FileName name={step.fileName} />
                        <FailureBanner message={importText(step.reason)} />
                        <ActionButton label={t('transfer.import.chooseAnother')} onPress={pick} />
                    </Panel>
                    <FileExample />
                </>
            );
        case 'done':
            return (
                <>
                    <Panel edged>
                        <Line role="status">
                            <Glyph name="check-circle" size={24} tone="accent" />
                            <Fill>
                                <AppText variant="heading">{t('transfer.import.added', { count: step.added })}</AppText>
                            </Fill>
                        </Line>
                        {step.completed > 0 && (
                            <AppText>{t('transfer.import.completed', { count: step.completed })}</AppText>
                        )}
                        {step.milestones > 0 && (
                            <AppText>{t('transfer.import.milestones', { count: step.milestones })}</AppText>
                        )}
                        <ActionButton label={t('transfer.import.seeLog')} onPress={() => router.dismissTo('/log')} />
                    </Panel>
                    <LastImport onUndo={undo} />
                    <ActionButton look="quiet" label={t('transfer.import.chooseAnother')} onPress={pick} />
                </>
            );
        default:
            return (
                <>
                    <Panel edged>
                        <AppText variant="heading">{t('transfer.import.heading')}</AppText>
                        <AppText tone="softInk">{t('transfer.import.intro')}</AppText>
                        <ActionButton icon="folder-open" label={t('transfer.import.choose')} onPress={pick} />
                    </Panel>
                    <LastImport onUndo={undo} />
                    <FileExample />
                </>
            );
    }
}

export default function ImportScreen(): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const flow = useImport();
    const { step, progress } = flow;
    const working = progress && (
        <Working
            message={t(`doing.${progress.doing}`)}
            share={progress.share}
            onCancel={progress.doing === 'removing' ? undefined : flow.cancel}
        />
    );
    const showsStep = !progress || progress.doing === 'updating';
    if (showsStep && step.kind === 'preview') return <PreviewPage preview={step} flow={flow} />;
    if (showsStep && step.kind === 'question') {
        const answer = (values: string[]): void =>
            flow.choose(step, withAnswer(step.choices, step.question.topic, values));
        return (
            <QuestionPage key={step.question.topic} fileName={step.fileName} question={step.question} onAnswer={answer}>
                {progress?.share ? (
                    working
                ) : (
                    <ActionButton look="quiet" label={t('chooseAnother')} onPress={flow.pick} />
                )}
            </QuestionPage>
        );
    }
    return <Page title={t('title')}>{working ?? <Step {...flow} />}</Page>;
}
