import { ADULT, PASSWORD, refused, sharedServer, withToken } from './harness';
import { onBothDatabases } from '../support/databases';

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);
    const signIn = (body: object) => server.call('POST', '/auth/signin', { password: PASSWORD, ...body });
    const ENDED = refused(401, { code: 'unauthorized' });

    it('starts an account only when asked to, and shows its recovery code until it is confirmed', async () => {
        expect(await signIn({ username: 'Ringo' })).toMatchObject(refused(404, { code: 'unknown_username' }));
        const { body: created } = await signIn({ username: 'Ringo', create: true });
        expect(created).toMatchObject({ profile: null, recoveryCode: expect.stringMatching(/^(\w{4}-){3}\w{4}$/) });

        await withToken(server.call, created.token).ok('PUT', '/profile', ADULT);
        await withToken(server.call, created.token).ok('POST', '/auth/recovery-code/confirm', created);
        const { body: again } = await signIn({ username: '  rINGO ', create: true });
        expect(again).toMatchObject({ userId: created.userId, profile: ADULT });
        expect(again.recoveryCode).toBeUndefined();
        expect(again.token).not.toBe(created.token);
    });

    it('refuses a wrong password, with or without create', async () => {
        const { username } = await server.signUp();
        for (const create of [false, true]) {
            expect(await signIn({ username, password: 'not the password', create })).toMatchObject(
                refused(401, { code: 'wrong_password' }),
            );
        }
    });

    it('refuses a short password for a new account', async () => {
        expect(await signIn({ username: 'short', password: '1234567', create: true })).toMatchObject(
            refused(422, { field: 'password' }),
        );
        expect((await signIn({ username: 'short' })).status).toBe(404);
    });

    it('makes one account of sign-ups that arrive together', async () => {
        const replies = await Promise.all([1, 2, 3].map(() => signIn({ username: 'twice', create: true })));
        expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
        expect(new Set(replies.map(({ body }) => body.userId)).size).toBe(1);
    });

    it('stores no secret as it is', async () => {
        const user = await server.signUp();
        const rows = ['credentials', 'tokens'].map((table) => server.db.selectFrom(table).selectAll().execute());
        const stored = JSON.stringify(await Promise.all(rows));
        for (const secret of [PASSWORD, user.token, user.recoveryCode]) expect(stored).not.toContain(secret);
        expect(stored).toContain('$argon2id$');
    });

    it('recovers once with a code, however it is typed, and ends other sessions', async () => {
        const user = await server.signUp();
        const recover = (recoveryCode: string, username = user.username, password = 'a new password') =>
            server.call('POST', '/auth/recover', { username, recoveryCode, password });
        const wrongCode = refused(422, { field: 'recoveryCode' });
        expect(await recover('AAAA-AAAA-AAAA-AAAA')).toMatchObject(wrongCode);
        expect(await recover(user.recoveryCode, 'nobody')).toMatchObject(wrongCode);

        const { body } = await recover(user.recoveryCode.toLowerCase().replaceAll('-', ' '));
        expect(body).toMatchObject({ userId: user.id, profile: ADULT });
        expect(await user.call('GET', '/profile')).toMatchObject(ENDED);
        expect(await recover(user.recoveryCode, user.username, 'another password')).toMatchObject(wrongCode);
        expect((await signIn({ username: user.username, password: 'a new password' })).status).toBe(200);
        expect((await recover(body.recoveryCode)).status).toBe(200);
    });

    it('changes the password, and keeps only this session', async () => {
        const user = await server.signUp();
        const other = await user.signInAgain();
        const change = (currentPassword: string, password: string) =>
            user.call('POST', '/auth/password', { currentPassword, password });
        expect(await change('wrong', 'a new password')).toMatchObject(refused(422, { field: 'currentPassword' }));
        expect(await change(PASSWORD, 'short')).toMatchObject(refused(422, { field: 'password' }));
        expect((await other.call('GET', '/profile')).status).toBe(200);

        expect((await change(PASSWORD, 'a new password')).status).toBe(204);
        expect((await user.call('GET', '/profile')).status).toBe(200);
        expect(await other.call('GET', '/profile')).toMatchObject(ENDED);
        expect((await signIn({ username: user.username })).status).toBe(401);
    });

    it('signs out here, or everywhere else', async () => {
        const user = await server.signUp();
        const [second, third] = [await user.signInAgain(), await user.signInAgain()];
        const emptyJson = { 'content-type': 'application/json' };
        expect((await third.call('POST', '/auth/signout', undefined, emptyJson)).status).toBe(204);
        expect(await third.call('GET', '/profile')).toMatchObject(ENDED);
        expect((await second.call('GET', '/profile')).status).toBe(200);

        expect((await user.call('POST', '/auth/signout-others')).status).toBe(204);
        expect(await second.call('GET', '/profile')).toMatchObject(ENDED);
        expect((await user.call('GET', '/profile')).status).toBe(200);
    });

    it('never tells a token that it does not know to wipe anything', async () => {
        expect(await withToken(server.call, 'unknown').call('GET', '/profile')).toMatchObject(ENDED);
    });
});
