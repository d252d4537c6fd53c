import * as z from 'zod';

import { ageGroupOf, BOARD_NAMES, boardSchema, canViewBoard, NOT_ON_BOARD } from '@/src/domain/contract/boards';
import { yearOf } from '@/src/domain/dates/calendar';

import { readBoard } from './ranking';
import type { Api, Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { readSettledUser } from '../derived/changeUser';
import { ALL_TIME_BOARD, moveUpAgeGroups, worldwideBoard, worldYear, yearlyBoard } from '../derived/standings';
import { profileOf } from '../users/queries';
import { localDate } from '../users/zones';

export function boardRoutes(api: Api, context: Context): void {
    const { db } = context;
    const params = z.object({ board: z.enum(BOARD_NAMES, 'There is no such board.') });

    api.get(
        '/boards/:board',
        { schema: { summary: 'The top 50, and my own rank', params, response: { 200: boardSchema } } },
        async ({ userId, params: { board } }) => {
            const now = context.now();
            const viewer = profileOf((await readSettledUser(context, userId)).user);
            const today = localDate(viewer, now);
            if (!canViewBoard(board, viewer, today)) {
                throw new Refusal(403, {
                    code: NOT_ON_BOARD,
                    message: 'Only drummers who take part can see this board.',
                });
            }
            if (board === 'allTime') return readBoard(db, ALL_TIME_BOARD, viewer);
            if (board === 'yearly') {
                const year = yearOf(today);
                return { ...(await readBoard(db, yearlyBoard(year), viewer)), year };
            }
            await moveUpAgeGroups(db, worldYear(now));
            const group = ageGroupOf(worldYear(now) - viewer.birthYear);
            return { ...(await readBoard(db, worldwideBoard(group), viewer)), ageGroup: group.id };
        },
    );
}
