import i18next from 'i18next';

const MONTH_DAYS = 30.44;
const COUNTED_IN_DAYS = 90;

/** "12 days", "5 months" or "2 years 3 months". */
export function spanText(days: number): string {
    if (days <= 0) return i18next.t('milestones.detail.sameDay');
    if (days <= COUNTED_IN_DAYS) return i18next.t('common.days', { count: days });
    const total = Math.round(days / MONTH_DAYS);
    const [years, months] = [Math.floor(total / 12), total % 12];
    return [
        years > 0 && i18next.t('milestones.detail.years', { count: years }),
        months > 0 && i18next.t('milestones.detail.months', { count: months }),
    ]
        .filter(Boolean)
        .join(' ');
}
