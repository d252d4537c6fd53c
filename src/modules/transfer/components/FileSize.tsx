import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@/src/domain/transfer/previewImport';
import { AppText } from '@/src/modules/core/components/AppText';
import { Panel } from '@/src/modules/core/components/Panel';
import { dateText, minutesText } from '@/src/modules/core/utils/formatting';

import { FileName } from './FileName';

/** The file's hours and dates, by which a wrong unit or year is seen at a glance. */
export function FileSize({ name, size }: { name: string; size: ImportPreview['size'] }): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const dates = size && { first: dateText(size.first), last: dateText(size.last) };
    return (
        <Panel edged>
            <FileName name={name} />
            <AppText variant="title" testID="import-size">
                {size ? t('size', { time: minutesText(size.minutes) }) : t('noPractice')}
            </AppText>
            {dates && <AppText tone="softInk">{t(size.first === size.last ? 'oneDay' : 'range', dates)}</AppText>}
        </Panel>
    );
}
