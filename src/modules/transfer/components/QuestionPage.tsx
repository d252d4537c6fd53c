import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportQuestion } from '@/src/domain/transfer/interview';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { ChoiceRow, ListRow } from '@/src/modules/core/components/ListRow';
import { Page } from '@/src/modules/core/components/Page';
import { Panel } from '@/src/modules/core/components/Panel';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

import { FileName } from './FileName';
import { importText } from '../utils/importText';

interface QuestionPageProps {
    fileName: string;
    question: ImportQuestion;
    onAnswer(values: string[]): void;
    /** The way out, or the progress once it is answered. */
    children: ReactNode;
}

export function QuestionPage({ fileName, question, onAnswer, children }: QuestionPageProps): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const { topic, text, choices, several, chosen } = question;
    const [ticked, setTicked] = useState(chosen);
    const toggle = (value: string): void =>
        setTicked(ticked.includes(value) ? ticked.filter((each) => each !== value) : [...ticked, value]);
    const footer = (
        <>
            {several && (
                <ActionButton label={t('continue')} disabled={ticked.length === 0} onPress={() => onAnswer(ticked)} />
            )}
            {children}
        </>
    );
    const allTicked = ticked.length === choices.length;
    return (
        <Page title={t('title')} footer={footer}>
            <Panel edged>
                <FileName name={fileName} />
                <AppText variant="heading">{importText(text)}</AppText>
            </Panel>
            {several && (
                <ActionButton
                    look="outline"
                    label={t(allTicked ? 'tickNone' : 'tickAll')}
                    onPress={() => setTicked(allTicked ? [] : choices.map(({ value }) => value))}
                />
            )}
            <RowGroup footnote={t(`topics.${topic}.hint`)}>
                {choices.map(({ value, label }) =>
                    several || chosen.length > 0 ? (
                        <ChoiceRow
                            key={value}
                            title={importText(label)}
                            multiple={several}
                            chosen={ticked.includes(value)}
                            onPress={() => (several ? toggle(value) : onAnswer([value]))}
                        />
                    ) : (
                        <ListRow key={value} title={importText(label)} onPress={() => onAnswer([value])} />
                    ),
                )}
            </RowGroup>
        </Page>
    );
}
