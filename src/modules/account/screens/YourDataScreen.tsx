import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Page } from '@/src/modules/core/components/Page';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { ExportGroup } from '@/src/modules/shared/export/ExportGroup';
import { openPrivacyPage } from '@/src/modules/shared/operator/privacyPage';

import { SignOutOthersRow } from '../components/SignOutOthersRow';

const KINDS = [
    { kind: 'notes', icon: 'lock' },
    { kind: 'log', icon: 'book' },
    { kind: 'details', icon: 'user' },
    { kind: 'groups', icon: 'users' },
    { kind: 'boards', icon: 'trophy' },
] as const;

export default function YourDataScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <Page title={t('account.yourData')}>
            <ExportGroup title={t('dataExport.title')} />
            <RowGroup title={t('transfer.import.title')}>
                <ListRow
                    icon="upload"
                    title={t('transfer.import.row')}
                    detail={t('transfer.import.rowDetail')}
                    onPress={() => router.navigate('/import')}
                />
            </RowGroup>
            <RowGroup title={t('account.seenBy.title')} footnote={t('account.seenBy.footnote')}>
                {KINDS.map(({ kind, icon }) => (
                    <ListRow
                        key={kind}
                        icon={icon}
                        title={t(`account.seenBy.${kind}.title`)}
                        detail={t(`account.seenBy.${kind}.detail`)}
                    />
                ))}
                <ListRow
                    role="link"
                    icon="file-text-o"
                    title={t('operator.privacy')}
                    detail={t('operator.privacyDetail')}
                    trailing={<Glyph name="external-link" tone="accent" />}
                    onPress={openPrivacyPage}
                />
            </RowGroup>
            <RowGroup title={t('account.security')}>
                <SignOutOthersRow />
                <ListRow
                    danger
                    icon="trash"
                    title={t('account.deletion.title')}
                    detail={t('account.deletion.rowDetail')}
                    onPress={() => router.navigate('/delete-account')}
                />
            </RowGroup>
        </Page>
    );
}
