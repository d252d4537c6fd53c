import i18next from 'i18next';

import { type Exercise, RUNG_LABELS } from '@/src/domain/catalogue';

/** "60 BPM · Beginner" */
export function rungText({ ladder }: Exercise, rung: number): string {
    return i18next.t('trainer.rung', { bpm: ladder[rung], name: i18next.t(`trainer.rungs.${RUNG_LABELS[rung]}`) });
}
