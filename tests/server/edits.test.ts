import { randomUUID } from 'node:crypto';

import { entry, NOON, sharedServer } from './harness';
import { MAX_PIECES } from '../../src/domain/contract/pieces';
import { DAY_MS } from '../../src/domain/dates/calendar';
import { fingerprint } from '../../src/domain/text/fingerprint';
import { onBothDatabases } from '../support/databases';

const piece = (fields = {}) => ({ id: randomUUID(), title: 'Rosanna', updatedAt: NOON - 1000, ...fields });
const PARTS = [
    { exerciseId: 'flam', minutes: 10, bpm: 80 },
    { exerciseId: 'drag', minutes: 15 },
];
const withParts = (fields = {}) => entry({ note: 'mine', exerciseIds: ['flam', 'drag'], parts: PARTS, ...fields });

onBothDatabases((newDatabase) => {
    const server = sharedServer(newDatabase);

    it('leaves alone every field that a push does not carry', async () => {
        const user = await server.signUp();
        const row = withParts();
        await user.sync({ entries: [row] });
        await user.sync({ entries: [{ id: row.id, minutes: 75, updatedAt: NOON }] });
        const { entries } = await user.sync({ entries: [{ id: row.id, note: 'earlier', updatedAt: NOON - 5 }] });
        expect(entries).toMatchObject([{ ...row, minutes: 75, note: 'earlier', updatedAt: NOON }]);
        expect(entries[0].otherNotes).toBeUndefined();
    });

    it('asks for the whole row when it holds none', async () => {
        const user = await server.signUp();
        const id = randomUUID();
        const reply = await user.sync({ entries: [{ id, minutes: 75, updatedAt: NOON }] });
        expect(reply).toMatchObject({ entries: [], rejected: [{ id, field: 'date' }] });
    });

    it('keeps the parts through the edits of an app that knows neither parts nor stamps', async () => {
        const user = await server.signUp();
        const row = withParts();
        await user.sync({ entries: [row] });
        const [pulled] = (await user.sync({ entries: [{ id: row.id, note: 'new', updatedAt: NOON - 9 }] })).entries;

        // Version 0.1.0 sends back whatever it pulled, with its edit and a new updatedAt.
        const echoed = { ...pulled, minutes: 5, exerciseIds: ['flam'], replacedNotes: [], updatedAt: NOON - 8 };
        expect(await user.sync({ entries: [echoed] })).toMatchObject({
            rejected: [],
            entries: [{ minutes: 5, exerciseIds: ['flam'], note: 'new', parts: PARTS }],
        });
        const { parts: _parts, ...plain } = { ...row, minutes: 40, updatedAt: NOON };
        expect((await user.sync({ entries: [plain] })).entries).toMatchObject([{ minutes: 40, parts: PARTS }]);
    });

    it('lets no field of a fast clock win twice, even when its row is sent again with a further edit', async () => {
        const user = await server.signUp();
        const future = NOON + 400 * DAY_MS;
        const fast = entry({ minutes: 10, note: 'a', updatedAt: future, replacedNotes: [fingerprint('')] });
        await user.sync({ entries: [fast] });
        await user.sync({ entries: [{ id: fast.id, minutes: 40, updatedAt: NOON + 1 }] });
        server.clock.now += 60_000;
        const stamps = { date: future, minutes: future, note: future, exerciseIds: future + 2 };
        const again = { ...fast, exerciseIds: ['flam'], stamps, updatedAt: future + 2 };
        expect((await user.sync({ entries: [again] })).entries).toMatchObject([{ minutes: 40, exerciseIds: ['flam'] }]);
    });

    it('refuses bad pieces and parts by field, and takes the rest', async () => {
        const user = await server.signUp();
        const pieces = [piece({ title: ' ' }), piece({ title: 'x'.repeat(81) }), piece({ targetBpm: 401 }), piece()];
        const entries = [
            withParts({ minutes: 24 }),
            withParts({ parts: [{ exerciseId: 'flam', bpm: 19 }] }),
            withParts({ exerciseIds: ['flam'] }),
            withParts({ parts: [PARTS[0], PARTS[0]] }),
            withParts(),
        ];
        const reply = await user.sync({ pieces, entries });
        expect(reply.rejected).toMatchObject([
            ...['title', 'title', 'targetBpm'].map((field, index) => ({ field, id: pieces[index].id })),
            ...entries.slice(0, 4).map(({ id }) => ({ field: 'parts', id })),
        ]);
        expect(reply).toMatchObject({ pieces: [pieces[3]], entries: [entries[4]] });
    });

    it('holds 5,000 pieces, and still edits and deletes at that number', async () => {
        const user = await server.signUp();
        const pieces = Array.from({ length: MAX_PIECES }, (_, index) => piece({ title: `Page ${index}` }));
        for (let start = 0; start < MAX_PIECES; start += 500) {
            await user.sync({ limit: 1, pieces: pieces.slice(start, start + 500) });
        }
        const [tooMany, fitting] = [piece(), piece()];
        const edits = [
            tooMany,
            { id: pieces[0].id, title: 'Renamed', updatedAt: NOON },
            { id: pieces[1].id, deleted: true, updatedAt: NOON },
            fitting,
        ];
        expect((await user.sync({ limit: 1, pieces: edits })).rejected).toMatchObject([{ id: tooMany.id }]);
        expect((await user.ok('GET', '/account')).counts.pieces).toBe(MAX_PIECES);
    });

    it('pulls only the kinds that are asked for, and keeps one id apart in two kinds', async () => {
        const user = await server.signUp();
        const song = piece();
        const pin = { id: song.id, text: 'Start at 90', updatedAt: NOON };
        const { since } = await user.sync({ entries: [entry()], pieces: [song], pins: [pin] });
        expect(await user.sync({ only: ['pins'] })).toMatchObject({
            since,
            more: false,
            pins: [pin],
            pieces: [],
            entries: [],
            milestones: [],
        });
    });
});
