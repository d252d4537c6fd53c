import '@/src/modules/shell/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionButton } from '@/src/modules/core/components/ActionButton';
import { ProgressBar } from '@/src/modules/core/components/ProgressBar';
import { Question } from '@/src/modules/core/components/Question';
import { TextField } from '@/src/modules/core/components/TextField';
import { dateText } from '@/src/modules/core/utils/formatting';

jest.mock('@/src/modules/core/components/Glyph', () => ({ Glyph: () => null }));
jest.mock('@/src/platform/locale', () => ({
    ...jest.requireActual('@/src/platform/locale'),
    deviceLocale: () => 'en-GB-u-ca-persian',
}));

describe('a second tap', () => {
    let timestamp = 0;
    function tap(name, { after = 5000, pageY = 700 } = {}) {
        timestamp += after;
        fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 100, pageY, timestamp } });
    }

    function Controls({ onTap }) {
        const [playing, setPlaying] = useState(false);
        return (
            <>
                <ActionButton label={playing ? 'Stop' : 'Start'} onPress={() => setPlaying(!playing)} />
                <ActionButton label="More" onPress={onTap} />
            </>
        );
    }

    test('does not fall on a button that has changed in place, or on another that is now there', () => {
        const onTap = jest.fn();
        render(<Controls onTap={onTap} />);
        tap('Start');
        tap('Stop', { after: 120 });
        tap('More', { after: 120, pageY: 705 });
        expect(onTap).not.toHaveBeenCalled();
        tap('Stop', { after: 400 });
        expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    });

    test('counts on the same button, and anywhere else on the screen', () => {
        const onTap = jest.fn();
        render(<Controls onTap={onTap} />);
        tap('More');
        tap('More', { after: 120 });
        tap('Start', { after: 120, pageY: 640 });
        expect(onTap).toHaveBeenCalledTimes(2);
        expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
    });
});

test("a question's answer is carried out once, and on iOS only when its dialog has gone", () => {
    const dialogShown = [];
    const share = () => dialogShown.push(screen.UNSAFE_getByType(Modal).props.visible);
    render(
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <Question title="Export?" message="" answers={[{ label: 'Share', onPress: share }]} onClose={() => {}} />
        </SafeAreaInsetsContext>,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    expect(dialogShown).toEqual([Platform.OS !== 'ios']);
});

test('a screen reader hears the error of a field as it appears, and again on the field', () => {
    const error = 'Enter whole minutes from 1 to 600.';
    render(<TextField label="Minutes" />);
    screen.rerender(<TextField label="Minutes" error={error} />);
    const announced = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls;
    expect(announced.map(([message]) => message)).toEqual(Platform.OS === 'ios' ? [error] : []);
    expect(screen.getByText(error)).toHaveProp('aria-live', 'polite');
    expect(screen.getByLabelText('Minutes')).toHaveProp('accessibilityHint', error);
});

test('a screen reader stops at a progress bar', () => {
    render(<ProgressBar label="First hour" share={0.5} />);
    expect(screen.getByRole('progressbar', { name: 'First hour', value: { now: 50 } })).toBeOnTheScreen();
});

test('with a Persian calendar, a month is named as the grid shows it', () => {
    expect(dateText('2026-03-01', 'monthAndYear')).toBe('March 2026');
});
