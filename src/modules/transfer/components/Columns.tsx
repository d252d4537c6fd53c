import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap, radius } from '@/src/constants/metrics';
import type { ColumnUse } from '@/src/domain/transfer/layout/roles';
import { COLUMN_ROLES, type Role } from '@/src/domain/transfer/types';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { Fill, Line } from '@/src/modules/core/components/Line';
import { ChoiceRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { Tappable } from '@/src/modules/core/components/Tappable';
import { usePalette } from '@/src/modules/core/hooks/usePalette';

import { columnTitle } from '../utils/wording';

const SAMPLES = 3;
const SAMPLE_LENGTH = 80;

const sampleOf = ({ values }: ColumnUse): string =>
    values.slice(0, SAMPLES).join(' · ').replace(/\s+/g, ' ').slice(0, SAMPLE_LENGTH);

function ColumnRow({ column, onPress }: { column: ColumnUse; onPress(): void }): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const palette = usePalette();
    const isLeftOut = column.role === 'leftOut';
    return (
        <Tappable testID="import-column" style={styles.row} onPress={onPress}>
            <Fill>
                <AppText variant="strong" numberOfLines={2}>
                    {columnTitle(column)}
                </AppText>
                {column.values.length > 0 && (
                    <AppText variant="detail" numberOfLines={1}>
                        {sampleOf(column)}
                    </AppText>
                )}
                {column.reason && <AppText variant="caption">{t(`leftOutBecause.${column.reason}`)}</AppText>}
            </Fill>
            <Line style={[styles.role, { backgroundColor: isLeftOut ? palette.well : palette.accentWash }]}>
                <AppText variant="label" tone={isLeftOut ? 'softInk' : 'accent'} style={styles.roleName}>
                    {t(`roles.${column.role}.name`)}
                </AppText>
                <Glyph name="chevron-down" size={10} tone={isLeftOut ? 'softInk' : 'accent'} />
            </Line>
        </Tappable>
    );
}

interface ColumnsProps {
    columns: ColumnUse[];
    /** Stays in view while a role is chosen, to show what the choice does. */
    result: ReactNode;
    onRole(index: number, role: Role): void;
}

/** Every column of the file, with a sample and what it will become. */
export function Columns({ columns, result, onRole }: ColumnsProps): ReactElement {
    const { t } = useTranslation(undefined, { keyPrefix: 'transfer.import' });
    const [open, setOpen] = useState<number>();
    const column = columns.find(({ index }) => index === open);
    const close = (): void => setOpen(undefined);
    return (
        <>
            <RowGroup title={t('columns')} footnote={t('columnsHint')}>
                {columns.map((each) => (
                    <ColumnRow key={each.index} column={each} onPress={() => setOpen(each.index)} />
                ))}
            </RowGroup>
            {column && (
                <Sheet
                    tall
                    title={t('roleOf', { name: columnTitle(column) })}
                    header={result}
                    footer={<ActionButton label={t('done')} onPress={close} />}
                    onClose={close}
                >
                    <RowGroup>
                        {[...new Set([...COLUMN_ROLES, column.guess])].map((role) => (
                            <ChoiceRow
                                key={role}
                                title={t(`roles.${role}.name`)}
                                detail={t(`roles.${role}.detail`)}
                                chosen={role === column.role}
                                onPress={() => onRole(column.index, role)}
                            />
                        ))}
                    </RowGroup>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: gap.snug,
        paddingVertical: gap.snug,
        paddingHorizontal: gap.medium,
    },
    role: { maxWidth: '50%', paddingVertical: 6, paddingHorizontal: gap.snug, borderRadius: radius.control },
    roleName: { flexShrink: 1 },
});
