import { screen, waitFor } from 'expo-router/testing-library';

import { Refusal } from '@/src/api/errors';
import { groupCalls } from '@/src/api/groupCalls';
import { readServer } from '@/src/db/remote/replies';

import { press, type } from '../support/gestures';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));

const pageOf = (item) => ({
    items: [{ id: 'item', groupId: 'g', firstName: 'Mia', at: Date.now(), ...item }],
    next: null,
});

const GROUP = {
    id: 'g',
    name: 'Tuesday drums',
    teacherId: 'user',
    inviteCode: 'ABC234',
    createdAt: 0,
    role: 'teacher',
    memberCount: 2,
    members: [
        { userId: 'user', firstName: 'Sam', role: 'teacher', streak: 0, minutesLast7Days: 0 },
        { userId: 'mia', firstName: 'Mia', role: 'student', streak: 4, minutesLast7Days: 75 },
    ],
};

function serve(replies = {}) {
    answerCalls({
        'POST /sync': () => ({
            since: 0,
            more: false,
            entries: [],
            attempts: [],
            challenges: [],
            rejected: [],
            profile: null,
            points: null,
            serverTime: Date.now(),
        }),
        'GET /groups': () => ({ groups: [GROUP] }),
        'GET /groups/g': () => GROUP,
        ...replies,
    });
}

test('a group shows its members and each of its views', async () => {
    await storeAccount();
    const student = {
        userId: 'mia',
        firstName: 'Mia',
        status: 'failed',
        daysMet: 6,
        daysMissed: 1,
        startDate: '2025-01-01',
    };
    serve({
        'GET /groups/g/posts': () => pageOf({ authorId: 'user', text: 'Bring sticks' }),
        'GET /groups/g/challenges': () =>
            pageOf({ exerciseId: null, minutesPerDay: 5, days: 7, startDate: '2025-01-01', students: [student] }),
        'GET /groups/g/events': () => ({ events: [{ id: 'e', title: 'Concert', startsAt: Date.now(), endsAt: null }] }),
        'GET /groups/g/awards': () => pageOf({ userId: 'mia', title: 'Best rolls' }),
        'GET /groups/g/cheers': () => pageOf({ senderId: 'mia', presetId: 'onFire' }),
    });
    await startApp('Tuesday drums', '/groups');
    await press(/Tuesday drums/);
    expect(await screen.findByText('4-day streak · 1 h 15 min')).toBeOnTheScreen();
    for (const [view, words] of [
        ['Board', 'Bring sticks'],
        ['Challenges', '6 of 7 days · Missed 1'],
        ['Calendar', 'Concert'],
        ['Hall of Fame', 'Best rolls'],
        ['Cheers', 'On fire!'],
    ]) {
        await press(view, 'tab');
        expect(await screen.findByText(words)).toBeOnTheScreen();
    }
});

test('a failed post keeps its text and its id, and a changed one gets a new id', async () => {
    await storeAccount();
    const post = jest.fn(() => {
        throw new Refusal(503, { code: 'unavailable', message: 'The server is busy.' });
    });
    serve({ 'POST /groups/g/posts': post });
    await startApp('ABC234', '/groups/g/admin');
    await press('Post to the board');
    for (const [index, typed] of ['Bring sticks', 'Bring sticks', 'Bring pads'].entries()) {
        await type('Message', typed);
        await press('Post');
        await waitFor(() => expect(post).toHaveBeenCalledTimes(index + 1));
        await screen.findByText('The server is busy.');
        expect(screen.getByLabelText('Message')).toHaveDisplayValue(typed);
    }
    const [first, retry, changed] = post.mock.calls.map(([call]) => call.body.id);
    expect(retry).toBe(first);
    expect(changed).not.toBe(first);
});

test('an event is sent with its start as an instant', async () => {
    await storeAccount();
    const add = jest.fn(() => ({}));
    serve({ 'POST /groups/g/events': add });
    await startApp('Start time', '/groups/g/event?date=2031-03-14');
    await type('Title', 'Concert');
    await press('Add event');
    await screen.findByText('Event added');
    expect(add.mock.calls[0][0].body).toMatchObject({ title: 'Concert', startsAt: +new Date(2031, 2, 14, 17) });
});

test('offline, the cached groups show under the banner and joining is off', async () => {
    await storeAccount({
        prepare: ({ store }) => {
            serve();
            return store.dispatch(readServer(groupCalls.list()));
        },
    });
    await startApp(/^Offline\./, '/groups');
    expect(screen.getByText('Tuesday drums')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join with code' })).toBeDisabled();
});

test('a board that fails to load can be tried again, and shows a rank beyond the top', async () => {
    await storeAccount({ profile: { worldwideOptIn: true } });
    serve();
    await startApp(/^Offline\./, '/groups/boards');
    const rows = [{ rank: 1, firstName: 'Ravi', value: 900, isMe: false }];
    const me = { rank: 77, firstName: 'Sam', value: 3, isMe: true };
    serve({ 'GET /boards/worldwide': () => ({ rows, me, ageGroup: '26-40' }) });
    await press('Try again');
    expect(await screen.findByText('Ravi')).toBeOnTheScreen();
    expect(screen.getByTestId('my-rank')).toHaveTextContent('77');
});

test.each([
    [16, 'Play for a full minute in the Trainer to earn your first point.'],
    [17, 'Drum Points are earned up to the age of 16, so you have none on this board.'],
])('at %i, someone without points is told: %s', async (age, words) => {
    await storeAccount({ profile: { birthYear: new Date().getFullYear() - age, drumPointsEnabled: true } });
    const board = () => ({ rows: [{ rank: 1, firstName: 'Ava', value: 9, isMe: false }], me: null });
    serve({ 'GET /boards/yearly': board, 'GET /boards/allTime': board });
    await startApp('Ava', '/groups/boards');
    expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a challenge is started offline', async () => {
    await storeAccount();
    await startApp('Set yourself a challenge');
    await press(/Set yourself a challenge/);
    await screen.findByText('No challenge right now');
    await press('New challenge');
    await type('Minutes a day', '3');
    await press('Start challenge');
    expect(await screen.findByLabelText('Day 1: to do')).toBeOnTheScreen();
    expect(screen.getByText('3 min to go today')).toBeOnTheScreen();
});
