import { anEntry, createAccount, daysAgo, type TestAccount } from './accounts';

export const ROSANNA = '0b6f1c52-7d0e-4c53-9a55-3f3c1d6f0001';
const BOOK_PAGE = '0b6f1c52-7d0e-4c53-9a55-3f3c1d6f0002';

const NOTE =
    'Ghost notes are getting quieter, but the hi hat still drags when the kick doubles. Slow and even with the click ' +
    'first, then one chorus with the record. The left hand tires after two minutes, so stop before that. The end.';

/** A drummer who played a song, a book page and a rudiment yesterday, and who has pinned a line to the song. */
export async function accountWithSongs(): Promise<TestAccount> {
    const parts = [
        { exerciseId: ROSANNA, minutes: 20, bpm: 80 },
        { exerciseId: BOOK_PAGE, minutes: 15, bpm: 100 },
    ];
    const exerciseIds = [ROSANNA, BOOK_PAGE, 'flam-tap'];
    const account = await createAccount({
        entries: [
            anEntry({ date: daysAgo(1), minutes: 45, exerciseIds, parts, note: NOTE }),
            anEntry({ date: daysAgo(1), minutes: 7 }),
            anEntry({
                date: daysAgo(2),
                minutes: 12,
                exerciseIds: [ROSANNA],
                parts: [{ exerciseId: ROSANNA, bpm: 76 }],
            }),
        ],
    });
    const updatedAt = Date.now();
    const pieces = [
        { id: ROSANNA, title: 'Rosanna', updatedAt },
        { id: BOOK_PAGE, title: 'Stick Control p. 5', updatedAt },
    ];
    await account.upload(pieces, 'pieces');
    await account.upload([{ id: ROSANNA, text: 'Start at the second verse', updatedAt }], 'pins');
    return account;
}
