import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { changeSettings } from '@/src/db/profile/profile';
import { addDays } from '@/src/domain/dates/calendar';
import { shareText } from '@/src/platform/files';
import { playSound } from '@/src/platform/sounds';
import { localDate } from '@/src/utils/localDate';

import { passAt } from '../support/climbs';
import { press, type } from '../support/gestures';
import { generateHistory } from '../support/history';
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
    await press('7-day streak, Not earned yet');
    expect(await screen.findByText('Practise on 7 days in a row. Even one minute counts.')).toBeOnTheScreen();
});

test('a broken streak shows the best so far and the way back', async () => {
    await storeAccount({ entries: practice([9, 8, 7, 6], 140) });
    await startApp('40 minutes to 10 hours', '/milestones');
    expect(screen.getByTestId('next-streak')).toHaveTextContent(
        /Your best so far is 4 days in a row. One session today starts the next run./,
    );
});

test("the timeline folds a day's tempos, and filters by type", async () => {
    await storeAccount({ entries: practice([1], 60), attempts: [0, 1].map((rung) => passAt('flam', rung, ago(1))) });
    await startApp('2 tempos unlocked', '/milestones?view=timeline');
    expect(screen.queryByText('Flam at 80 BPM')).toBeNull();
    fireEvent.press(screen.getByText('2 tempos unlocked'));
    expect(screen.getByText('Flam at 80 BPM')).toBeOnTheScreen();
    await press('Hours', 'radio');
    expect(within(screen.getByTestId('timeline-row')).getByText('First hour')).toBeOnTheScreen();
    await press('Levels', 'radio');
    expect(screen.getByText('None of these yet')).toBeOnTheScreen();
});

test('a milestone says how long it took, and shares one line without the note', async () => {
    await storeAccount({ entries: practice([430, 2], 200) });
    await startApp('after “First hour”', '/milestones/totalMinutes:300');
    expect(screen.getByText('1 year 2 months')).toBeOnTheScreen();
    await press('Share');
    expect(jest.mocked(shareText).mock.calls).toEqual([['I have practised drums for 5 hours!']]);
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
