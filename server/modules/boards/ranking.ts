import { type Board, BOARD_SIZE, boardFirstName, type BoardPlace } from '@/src/domain/contract/boards';
import type { Profile } from '@/src/domain/profile/profile';

import type { Db } from '../../db/tables';
import { firstNameOf, parseProfile } from '../users/queries';

async function readTop(db: Db, board: string, viewerId: string): Promise<BoardPlace[]> {
    const top = db
        .selectFrom('standings')
        .select(['user_id', 'value'])
        .where('board', '=', board)
        .orderBy('value', 'desc')
        .orderBy('user_id')
        .limit(BOARD_SIZE);
    const rows = await db
        .selectFrom(top.as('top'))
        .innerJoin('users', 'users.id', 'top.user_id')
        .select(['users.id', 'users.profile', 'top.value'])
        .orderBy('top.value', 'desc')
        .orderBy('users.id')
        .execute();
    return rows.map(({ id, profile, value }) => ({
        rank: rows.findIndex((row) => row.value === value) + 1,
        firstName: boardFirstName(firstNameOf(parseProfile(profile))),
        value,
        isMe: id === viewerId,
    }));
}

/** Sums one tally for each higher value, so the cost does not grow with the number of users. */
async function readOwnPlace(db: Db, board: string, viewer: Profile): Promise<BoardPlace | null> {
    const own = await db
        .selectFrom('standings')
        .select('value')
        .select((eb) =>
            eb
                .selectFrom('tallies')
                .select((tallies) => tallies.fn.sum<number | null>('holders').as('sum'))
                .where('tallies.board', '=', board)
                .whereRef('tallies.value', '>', 'standings.value')
                .as('ahead'),
        )
        .where('user_id', '=', viewer.id)
        .where('board', '=', board)
        .executeTakeFirst();
    if (!own) return null;
    return { rank: (own.ahead ?? 0) + 1, firstName: boardFirstName(viewer.firstName), value: own.value, isMe: true };
}

export async function readBoard(db: Db, board: string, viewer: Profile): Promise<Board> {
    const rows = await readTop(db, board, viewer.id);
    return { rows, me: rows.find(({ isMe }) => isMe) ?? (await readOwnPlace(db, board, viewer)) };
}
