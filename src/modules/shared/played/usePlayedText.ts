import { useTranslation } from 'react-i18next';

import { selectPieces } from '@/src/db/pieces/pieces';
import { useAccountState } from '@/src/db/store/hooks';
import { itemSharesOf, type LinkedPractice } from '@/src/domain/log/shares';

import { useItemName } from '../exercises/useItemName';

/** "Rosanna at 84 · Flam Tap", or '' where nothing is linked. */
export function usePlayedText(): (practice: LinkedPractice) => string {
    const { t } = useTranslation();
    const itemName = useItemName();
    const { canonicalId } = useAccountState(selectPieces);
    return (practice) =>
        itemSharesOf(practice, canonicalId)
            .map(({ exerciseId, bpm }) => {
                const name = itemName(exerciseId);
                return bpm ? t('played.atTempo', { name, bpm }) : name;
            })
            .join(' · ');
}
