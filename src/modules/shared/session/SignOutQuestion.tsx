import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { SignOutChoice } from '@/src/db/session/signOut';
import { selectUnconfirmed, type Unconfirmed } from '@/src/db/session/unconfirmed';
import { useAccountState, useDevice, useSession } from '@/src/db/store/hooks';
import { StorageWriteError } from '@/src/db/store/persistence/persist';
import { ActionButton, type ButtonLook } from '@/src/modules/core/components/ActionButton';
import { AppText } from '@/src/modules/core/components/AppText';
import { FailureBanner } from '@/src/modules/core/components/FailureBanner';
import type { GlyphName } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { Sheet } from '@/src/modules/core/components/Sheet';
import { useTask } from '@/src/modules/core/hooks/useTask';
import { describeFailure } from '@/src/modules/core/utils/problems';

const ICONS: Record<keyof Unconfirmed, GlyphName> = {
    changes: 'cloud-upload',
    drafts: 'pencil',
    timer: 'clock-o',
    runs: 'tachometer',
    log: 'book',
};

/** Names what the server is not known to hold, and follows the sync while it is open. */
export function SignOutQuestion({ syncedAtFirst, onClose }: { syncedAtFirst: boolean; onClose(): void }): ReactElement {
    const { t } = useTranslation();
    const device = useDevice();
    const { account } = useSession();
    const connection = useAccountState((state) => state.status.connection);
    const [synced, setSynced] = useState(syncedAtFirst);
    const unconfirmed = useAccountState((state) => selectUnconfirmed(state, synced), shallowEqual);
    const [run, busy] = useTask();
    const [failure, setFailure] = useState<string>();
    const sorts = (Object.keys(ICONS) as (keyof Unconfirmed)[]).filter((sort) => unconfirmed[sort] > 0);
    const count = sorts.reduce((sum, sort) => sum + unconfirmed[sort], 0);

    useEffect(() => {
        void account.sync().then(setSynced);
    }, [account, connection]);

    function answer(choice?: SignOutChoice): Promise<void> {
        setFailure(undefined);
        return device.signOut(choice).then(
            (result) => setSynced(result.synced),
            (error) =>
                setFailure(error instanceof StorageWriteError ? t('signOut.storageFull') : describeFailure(error)),
        );
    }

    const button = (label: string, look: ButtonLook, choice?: SignOutChoice): ReactElement => (
        <ActionButton label={label} look={look} disabled={busy} onPress={() => run(() => answer(choice))} />
    );
    const buttons = (
        <>
            <FailureBanner message={failure} />
            {count === 0 && button(t('signOut.title'), 'solid')}
            {count > 0 && button(t('signOut.keep', { count }), 'solid', 'keep')}
            {count > 0 &&
                button(
                    t('signOut.discard', { count }),
                    'quietDanger',
                    unconfirmed.log ? 'discardAll' : 'discardUnsent',
                )}
            <ActionButton look="quiet" label={t('common.cancel')} disabled={busy} onPress={onClose} />
        </>
    );
    return (
        <Sheet title={t(count > 0 ? 'signOut.question' : 'signOut.allSent')} onClose={onClose} footer={buttons}>
            {count > 0 && (
                <RowGroup>
                    {sorts.map((sort) => (
                        <ListRow
                            key={sort}
                            icon={ICONS[sort]}
                            title={t(`signOut.${sort}`, { count: unconfirmed[sort] })}
                            detail={sort === 'log' ? t('signOut.logDetail') : undefined}
                        />
                    ))}
                </RowGroup>
            )}
            <AppText>{t(count > 0 ? 'signOut.message' : 'signOut.allSentMessage')}</AppText>
        </Sheet>
    );
}
