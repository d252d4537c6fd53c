import { assignmentPageSchema, assignmentSchema, newAssignmentSchema } from '@/src/domain/contract/assignments';
import { feedQuerySchema } from '@/src/domain/contract/groupFeeds';

import { changeGroup, groupParams as params, itemParams, requireRole } from './access';
import { addLateJoiners, assign, withdraw } from './assigning';
import { readAssignments } from './assignments';
import type { Api, Context } from '../../context';
import { NO_CONTENT } from '../../http/openApi';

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

    api.delete(
        '/groups/:id/challenges/:itemId',
        { schema: { summary: 'Withdraw an assignment', params: itemParams, response: NO_CONTENT } },
        async (call, reply) => {
            await changeGroup(db, call, 'teacher', (trx) => withdraw(trx, call.params.id, call.params.itemId, now()));
            return reply.code(204).send();
        },
    );

    api.post(
        '/groups/:id/late-joiners',
        { schema: { summary: "Give late joiners the group's running challenges", params, response: NO_CONTENT } },
        async (call, reply) => {
            await changeGroup(db, call, 'teacher', (trx) => addLateJoiners(trx, call, now()));
            return reply.code(204).send();
        },
    );
}
