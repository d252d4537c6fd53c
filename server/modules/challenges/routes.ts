import { assignmentPageSchema, assignmentSchema, newAssignmentSchema } from '@/src/domain/contract/assignments';
import { feedQuerySchema } from '@/src/domain/contract/groupFeeds';

import { assign, readAssignments } from './assignments';
import type { Api, Context } from '../../context';
import { changeGroup, groupParams as params, requireRole } from '../groups/access';

export function assignmentRoutes(api: Api, { db, now }: Context): void {
    api.get(
        '/groups/:id/challenges',
        {
            schema: {
                summary: 'A page of assignments, and how each student is doing',
                params,
                querystring: feedQuerySchema,
                response: { 200: assignmentPageSchema },
            },
        },
        async (call) => {
            const studentId = (await requireRole(db, call, 'member')) === 'teacher' ? undefined : call.userId;
            return readAssignments(db, { groupId: call.params.id, studentId, before: call.query.before }, now());
        },
    );

    api.post(
        '/groups/:id/challenges',
        {
            schema: {
                summary: 'Assign a challenge to one student, or to all',
                params,
                body: newAssignmentSchema,
                response: { 200: assignmentSchema },
            },
        },
        (call) => changeGroup(db, call, 'teacher', (trx) => assign(trx, call, call.body, now())),
    );
}
