import type { Entry } from '@/src/domain/contract/entries';
import type { DateKey } from '@/src/domain/dates/calendar';

import { batchesOf, inBatches } from '../../db/batches';
import type { UserChange } from '../users/change';

const ROWS_PER_READ = 2000;

/** All of a user's rows in a table, a page at a time. Entries come without their notes. */
export async function* everyRow<Row>({ trx, user }: UserChange, table: 'entries' | 'attempts'): AsyncGenerator<Row[]> {
    const own = trx.selectFrom(table).select(['stamp', 'body']).where('user_id', '=', user.id);
    for (let after = -1; ;) {
        const page = await own.where('stamp', '>', after).orderBy('stamp').limit(ROWS_PER_READ).execute();
        yield page.map(({ body }) => JSON.parse(body));
        if (page.length < ROWS_PER_READ) return;
        after = page[page.length - 1].stamp;
    }
}

/** Like `everyRow`, for the entries of these dates. */
export async function* entriesOn({ trx, user }: UserChange, dates: DateKey[]): AsyncGenerator<Entry[]> {
    const own = trx.selectFrom('entries').where('user_id', '=', user.id);
    const found = await inBatches(dates, (batch) => own.select('id').where('date', 'in', batch).execute());
    for (const ids of batchesOf(found.map(({ id }) => id))) {
        yield (await own.select('body').where('id', 'in', ids).execute()).map(({ body }) => JSON.parse(body));
    }
}
