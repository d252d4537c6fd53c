import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Waiting } from '@/src/modules/core/components/Waiting';

import { FileExample } from '../components/FileExample';
import { FileName } from '../components/FileName';
import { LastImport } from '../components/LastImport';
import { PreviewPage } from '../components/PreviewPage';
import { type ImportFlow, useImport } from '../hooks/useImport';
import { importText } from '../utils/importText';

function Step({ step, pick, answer, undo }: ImportFlow): ReactElement {
    const { t } = useTranslation();
    const pickAnother = <ActionButton look="quiet" label={t('transfer.import.chooseAnother')} onPress={pick} />;
    switch (step.kind) {
        case 'question':
            return (
                <>
                    <Panel>
                        <FileName name={step.file.name} />
                        <AppText variant="heading">{importText(step.question)}</AppText>
                    </Panel>
                    <RowGroup footnote={t('transfer.import.questionHint')}>
                        {step.choices.map((choice, index) => (
                            <ListRow
                                key={index}
                                title={importText(choice.label)}
                                onPress={() => answer(step, choice.answer)}
                            />
                        ))}
                    </RowGroup>
                    {pickAnother}
                </>
            );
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
                        {step.milestones > 0 && (
                            <AppText>{t('transfer.import.milestones', { count: step.milestones })}</AppText>
                        )}
                        <ActionButton label={t('transfer.import.seeLog')} onPress={() => router.dismissTo('/log')} />
                    </Panel>
                    <LastImport onUndo={undo} />
                    {pickAnother}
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
    const { t } = useTranslation();
    const flow = useImport();
    const { step, working } = flow;
    if (step.kind === 'preview' && !working)
        return <PreviewPage preview={step} onAdd={() => flow.add(step)} onPick={flow.pick} />;
    return (
        <Page title={t('transfer.import.title')}>
            {working ? <Waiting message={t(`transfer.import.${working}`)} /> : <Step {...flow} />}
        </Page>
    );
}
