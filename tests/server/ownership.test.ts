import { ADULT, PASSWORD, refused, serverPerTest, withToken } from './harness';
import { releasedServer } from './released';
import { findCredentials } from '../../server/modules/auth/credentials';
import { issueRecoveryCode } from '../../server/modules/auth/recoveryCodes';
import { hashPassword } from '../../server/modules/auth/secrets';
import { issueToken, MAX_TOKENS } from '../../server/modules/auth/tokens';
import { onBothDatabases } from '../support/databases';

const TEN_MINUTES = 600_000;
const NEW_PASSWORD = 'otter violin puddle';

onBothDatabases((newDatabase) => {
    const server = serverPerTest(newDatabase, { rateLimitScale: 1, trustProxy: 'loopback' });
    const signIn = ({ username }, password = PASSWORD, address = '192.0.2.1') =>
        server.call('POST', '/auth/signin', { username, password }, { 'x-forwarded-for': address });
    const reset = ({ username }, recoveryCode, password = NEW_PASSWORD) =>
        server.call('POST', '/auth/recover', { username, recoveryCode, password });
    const confirm = (user, recoveryCode) => user.call('POST', '/auth/recovery-code/confirm', { recoveryCode });
    const remove = (user, proof = {}) => user.call('DELETE', '/account', { confirm: 'DELETE', ...proof });
    const WRONG_CODE = refused(422, { field: 'recoveryCode' });
    const NO_PROOF = refused(422, { field: 'password' });

    describe('deleting an account', () => {
        it('takes only the word for ten minutes after signing in', async () => {
            const user = await server.signUp();
            server.clock.now += TEN_MINUTES;
            expect(await user.ok('GET', '/account')).toMatchObject({ passwordNeeded: false });
            expect((await remove(user)).status).toBe(204);
        });

        it.each([
            ['the password', () => ({ password: PASSWORD })],
            ['the code', (code) => ({ recoveryCode: code.toLowerCase() })],
            ['the code in both fields', (code) => ({ password: code, recoveryCode: code })],
            ['the password in both fields', () => ({ password: PASSWORD, recoveryCode: PASSWORD })],
        ])('then takes %s, and the name starts afresh', async (_name, proof) => {
            const user = await server.signUp();
            server.clock.now += TEN_MINUTES + 1;
            await user.signInAgain();
            expect(await user.ok('GET', '/account')).toMatchObject({ passwordNeeded: true });
            for (const wrong of [{}, { password: '' }, { password: 'guess' }, { recoveryCode: 'AAAA' }]) {
                expect(await remove(user, wrong)).toMatchObject(NO_PROOF);
            }
            expect((await remove(user, proof(user.recoveryCode))).status).toBe(204);
            const again = await server.signUp(null, user.username);
            expect(await again.sync()).toMatchObject({ profile: null, entries: [] });
        });

        it('allows ten wrong guesses, and counts neither a missing password nor unconfirmed groups', async () => {
            const user = await server.signUp();
            await user.ok('POST', '/groups', { name: 'Monday' });
            server.clock.now += TEN_MINUTES + 1;
            expect((await remove(user, { password: PASSWORD })).status).toBe(409);
            for (let i = 0; i < 10; i++) {
                expect(await remove(user)).toMatchObject(NO_PROOF);
                expect(await remove(user, { password: 'guess' })).toMatchObject(NO_PROOF);
            }
            expect((await remove(user, { password: PASSWORD, deleteGroups: true })).status).toBe(429);
            expect((await remove(await user.signInAgain(), { deleteGroups: true })).status).toBe(204);
        });
    });

    describe('a recovery code', () => {
        it('comes fresh with each sign-in until one is confirmed, which ends the others', async () => {
            const user = await server.signUp();
            const { recoveryCode: second } = (await signIn(user)).body;
            expect(second).not.toBe(user.recoveryCode);
            expect((await confirm(user, second)).status).toBe(204);
            expect((await confirm(user, second)).status).toBe(204);
            expect((await signIn(user)).body.recoveryCode).toBeUndefined();
            expect(await confirm(user, user.recoveryCode)).toMatchObject(WRONG_CODE);
            expect(await reset(user, user.recoveryCode)).toMatchObject(WRONG_CODE);
            expect((await reset(user, second)).status).toBe(200);
        });

        it('is replaced behind the password, and works until the new one is confirmed', async () => {
            const user = await server.signUp();
            const ask = (password) => user.call('POST', '/auth/recovery-code', { password });
            await confirm(user, user.recoveryCode);
            expect(await ask('guess')).toMatchObject(NO_PROOF);
            await ask(PASSWORD);
            expect((await confirm(user, user.recoveryCode)).status).toBe(204);

            const { recoveryCode } = (await ask(PASSWORD)).body;
            await confirm(user, recoveryCode);
            expect(await reset(user, user.recoveryCode)).toMatchObject(WRONG_CODE);
            expect((await reset(user, recoveryCode)).status).toBe(200);
        });

        it('from the operator ends every earlier one', async () => {
            const user = await server.signUp();
            const { user_id: id } = await findCredentials(server.db, ` ${user.username.toUpperCase()} `);
            const code = await issueRecoveryCode(server.db, id);
            expect(await reset(user, user.recoveryCode)).toMatchObject(WRONG_CODE);
            expect((await reset(user, code)).body.userId).toBe(user.id);
        });
    });

    describe('sent again', () => {
        it('a reset succeeds with a code that works, and sets no other password', async () => {
            const user = await server.signUp();
            const together = await Promise.all([1, 2].map(() => reset(user, user.recoveryCode)));
            const again = await reset(user, user.recoveryCode);
            expect([...together, again].map(({ status }) => status)).toEqual([200, 200, 200]);
            expect(await reset(user, user.recoveryCode, 'some other words')).toMatchObject(
                refused(422, { field: 'recoveryCode', message: expect.stringContaining('already used') }),
            );
            expect((await reset(user, again.body.recoveryCode, 'some other words')).status).toBe(200);
        });

        it('a change of password succeeds, but only from the session that made it', async () => {
            const user = await server.signUp();
            const change = (device) =>
                device.call('POST', '/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
            const together = await Promise.all([change(user), change(user)]);
            expect([...together, await change(user)].map(({ status }) => status)).toEqual([204, 204, 204]);
            const other = withToken(server.call, (await signIn(user, NEW_PASSWORD)).body.token);
            expect(await change(other)).toMatchObject(refused(422, { field: 'currentPassword' }));
        });
    });

    it('lifts the sign-in lock with a reset, at every address', async () => {
        const user = await server.signUp();
        for (let i = 0; i < 10; i++) await signIn(user, 'guess');
        expect((await signIn(user)).status).toBe(429);
        await reset(user, user.recoveryCode);
        expect((await signIn(user, NEW_PASSWORD)).status).toBe(200);
    });

    it('tells a newcomer that a name is taken', async () => {
        const { username } = await server.signUp();
        expect(
            await server.call('POST', '/auth/signin', { username, password: NEW_PASSWORD, create: true }),
        ).toMatchObject(
            refused(401, { code: 'wrong_password', field: 'username', message: expect.stringContaining('taken') }),
        );
    });

    it('refuses an easy password wherever one is chosen, and locks nobody out for trying', async () => {
        const user = await server.signUp(null, 'Ringo Starr');
        const create = (password) =>
            server.call('POST', '/auth/signin', { username: 'RingoStarr', password, create: true });
        const easy = ['password', 'PassWord', 'pass word', '12345678', '87654321', 'abcdefgh', ' '.repeat(8)];
        for (const password of [...easy, 'aaaaaaaa', 'drumdrum', 'drumming', 'iloveyou', 'ringo starr']) {
            const replies = [
                await create(password),
                await reset(user, user.recoveryCode, password),
                await user.call('POST', '/auth/password', { currentPassword: PASSWORD, password }),
            ];
            const advice = refused(422, { field: 'password', message: expect.stringContaining('Try three words') });
            expect(replies).toMatchObject([advice, advice, advice]);
        }
        expect((await create(NEW_PASSWORD)).status).toBe(200);
    });

    it('still signs in with an easy password that was set earlier', async () => {
        const user = await server.signUp();
        const hashes = { password_hash: await hashPassword('password') };
        await server.db.updateTable('credentials').set(hashes).execute();
        expect((await signIn(user, 'password')).status).toBe(200);
    });

    it.each([
        ['firstName', '\u200b'],
        ['firstName', '\u3164\u2800'],
        ['birthYear', new Date().getFullYear()],
    ])('refuses %s %j at onboarding', async (field, value) => {
        const user = await server.signUp(null);
        expect(await user.call('PUT', '/profile', { ...ADULT, [field]: value })).toMatchObject(refused(422, { field }));
    });

    it('bounds the tokens of an account, dropping revoked ones and then the oldest, but never the first', async () => {
        const user = await server.signUp();
        const issue = async () => withToken(server.call, await issueToken(server.db, user.id, ++server.clock.now));
        const works = async (device) => (await device.call('GET', '/profile')).status === 200;
        const [oldest, revoked] = [await issue(), await issue()];
        await revoked.ok('POST', '/auth/signout');
        for (let i = 1; i < MAX_TOKENS; i++) await issue();
        expect(await works(oldest)).toBe(true);
        const newest = await issue();
        expect([await works(user), await works(oldest), await works(newest)]).toEqual([true, false, true]);
        expect(await server.db.selectFrom('tokens').select('hash').execute()).toHaveLength(MAX_TOKENS + 1);
    });
});

onBothDatabases((newDatabase) => {
    const server = releasedServer(newDatabase);

    it('counts a token from migration 2 as an old sign-in, and takes its recovery code', async () => {
        const { call, recoveryCode } = server.student;
        expect((await call('DELETE', '/account', { confirm: 'DELETE' })).status).toBe(422);
        expect((await call('DELETE', '/account', { confirm: 'DELETE', recoveryCode })).status).toBe(204);
    });
});
