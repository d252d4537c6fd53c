import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { gap } from '@/src/constants/metrics';
import { gainsCounted, lookBackSeen } from '@/src/db/milestones/celebrationsSlice';
import { countUpdateGains, selectLookBackOffer } from '@/src/db/milestones/news';
import { useAccountDispatch, useAccountState } from '@/src/db/store/hooks';
import { Glyph, type GlyphName } from '@/src/modules/core/components/Glyph';
import { GlyphButton } from '@/src/modules/core/components/GlyphButton';
import { Fill } from '@/src/modules/core/components/Line';
import { ListRow } from '@/src/modules/core/components/ListRow';
import { Panel } from '@/src/modules/core/components/Panel';
import { usePalette } from '@/src/modules/core/hooks/usePalette';
import { minutesText } from '@/src/modules/core/utils/formatting';
import { periodText } from '@/src/modules/shared/badges/periodText';

interface OfferProps {
    icon: GlyphName;
    title: string;
    detail: string;
    onOpen(): void;
    /** Called when it is opened, too. */
    onSeen(): void;
}

/** Something that Home mentions until it is opened or dismissed. */
function Offer({ icon, title, detail, onOpen, onSeen }: OfferProps): ReactElement {
    const { t } = useTranslation();
    const { accentWash, fill } = usePalette();
    function open(): void {
        onOpen();
        onSeen();
    }
    return (
        <Panel style={[styles.offer, { backgroundColor: accentWash, borderColor: fill }]}>
            <Fill>
                <ListRow
                    leading={<Glyph name={icon} size={22} tone="accent" />}
                    title={title}
                    detail={detail}
                    trailing={null}
                    onPress={open}
                />
            </Fill>
            <GlyphButton icon="times" tone="softInk" label={t('milestones.home.dismiss', { title })} onPress={onSeen} />
        </Panel>
    );
}

/** One quiet line for all the milestones that an update found in the history. */
export function UpdateGains(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const count = useAccountState((state) => state.celebrated.gainedByUpdate);
    useEffect(() => dispatch(countUpdateGains), [dispatch]);
    if (!count) return null;
    return (
        <Offer
            icon="trophy"
            title={t('milestones.home.gained', { count })}
            detail={t('milestones.home.gainedDetail')}
            onOpen={() => router.navigate({ pathname: '/milestones', params: { view: 'timeline' } })}
            onSeen={() => dispatch(gainsCounted(0))}
        />
    );
}

export function LookBackOffer(): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAccountDispatch();
    const offer = useAccountState(selectLookBackOffer);
    if (!offer) return null;
    const { period, minutes, days } = offer;
    return (
        <Offer
            icon="history"
            title={t('milestones.home.lookBack', { period: periodText(period) })}
            detail={t('milestones.home.lookBackFigures', {
                time: minutesText(minutes),
                days: t('common.days', { count: days }),
            })}
            onOpen={() => router.navigate({ pathname: '/look-back', params: { period } })}
            onSeen={() => dispatch(lookBackSeen(period))}
        />
    );
}

const styles = StyleSheet.create({
    offer: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: gap.tiny },
});
