import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { localDate } from '@/src/utils/localDate';

import { press, type } from '../support/gestures';
import { generateHistory } from '../support/history';
import { startApp, storeAccount } from '../support/phoneApp';

test('a new account shows 0 of 20 minutes, and an empty log', async () => {
    await storeAccount();
    await startApp('Hi, Sam');
    expect(screen.getByLabelText('0 of 20 minutes today')).toBeOnTheScreen();
    expect(screen.getByTestId('streak')).toHaveTextContent('0');
    fireEvent.press(screen.getByText('Log'));
    expect(await screen.findByText('No practice yet — log your first session')).toBeOnTheScreen();
});

test('practice logged offline fills the ring and waits to be sent', async () => {
    await storeAccount();
    await startApp('Hi, Sam');
    await press('Log practice');
    await type('Minutes', '25');
    await press('Save');
    expect(await screen.findByLabelText('25 of 20 minutes today')).toBeOnTheScreen();
    expect(screen.getByTestId('streak')).toHaveTextContent('1');
    expect(screen.getByText('1 unsent')).toBeOnTheScreen();
});

test.each(['0', '601', '12.5', '', 'ten'])('"%s" minutes blocks the save and stays in the field', async (typed) => {
    await storeAccount();
    await startApp('Minutes', '/entry/new');
    await type('Minutes', typed);
    await press('Save');
    expect(await screen.findByText('Enter whole minutes from 1 to 600.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue(typed);
});

test('a failed write is shown, and the form keeps what was typed', async () => {
    await storeAccount();
    await startApp('Minutes', '/entry/new');
    const write = jest.mocked(AsyncStorage.multiSet).getMockImplementation();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValue(new Error('disk full'));
    await type('Note', 'Flams');
    await press('Save');
    expect(await screen.findByText(/Could not save on this device/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flams');

    jest.mocked(AsyncStorage.multiSet).mockImplementation(write);
    await press('Save');
    expect(await screen.findByLabelText('20 of 20 minutes today')).toBeOnTheScreen();
});

test('a failed read shows a retry screen, and the log is whole afterwards', async () => {
    await storeAccount({ entries: generateHistory({ entries: 3, days: 1, today: localDate(Date.now()) }) });
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('locked'));
    await startApp('Your log could not be opened');
    await press('Try again');
    expect(await screen.findByText('3 unsent')).toBeOnTheScreen();
});

test('the log can be searched, and browsed by calendar', async () => {
    const [first, ...others] = generateHistory({ entries: 30, days: 10, today: localDate(Date.now()) });
    await storeAccount({ entries: [{ ...first, minutes: 7, note: 'Für Jörg' }, ...others] });
    await startApp('Entries', '/log');
    await type('Search your log', 'JORG');
    await waitFor(() => expect(screen.getByTestId('match-total')).toHaveTextContent('1 entry · 7 min'));
    expect(screen.getByTestId('found')).toHaveTextContent('Jörg');
    await press('Calendar', 'tab');
    expect(await screen.findByLabelText('Previous month')).toBeOnTheScreen();
});
