import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '@/src/db/store/hooks';
import { withAnswer, withRole } from '@/src/domain/transfer/choices';
import type { ImportQuestion } from '@/src/domain/transfer/interview';
import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Banner } from '@/src/modules/core/components/Banner';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Page } from '@/src/modules/core/components/Page';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { Columns } from './Columns';
import { EntryPreview } from './EntryPreview';
import { FileSize } from './FileSize';
import { Outcomes } from './Outcomes';
import { QuestionPage } from './QuestionPage';
import { Restored } from './Restored';
import type { ImportFlow, Reading } from '../hooks/useImport';
import { importText } from '../utils/importText';

function answerText({ choices, chosen }: ImportQuestion): string {
    return choices.flatMap(({ value, label }) => (chosen.includes(value) ? importText(label) : [])).join(', ');
}

export function PreviewPage({ preview, flow }: { preview: ImportPreview & Reading; flow: ImportFlow }): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const caughtUp = useAccountState((state) => state.cursor.caughtUp);
    const [reopened, setReopened] = useState<ImportQuestion>();
    const { fileName, choices, columns, settled, plan, goals, size, obstacle, skipped } = preview;
    const { firstEntries } = plan;

    if (reopened) {
        const answer = (values: string[]): void => {
            setReopened(undefined);
            flow.choose(preview, withAnswer(choices, reopened.topic, values));
        };
        return (
            <QuestionPage fileName={fileName} question={reopened} onAnswer={answer}>
                <ActionButton look="quiet" label={t('backToPreview')} onPress={() => setReopened(undefined)} />
            </QuestionPage>
        );
    }

    const count = plan.fresh.length + plan.completed.length;
    const bringsOthers =
        goals !== undefined || plan.folders.size > 0 || Object.values(plan.records).some((rows) => rows.length > 0);
    const canImport = !obstacle && (count > 0 || bringsOthers);
    const problem = obstacle ?? (firstEntries.length === 0 ? skipped[0]?.reason : undefined);
    const problemBanner = problem && <Banner icon="exclamation-circle" tone="danger" message={importText(problem)} />;
    const updating = flow.progress && flow.progress.share > 0 && (
        <ProgressBar share={flow.progress.share} label={t('doing.updating')} />
    );
    const footer = (
        <>
            {updating}
            {!caughtUp && <Banner icon="cloud-download" message={t('notCaughtUp')} />}
            {canImport ? (
                <ActionButton
                    label={count > 0 ? t('submit', { count }) : t('submitOthers')}
                    disabled={!caughtUp || flow.progress !== undefined}
                    onPress={() => flow.add(preview)}
                />
            ) : (
                (problemBanner ?? <Banner icon="check-circle" tone="good" message={t('nothingNew')} />)
            )}
        </>
    );
    const firstResult = (
        <>
            {problemBanner ?? (
                <RowGroup>
                    {firstEntries[0] && (
                        <EntryPreview
                            caption={t('firstEntry')}
                            entry={firstEntries[0]}
                            titleOf={plan.titleOf}
                            noteLines={3}
                        />
                    )}
                </RowGroup>
            )}
            {updating}
        </>
    );
    return (
        <Page title={t('title')} footer={footer}>
            <FileSize name={fileName} size={size} />
            <Outcomes preview={preview} />
            <Restored preview={preview} />
            {columns.length > 0 && (
                <Columns
                    columns={columns}
                    result={firstResult}
                    onRole={(index, role) => flow.choose(preview, withRole(choices, columns, index, role))}
                />
            )}
            {firstEntries.length > 0 && (
                <RowGroup title={t('firstEntries')}>
                    {firstEntries.map((entry, index) => (
                        <EntryPreview key={index} entry={entry} titleOf={plan.titleOf} />
                    ))}
                </RowGroup>
            )}
            {settled.length > 0 && (
                <RowGroup title={t('settled')}>
                    {settled.map((question) => (
                        <ListRow
                            key={question.topic}
                            title={t(`topics.${question.topic}.name`)}
                            detail={answerText(question)}
                            onPress={() => setReopened(question)}
                        />
                    ))}
                </RowGroup>
            )}
            <ActionButton look="quiet" label={t('chooseAnother')} onPress={flow.pick} />
        </Page>
    );
}
