import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { accountCalls } from '@/src/api/accountCalls';
import { Unreachable } from '@/src/api/errors';
import { recordFault } from '@/src/db/faults';
import { realHost } from '@/src/db/session/realHost';
import { type About, contactLink } from '@/src/domain/contract/about';
import { Glyph } from '@/src/modules/core/components/Glyph';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { RowGroup } from '@/src/modules/core/components/RowGroup';
import { toastFailure } from '@/src/modules/core/utils/toasts';
import { onWakeUp } from '@/src/platform/wakeUps';

/** Undefined while the server is being asked, and null while it cannot be. */
function useAbout(): About | null | undefined {
    const [about, setAbout] = useState<About | null>();
    useEffect(() => {
        function ask(): void {
            realHost.transport(accountCalls.about()).then(setAbout, (error) => {
                if (!(error instanceof Unreachable)) recordFault('asking who runs the server', error);
                setAbout((known) => known ?? null);
            });
        }
        ask();
        return onWakeUp(ask);
    }, []);
    return about;
}

/** How to reach whoever runs the server. It needs no account. `footnote` says what to ask them. */
export function OperatorContact({ title, footnote }: { title?: string; footnote?: string }): ReactElement {
    const { t } = useTranslation();
    const about = useAbout();
    const contact = about?.operatorContact;
    const link = contact ? contactLink(contact) : undefined;
    const missing = about === undefined ? '…' : t(about ? 'operator.noContact' : 'operator.unreachable');
    return (
        <RowGroup title={title} footnote={footnote}>
            <ListRow
                icon="life-ring"
                title={about?.operatorName ?? t('operator.title')}
                detail={contact ?? missing}
                role={link ? 'link' : undefined}
                trailing={link ? <Glyph name="external-link" tone="accent" /> : null}
                onPress={link ? () => Linking.openURL(link).catch(toastFailure) : undefined}
            />
        </RowGroup>
    );
}
