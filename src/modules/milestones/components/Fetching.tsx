import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyBox } from '@/src/modules/core/components/EmptyBox';
import { ScrollBody } from '@/src/modules/core/components/Page';

/** Half a history would show badges as locked that were earned long ago. */
export function Fetching(): ReactElement {
    const { t } = useTranslation();
    return (
        <ScrollBody>
            <EmptyBox icon="cloud-download" message={t('common.sync.fetching')} />
        </ScrollBody>
    );
}
