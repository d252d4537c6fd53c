import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';

import { localDate } from '@/src/utils/localDate';

import { press, type } from '../support/gestures';
import { generateHistory, generatePieces } from '../support/history';
import { startApp, storeAccount } from '../support/phoneApp';

const [piece] = generatePieces(1).map((each) => ({ ...each, title: 'Rosanna', targetBpm: 100 }));
const [entry] = generateHistory({ entries: 1, days: 1, today: localDate(Date.now()) }).map((each) => ({
    ...each,
    source: 'manual',
    minutes: 15,
    note: 'Ghost notes',
    exerciseIds: [piece.id],
    parts: [{ exerciseId: piece.id, bpm: 80 }],
}));

test('a piece is added from the list, after an empty title and a bad tempo are refused', async () => {
    await storeAccount();
    await startApp('Keep track of what you play', '/log?view=pieces');
    await press('Add a piece');
    await type('Title', '  ');
    await press('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/title/);
    await type('Title', 'Africa');
    await type('Target tempo in BPM', '5');
    await press('Songs', 'radio');
    await press('Save');
    expect(await screen.findByText('Enter a tempo from 20 to 400 BPM.')).toBeOnTheScreen();
    await type('Target tempo in BPM', '92');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Africa, Target 92 BPM, Not played yet' })).toBeOnTheScreen();
    expect(screen.getByText('Songs')).toBeOnTheScreen();
});

test('the page draws the chart, pins a line, and its deletion can be undone', async () => {
    await storeAccount({ pieces: [piece], entries: [entry] });
    await startApp('Rosanna', '/log?view=pieces');
    await press('Rosanna, 15 min, 80 of 100 BPM, Today');
    const chart = await screen.findByRole('img', { name: /^From 80 BPM/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(screen.getByTestId('tempo-target')).toHaveTextContent('20 BPM to go');
    expect(screen.getByText('Ghost notes')).toBeOnTheScreen();
    await press('Pin a line for next time');
    await type('Next time', 'Bar 17');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Next time on Rosanna: Bar 17' })).toBeOnTheScreen();
    await press(/^Delete piece/);
    expect(await screen.findByText('Keep track of what you play')).toBeOnTheScreen();
    await press('Undo');
    expect(await screen.findByRole('button', { name: /^Rosanna, 15 min/ })).toBeOnTheScreen();
});

test('the form pins a line, and leads to the piece’s page', async () => {
    await storeAccount({ pieces: [piece], entries: [entry] });
    await startApp('Rosanna', `/entry/new?item=${piece.id}`);
    await press('Pin a line for next time on Rosanna');
    await type('Next time', 'Bar 17');
    fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Save' }));
    expect(await screen.findByRole('button', { name: 'Next time on Rosanna: Bar 17' })).toBeOnTheScreen();
    await press('History of Rosanna');
    expect(await screen.findByTestId('piece-time')).toHaveTextContent('15 min');
});

test('the picker adds a typed name with one tap', async () => {
    await storeAccount();
    await startApp(/^Link an exercise/, '/entry/new');
    await press(/^Link an exercise/);
    await type('Search or add a piece', 'Africa');
    await press(/^Add “Africa”/);
    expect(await screen.findByRole('checkbox', { name: 'Africa' })).toBeChecked();
});

test('the weekly goal and a break are set from Stats', async () => {
    await storeAccount({ pieces: [piece], entries: [entry] });
    await startApp('Weekly goal', '/log?view=stats');
    await press('Change the goal or mark a break');
    await press('1 day a week', 'radio');
    await press(/^Last week/, 'switch');
    await press('Done');
    expect(screen.getByTestId('stats-week-streak')).toHaveTextContent('1');
    expect(screen.getByRole('img', { name: 'Last week: Break' })).toBeOnTheScreen();
});
