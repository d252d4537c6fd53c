import type { UserChange } from '../../users/change';

/** The user's stored rows with the same ids as `sent`, by id. */
export async function readStored<Row>(
    { trx, user }: UserChange,
    table: 'attempts' | 'challenges',
    sent: { id: string }[],
): Promise<Map<string, Row>> {
    const ids = sent.map(({ id }) => id);
    if (ids.length === 0) return new Map();
    const rows = await trx
        .selectFrom(table)
        .select(['id', 'body'])
        .where('user_id', '=', user.id)
        .where('id', 'in', ids)
        .execute();
    return new Map(rows.map(({ id, body }) => [id, JSON.parse(body)]));
}
