import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { useAccountState } from '@/src/db/store/hooks';
import { selectToday } from '@/src/db/store/status';
import { addDays } from '@/src/domain/dates/calendar';
import { AppText } from '@/src/modules/core/components/AppText';
import { Line } from '@/src/modules/core/components/Line';
import { RowGroup } from '@/src/modules/core/components/RowGroup';

const COLUMN_SHARES = [4, 3, 4];

export function FileExample(): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import.example' });
    const today = useAccountState(selectToday);
    const rows = [
        [t('date'), t('minutes'), t('played')],
        [addDays(today, -2), '25', t('first')],
        [addDays(today, -1), '1h 15m', t('second')],
    ];
    return (
        <RowGroup title={t('title')} footnote={t('footnote')}>
            {rows.map((cells, row) => (
                <Line key={row} accessible style={styles.row}>
                    {cells.map((cell, column) => (
                        <AppText
                            key={column}
                            variant={row === 0 ? 'label' : 'detail'}
                            style={{ flex: COLUMN_SHARES[column] }}
                        >
                            {cell}
                        </AppText>
                    ))}
                </Line>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({ row: { paddingVertical: gap.snug, paddingHorizontal: gap.medium } });
