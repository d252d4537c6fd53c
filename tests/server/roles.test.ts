import { randomUUID } from 'node:crypto';

import { startClass } from './classes';
import { ADULT, attempt, entry, NOON, PASSWORD, routesOf, sharedServer, TODAY } from './harness';
import { onBothDatabases } from '../support/databases';

const CALLERS = ['no token', 'stranger', 'student', 'removed student', 'other teacher', 'teacher'] as const;

const everyone = (status: number) => Array(6).fill(status);
const signedIn = (status: number) => [401, ...Array(5).fill(status)];
const members = (status: number) => [401, 404, status, 404, 404, status];
const teacherOnly = (status: number) => [401, 404, 403, 404, 404, status];

const BIRTH_YEAR = 2013;
const PROFILE = { ...ADULT, birthYear: BIRTH_YEAR, drumPointsEnabled: true, worldwideOptIn: true };
const NOTE = 'a-private-note';
const PRIVATE = new RegExp(`${NOTE}|user-|birth|:${BIRTH_YEAR}\\b`);

/** Each route's status for each of CALLERS, and its body. */
const TABLE: Record<string, [number[], ((world) => object)?]> = {
    'GET /health': [everyone(200)],
    'GET /about': [everyone(200)],
    'GET /openapi.json': [everyone(200)],
    'POST /auth/signin': [everyone(404), () => ({ username: 'nobody', password: PASSWORD })],
    'POST /auth/recover': [everyone(422), () => ({ username: 'nobody', recoveryCode: 'X', password: PASSWORD })],
    'POST /auth/password': [signedIn(204), () => ({ currentPassword: PASSWORD, password: PASSWORD })],
    'POST /auth/recovery-code': [signedIn(200), () => ({ password: PASSWORD })],
    'POST /auth/recovery-code/confirm': [signedIn(422), () => ({ recoveryCode: 'X' })],
    'POST /auth/signout-others': [signedIn(204)],
    'GET /profile': [signedIn(200)],
    'PUT /profile': [signedIn(200), () => PROFILE],
    'PATCH /profile': [signedIn(200), () => ({ soundsOn: false, updatedAt: NOON })],
    'POST /sync': [signedIn(200), () => ({ since: 0 })],
    'GET /account': [signedIn(200)],
    'GET /boards/{board}': [signedIn(200)],
    'GET /groups': [signedIn(200)],
    'GET /groups/{id}': [members(200)],
    'POST /groups/{id}/posts': [teacherOnly(200), () => ({ text: 'Hello' })],
    'POST /groups/{id}/awards': [teacherOnly(200), ({ classmate }) => ({ userId: classmate.id, title: 'Best' })],
    'POST /groups/{id}/cheers': [members(200), () => ({ presetId: 'respect' })],
    'POST /groups/{id}/events': [teacherOnly(200), () => ({ title: 'Gig', startsAt: NOON })],
    'POST /groups/{id}/challenges': [teacherOnly(200), () => ({ minutesPerDay: 5, days: 5 })],
    'GET /groups/{id}/posts': [members(200)],
    'GET /groups/{id}/awards': [members(200)],
    'GET /groups/{id}/cheers': [members(200)],
    'GET /groups/{id}/events': [members(200)],
    'GET /groups/{id}/challenges': [members(200)],
    'POST /groups/{id}/code': [teacherOnly(200)],
    'DELETE /groups/{id}/posts/{itemId}': [teacherOnly(204)],
    'DELETE /groups/{id}/awards/{itemId}': [teacherOnly(204)],
    'DELETE /groups/{id}/events/{itemId}': [teacherOnly(204)],
    'DELETE /groups/{id}/challenges/{itemId}': [teacherOnly(204)],
    'POST /groups/{id}/late-joiners': [teacherOnly(204)],
    'DELETE /groups/{id}/members/{userId}': [teacherOnly(204)],
};

/** These change who is who, so each gets a world of its own. */
const ENDINGS: typeof TABLE = {
    'POST /groups': [signedIn(200), () => ({ name: 'Another' })],
    'POST /groups/join': [signedIn(200), ({ group }) => ({ code: group.inviteCode })],
    'POST /groups/{id}/leave': [[401, 404, 204, 404, 404, 409]],
    'DELETE /groups/{id}': [teacherOnly(204)],
    'POST /auth/signout': [signedIn(204)],
    'DELETE /account': [[401, 204, 204, 204, 409, 409], () => ({ confirm: 'DELETE' })],
};

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    async function buildWorld() {
        const signUp = async () => {
            const user = await server.signUp(PROFILE);
            const texts = { note: `${NOTE} ${user.username}`, otherNotes: [`${NOTE} of ${user.username}`] };
            const piece = { id: randomUUID(), title: texts.note, folder: NOTE, updatedAt: NOON };
            const { rejected } = await user.sync({
                entries: [entry({ ...texts, exerciseIds: [piece.id] })],
                attempts: [attempt()],
                pieces: [piece],
                pins: [{ id: piece.id, text: texts.note, updatedAt: NOON }],
                ownMilestones: [{ id: randomUUID(), title: texts.note, date: TODAY, updatedAt: NOON }],
            });
            expect(rejected).toEqual([]);
            return user;
        };
        const { teacher, student, group, path, join } = await startClass({ signUp });
        const [removed, classmate, stranger, otherTeacher] = [
            await join(),
            await join(),
            await signUp(),
            await signUp(),
        ];
        await teacher.ok('DELETE', `${path}/members/${removed.id}`);
        await otherTeacher.ok('POST', '/groups', { name: 'Elsewhere' });
        const callers = [{ call: server.call, username: '-' }, stranger, student, removed, otherTeacher, teacher];
        return { group, classmate, callers };
    }

    async function check(route: string, [statuses, bodyFor]: (typeof TABLE)[string], world) {
        const [method, pattern] = route.split(' ');
        const values = { id: world.group.id, userId: world.classmate.id, itemId: randomUUID(), board: 'worldwide' };
        const url = pattern.replace(/{(\w+)}/g, (_match, name) => values[name]);
        const answers = {};
        for (const [index, caller] of world.callers.entries()) {
            const { status, text } = await caller.call(method, url, bodyFor?.(world));
            answers[CALLERS[index]] = status;
            // Every username starts with "user-", and every note, title and pinned line holds one.
            expect(text.replaceAll(caller.username, '')).not.toContain('user-');
            if (/^\/(groups|boards)/.test(url)) expect(text).not.toMatch(PRIVATE);
        }
        expect(answers).toEqual(Object.fromEntries(CALLERS.map((caller, index) => [caller, statuses[index]])));
    }

    let shared;
    beforeAll(async () => void (shared = await buildWorld()));

    it('has every route in the table', () => {
        expect(routesOf(server).sort()).toEqual(Object.keys({ ...TABLE, ...ENDINGS }).sort());
    });

    it.each(Object.entries(TABLE))('%s', (route, row) => check(route, row, shared));
    it.each(Object.entries(ENDINGS))('%s', async (route, row) => check(route, row, await buildWorld()));
});
