import {
    groupDetailSchema,
    groupListSchema,
    groupSchema,
    joinSchema,
    newGroupSchema,
    removalQuerySchema,
} from '@/src/domain/contract/groups';

import { changeGroup, groupParams as params, pathId } from './access';
import { readLateJoinerIds } from './assigning';
import { createGroup, deleteGroup, joinGroup, removeStudent, replaceCode } from './membership';
import { groupsOf, readGroup, readMembers } from './queries';
import type { Api, Context } from '../../context';
import { transact } from '../../db/transact';
import { NO_CONTENT } from '../../http/openApi';
import { conflict, type Refusal } from '../../http/refusal';

function teacherCannotLeave(): Refusal {
    return conflict('teacher_cannot_leave', 'A teacher cannot leave their own group. Delete the group instead.');
}

export function groupRoutes(api: Api, { db, now, limits }: Context): void {
    const response = { 200: groupSchema };

    api.get(
        '/groups',
        { schema: { summary: 'My groups', response: { 200: groupListSchema } } },
        async ({ userId }) => ({
            groups: await groupsOf(db, userId),
        }),
    );

    api.post('/groups', { schema: { summary: 'Create a group', body: newGroupSchema, response } }, ({ userId, body }) =>
        transact(db, (trx) => createGroup(trx, userId, body, now())),
    );

    api.post(
        '/groups/join',
        { schema: { summary: 'Join with an invite code', body: joinSchema, response } },
        ({ userId, body, ip }) =>
            limits.guess({ codeGuessesByUser: userId, codeGuessesFromAddress: ip }, () =>
                transact(db, (trx) => joinGroup(trx, userId, body.code, now())),
            ),
    );

    api.get(
        '/groups/:id',
        { schema: { summary: 'A group and its members', params, response: { 200: groupDetailSchema } } },
        async (call) => {
            const group = await readGroup(db, call.userId, call.params.id);
            return {
                ...group,
                members: await readMembers(db, group.id, now()),
                ...(group.role === 'teacher' && { lateJoinerIds: await readLateJoinerIds(db, call, now()) }),
            };
        },
    );

    api.delete(
        '/groups/:id',
        { schema: { summary: 'Delete a group', params, response: NO_CONTENT } },
        async (call, reply) => {
            await changeGroup(db, call, 'teacher', (trx) => deleteGroup(trx, call.params.id, now()));
            return reply.code(204).send();
        },
    );

    api.post('/groups/:id/code', { schema: { summary: 'Replace the invite code', params, response } }, (call) =>
        changeGroup(db, call, 'teacher', async (trx) => {
            await replaceCode(trx, call.params.id);
            return readGroup(trx, call.userId, call.params.id);
        }),
    );

    api.post(
        '/groups/:id/leave',
        { schema: { summary: 'Leave a group', params, response: NO_CONTENT } },
        async (call, reply) => {
            await changeGroup(db, call, 'member', async (trx, role) => {
                if (role === 'teacher') throw teacherCannotLeave();
                await removeStudent(trx, call.params.id, call.userId, now());
            });
            return reply.code(204).send();
        },
    );

    api.delete(
        '/groups/:id/members/:userId',
        {
            schema: {
                summary: 'Remove a student, and with newCode replace the invite code too',
                params: params.extend({ userId: pathId }),
                querystring: removalQuerySchema,
                response: NO_CONTENT,
            },
        },
        async (call, reply) => {
            await changeGroup(db, call, 'teacher', async (trx) => {
                if (call.params.userId === call.userId) throw teacherCannotLeave();
                await removeStudent(trx, call.params.id, call.params.userId, now());
                if (call.query.newCode) await replaceCode(trx, call.params.id);
            });
            return reply.code(204).send();
        },
    );
}
