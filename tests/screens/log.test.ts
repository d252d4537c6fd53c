import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import {
    DeviceEventEmitter,
    Dimensions,
    KeyboardAvoidingView,
    RefreshControl,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';

import { Unreachable } from '@/src/api/errors';
import { addDays } from '@/src/domain/dates/calendar';
import { localDate } from '@/src/utils/localDate';

import { press, type } from '../support/gestures';
import { generateHistory, generatePieces } from '../support/history';
import { answerCalls, startApp, storeAccount } from '../support/phoneApp';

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

function yesterdaysSong() {
    const [entry] = generateHistory({ entries: 1, days: 1, today: addDays(localDate(Date.now()), -1) });
    const [piece] = generatePieces(1);
    const parts = [{ exerciseId: piece.id, minutes: 10, bpm: 80 }];
    return {
        pieces: [{ ...piece, title: 'Rosanna' }],
        entries: [{ ...entry, source: 'manual', minutes: 30, exerciseIds: [piece.id, 'flam-tap'], parts }],
    };
}

test('yesterday’s pieces are logged again, one of them faster, after a bad tempo is refused', async () => {
    await storeAccount(yesterdaysSong());
    await startApp('Hi, Sam');
    await press('Log practice');
    await press(/Same as yesterday/);
    await type('Tempo of Flam Tap in BPM', '401');
    await press('Save');
    expect(await screen.findByText('Enter a tempo from 20 to 400 BPM.')).toBeOnTheScreen();
    await type('Tempo of Flam Tap in BPM', '');
    await press('Rosanna 2 BPM faster');
    await press('Rosanna 2 BPM faster');
    await press('Save');
    expect(await screen.findByText('Rosanna at 84 · Flam Tap')).toBeOnTheScreen();
    expect(screen.getByLabelText('30 of 20 minutes today')).toBeOnTheScreen();
});

test('a draft is there after the app is killed and restarted', async () => {
    await storeAccount(yesterdaysSong());
    await startApp('Minutes', '/entry/new');
    await press(/Same as yesterday/);
    await type('Tempo of Rosanna in BPM', '9');
    await type('Note', 'Half a thought');
    const readDisk = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await waitFor(async () => expect(JSON.stringify(await readDisk())).toContain('Half a thought'));

    // A killed app writes nothing on its way out.
    const disk = await readDisk();
    await act(async () => screen.unmount());
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(disk);
    await startApp('This is what you had typed before.', '/entry/new');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
    expect(screen.getByLabelText('Tempo of Rosanna in BPM')).toHaveDisplayValue('9');
});

test('the keyboard lifts Save above itself, and the focused note is scrolled into the room that is left', async () => {
    await storeAccount();
    await startApp('Minutes', '/entry/new');
    const layout = (height) => ({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
    const note = screen.getByLabelText('Note');
    const frame = enclosing(note, KeyboardAvoidingView);
    const scroller = enclosing(note, ScrollView);
    jest.mocked(enclosing(note, View).instance.measureLayout).mockImplementation((_content, report) =>
        report(0, 420, 358, 130),
    );
    await act(async () => {
        await frame.children[0].props.onLayout(layout(750));
        scroller.props.onLayout(layout(680));
        fireEvent(note, 'focus');
    });
    expect(scroller.instance.scrollTo).not.toHaveBeenCalled();

    await act(async () => {
        const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
        for (const name of ['keyboardWillShow', 'keyboardDidShow']) DeviceEventEmitter.emit(name, { endCoordinates });
        scroller.props.onLayout(layout(300));
    });
    expect(StyleSheet.flatten(frame.children[0].props.style).paddingBottom).toBeGreaterThanOrEqual(250);
    expect(within(frame).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(scroller.instance.scrollTo).toHaveBeenLastCalledWith({ y: 420 + 130 + 8 - 300 });
    jest.mocked(enclosing(note, View).instance.measureLayout).mockReset();
});

function enclosing(element, type) {
    return element.type === type ? element : enclosing(element.parent, type);
}

test('at the largest text, Home’s figures and an item’s numbers ask for the room that they need', async () => {
    const usual = Dimensions.get('window');
    const widthAsked = (element) => StyleSheet.flatten(element.props.style)?.flexBasis ?? widthAsked(element.parent);
    Dimensions.set({ window: { ...usual, width: 390, fontScale: 3.1 } });
    await storeAccount(yesterdaysSong());
    await startApp('Hi, Sam');
    // Each is too wide to share its row, so it wraps to a row of its own.
    expect(widthAsked(screen.getByTestId('streak'))).toBeGreaterThan(390 / 2);
    await press('Log practice');
    await press(/Same as yesterday/);
    expect(widthAsked(screen.getByLabelText('Tempo of Rosanna in BPM'))).toBeGreaterThan(390 / 2);
    await act(async () => Dimensions.set({ window: usual }));
});

test.each([
    ['Hi, Sam', '/'],
    ['Entries', '/log'],
])('pulling down at "%s" syncs, and the spinner stops', async (landmark, address) => {
    await storeAccount();
    await startApp(landmark, address);
    await screen.findAllByText('Offline');
    let fail;
    const sync = jest.fn(() => new Promise((_, reject) => (fail = reject)));
    answerCalls({ 'POST /sync': sync, 'PATCH /profile': sync });
    const control = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    await act(async () => control().props.onRefresh());
    await waitFor(() => expect(sync).toHaveBeenCalled());
    expect(control().props.refreshing).toBe(true);
    answerCalls();
    await act(async () => fail(new Unreachable()));
    await waitFor(() => expect(control().props.refreshing).toBe(false));
});
