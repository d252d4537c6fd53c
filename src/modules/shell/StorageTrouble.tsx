import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { realHost } from '@/src/db/session/realHost';
import { DamagedRowsError, NewerFormatError } from '@/src/db/store/persistence/rows';
import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { Interruption } from '@/src/modules/core/components/Interruption';

/** Shown when the stored log cannot be opened. Nothing is overwritten unless the user asks for a repair. */
export function StorageTrouble({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
    const { t } = useTranslation();
    const damaged = error instanceof DamagedRowsError ? error : undefined;
    const cause = damaged ? 'damaged' : error instanceof NewerFormatError ? 'newer' : 'unreadable';
    const repair = (keys: string[]): void =>
        void realHost.disk.write(new Map(keys.map((key) => [key, null]))).then(onRetry, onRetry);
    return (
        <Interruption
            icon="exclamation-triangle"
            message={t('common.startUp.failed')}
            hint={t(`common.startUp.${cause}`)}
        >
            <ActionButton label={t('common.retry')} onPress={onRetry} />
            {damaged && (
                <ActionButton
                    look="quietDanger"
                    label={t('common.startUp.repair')}
                    onPress={() => repair(damaged.keysToRemove)}
                />
            )}
        </Interruption>
    );
}
