import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Group } from '@/src/domain/contract/groups';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { OperatorContact } from '@/src/modules/shared/operator/OperatorContact';

export function ReportGroup({ group: { id, name } }: { group: Group }): ReactElement {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    return (
        <>
            <ActionButton look="quiet" label={t('groups.report.action')} onPress={() => setOpen(true)} />
            {open && (
                <Sheet title={t('groups.report.action')} onClose={() => setOpen(false)}>
                    <AppText>{t('groups.report.message')}</AppText>
                    <OperatorContact />
                    <AppText selectable variant="detail">
                        {t('groups.report.reference', { name, id })}
                    </AppText>
                </Sheet>
            )}
        </>
    );
}
