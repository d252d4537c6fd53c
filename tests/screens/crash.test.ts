import { screen } from 'expo-router/testing-library';
import { Appearance } from 'react-native';

import { PALETTES } from '@/src/constants/palette';
import { TimerShortcut } from '@/src/modules/shared/timer/TimerShortcut';

import { press } from '../support/gestures';
import { startApp, storeAccount } from '../support/phoneApp';

jest.mock('@/src/modules/shared/timer/TimerShortcut', () => ({ TimerShortcut: jest.fn() }));

test.each(['light', 'dark'])(
    'a screen that throws shows the crash screen in %s, and Try again recovers',
    async (scheme) => {
        const fault = new Error('A fault in a screen');
        const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
        jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(scheme);
        jest.mocked(TimerShortcut).mockImplementation(() => {
            throw fault;
        });
        await storeAccount();
        await startApp('This screen stopped working');
        expect(screen.getByText('This screen stopped working')).toHaveStyle({ color: PALETTES[scheme].ink });
        expect(new Set(logged.mock.calls.flat().filter((each) => each instanceof Error))).toEqual(new Set([fault]));

        jest.mocked(TimerShortcut).mockReturnValue(null);
        await press('Try again');
        expect(await screen.findByText('Hi, Sam')).toBeOnTheScreen();
    },
);
