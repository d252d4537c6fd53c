import i18next from 'i18next';

import { type Exercise, RUNG_LABELS } from '@/src/domain/catalogue';
import { EASY_RATINGS_TO_MASTER, type RungState } from '@/src/domain/trainer/ladder';

/** "60 BPM · Beginner" */
export function rungText({ ladder }: Exercise, rung: number): string {
    return i18next.t('trainer.rung', { bpm: ladder[rung], name: i18next.t(`trainer.rungs.${RUNG_LABELS[rung]}`) });
}

export function rungStateText(state: RungState): string {
    return i18next.t(`trainer.ladder.${state}`, { needed: EASY_RATINGS_TO_MASTER });
}
