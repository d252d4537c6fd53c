import { firstDateOf, kindOf, type Period } from '@/src/domain/lookBack/periods';
import { dateText } from '@/src/modules/core/utils/formatting';

/** "December 2026" or "2026". */
export function periodText(period: Period): string {
    return kindOf(period) === 'year' ? period : dateText(firstDateOf(period), 'monthAndYear');
}
