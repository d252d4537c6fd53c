import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import Svg from 'react-native-svg';

import { gainsCounted } from '@/src/db/milestones/celebrationsSlice';
import { changeSettings } from '@/src/db/profile/profile';
import { addDays } from '@/src/domain/dates/calendar';
import { shareFile } from '@/src/platform/files';
import { playSound } from '@/src/platform/sounds';
import { localDate } from '@/src/utils/localDate';

import { passAt } from '../support/climbs';
import { press, type } from '../support/gestures';
import { generateHistory, generatePieces } from '../support/history';
import { startApp, storeAccount } from '../support/phoneApp';

const ago = (days: number): string => addDays(localDate(Date.now()), -days);

/** One entry on each of these days ago. */
const practice = (days: number[], minutes: number) =>
    days.map((day) => ({
        ...generateHistory({ entries: 1, days: 1, today: ago(day), seed: day + 1 })[0],
        minutes,
        note: 'A private note',
    }));

async function logMinutes(minutes: number): Promise<void> {
    await press('Log practice');
    await type('Minutes', String(minutes));
    await press('Save');
    await screen.findByTestId('celebration', {}, { timeout: 5000 });
}

test('a new account is led from Home to its first targets and its locked badges', async () => {
    await storeAccount();
    await startApp('Your first milestones');
    fireEvent.press(screen.getByTestId('milestones-panel'));
    expect(await screen.findByText('60 minutes to your first hour')).toBeOnTheScreen();
    await press('Collection', 'tab');
    await press('10 practice days, Not earned yet');
    expect(await screen.findByText(/^Practise on 10 days. Even one minute counts/)).toBeOnTheScreen();
});

test('after days off, no day streak is pushed, and its own page shows the way back', async () => {
    await storeAccount({ entries: practice([9, 8, 7, 6], 140) });
    await startApp('40 minutes to 10 hours', '/milestones');
    expect(screen.queryByTestId('next-streak')).toBeNull();
    act(() => router.navigate('/milestones/streak:7'));
    expect(await screen.findByText(/Your best so far is 4 days in a row. One session today/)).toBeOnTheScreen();
});

test("the timeline folds a day's tempos, and filters by type", async () => {
    await storeAccount({ entries: practice([1], 60), attempts: [0, 1].map((rung) => passAt('flam', rung, ago(1))) });
    await startApp('2 tempos unlocked', '/milestones?view=timeline');
    expect(screen.queryByText('Flam at 80 BPM')).toBeNull();
    fireEvent.press(screen.getByText('2 tempos unlocked'));
    expect(screen.getByText('Flam at 80 BPM')).toBeOnTheScreen();
    await press('Hours', 'radio');
    expect(within(screen.getByTestId('timeline-row')).getByText('First hour')).toBeOnTheScreen();
    await press('Streaks', 'radio');
    expect(screen.getByText('None of these yet')).toBeOnTheScreen();
});

test('a milestone says how long it took, and is shared as the picture that was shown', async () => {
    const [piece] = generatePieces(1);
    const entries = practice([430, 2], 300).map((entry) => ({ ...entry, exerciseIds: [piece.id] }));
    await storeAccount({ entries, pieces: [piece] });
    await startApp(`after “5 hours on ${piece.title}”`, `/milestones/pieceMinutes:${piece.id}:600`);
    expect(screen.getByText('1 year 2 months')).toBeOnTheScreen();
    await press('Share');
    expect(screen.getByLabelText(new RegExp(`^Picture: 10 hours on ${piece.title}`))).toBeOnTheScreen();
    await press('Show piece titles', 'switch');
    expect(screen.getByLabelText(/^Picture: 10 hours on one piece/)).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();

    // The native view that draws the PNG is not there under jest.
    screen.getByTestId('picture').findByType(Svg).instance.toDataURL = (done) => done(btoa('PNG'));
    await press('Share this picture');
    const file = { name: `drum-milestone-${ago(2)}.png`, format: 'png', bytes: Uint8Array.of(80, 78, 71) };
    await waitFor(() => expect(shareFile).toHaveBeenCalledWith('user', file));
});

test('an own milestone is added, celebrated until a tap, and shown on Home', async () => {
    await storeAccount();
    await startApp('What happened?', '/own-milestone/new');
    await type('What happened?', 'Passed grade 3');
    await press('Grade', 'radio');
    await press('Save');
    fireEvent.press(await screen.findByTestId('celebration', {}, { timeout: 5000 }));
    await waitFor(() => expect(screen.queryByTestId('celebration')).toBeNull());
    expect(await screen.findByTestId('milestones-panel')).toHaveTextContent(/Passed grade 3/);
});

test('a look back steps to a period with no practice, and an address that names none opens this month', async () => {
    await storeAccount({ entries: [...practice([0], 90), ...practice([200], 30)] });
    await startApp(/so far$/, '/look-back?period=9999');
    expect(screen.getByTestId('hours')).toHaveTextContent('1.5');
    await press('Previous month');
    expect(await screen.findByText(/^No practice in/)).toBeOnTheScreen();
});

test('Home sums up the milestones that an update found, until that is dismissed', async () => {
    await storeAccount({ prepare: ({ store }) => store.dispatch(gainsCounted(12)) });
    await startApp('12 new milestones');
    await press('Dismiss “12 new milestones”');
    expect(screen.queryByText('12 new milestones')).toBeNull();
});

test('an address that names no milestone says so', async () => {
    await storeAccount();
    await startApp('There is no such milestone', '/milestones/streak:4');
    expect(screen.getByRole('button', { name: 'See what is next' })).toBeOnTheScreen();
});

test.each([
    ['milestone', 25, [], 'New milestone. First goal day. Daily goal reached · Streak started'],
    ['goal', 25, [1], 'Well played. Daily goal reached. 2 days in a row'],
    ['streak', 5, [1], 'On a roll. 2 days in a row. Keep the beat going tomorrow.'],
])('a %s has its own animation and sound, is announced, and ends', async (kind, minutes, days, spoken) => {
    await storeAccount({ entries: practice(days, 20) });
    await startApp('Hi, Sam');
    await logMinutes(minutes);
    expect(screen.getByTestId(`animation-${kind}`, { includeHiddenElements: true })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByTestId('celebration')).toBeNull(), { timeout: 10_000, interval: 500 });
    expect(jest.mocked(playSound).mock.calls).toEqual([[kind]]);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(spoken, { queue: true });
});

test('with sounds off, a celebration is silent', async () => {
    await storeAccount({ prepare: ({ store }) => store.dispatch(changeSettings({ soundsOn: false })) });
    await startApp('Hi, Sam');
    await logMinutes(25);
    expect(playSound).not.toHaveBeenCalled();
});
