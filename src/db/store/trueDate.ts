import type { DateKey } from '@/src/domain/dates/calendar';
import { localDate } from '@/src/utils/localDate';

import type { AccountThunk } from './accountState';

/** The date at this moment, by the server's clock if the device's is known to be wrong. */
export const trueDate: AccountThunk<DateKey> = (_dispatch, getState, { now }) => {
    const { status, cursor } = getState();
    return localDate(now() + (status.trueToday === undefined ? 0 : cursor.clockOffset));
};
