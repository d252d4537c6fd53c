import { fireEvent, render, screen } from 'expo-router/testing-library';
import { createElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { minutesText } from '@/src/modules/core/utils/formatting';
import { TimeLineChart } from '@/src/modules/shared/charts/TimeLineChart';
import { localDate } from '@/src/utils/localDate';

import { generateHistory } from '../support/history';
import { startApp, storeAccount } from '../support/phoneApp';

const layOut = (name) =>
    fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 300 } } });

test('the bars draw on a phone, and each can be chosen', async () => {
    const entries = generateHistory({ entries: 1, days: 1, today: localDate(Date.now()) });
    await storeAccount({ entries });
    await startApp('This week', '/log?view=stats');
    layOut(/^Last 12 weeks: \d+ min on 1 day$/);
    expect(screen.getByText('3 h', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByTestId('period-minutes')).toHaveTextContent(minutesText(entries[0].minutes));
    fireEvent.press(screen.getAllByRole('radio')[10]);
    expect(screen.getByTestId('period-name')).toHaveTextContent('Last week');
    expect(screen.getByTestId('period-minutes')).toHaveTextContent('0 min');
});

test.each([
    [
        [0, 10, 10, 100],
        [0, 0.1, 0.1, 1],
    ],
    [[7], [0.5]],
])('a time line places %j by time, inside its width', (xs, shares) => {
    jest.useFakeTimers();
    const points = xs.map((x) => ({ x, y: 60, mark: 'green' }));
    render(createElement(TimeLineChart, { points, description: 'Tempos', xLabel: String }));
    layOut('Tempos');
    const [left, right] = [8, 300 - 21 - 8];
    expect(screen.UNSAFE_getAllByType(Circle).map(({ props }) => props.cx)).toEqual(
        shares.map((share) => expect.closeTo(left + share * (right - left))),
    );
});

test('the area under a time line closes below its last point', () => {
    jest.useFakeTimers();
    const points = [0, 1, 100].map((x) => ({ x, y: 60 }));
    render(createElement(TimeLineChart, { points, area: true, description: 'Hours', xLabel: String }));
    layOut('Hours');
    const { d } = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.fill?.startsWith('url')).props;
    const [lastPoint, corner] = [...d.matchAll(/L\s*([\d.]+)/g)].slice(-3).map(([, x]) => Number(x));
    expect(corner).toBeCloseTo(lastPoint);
    expect(corner).toBeGreaterThan(250);
});
