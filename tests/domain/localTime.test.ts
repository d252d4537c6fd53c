import fc from 'fast-check';
import moment from 'moment-timezone';

import { minutesField } from '@/src/domain/contract/entries';
import { typedNumber } from '@/src/domain/contract/fields';
import { clockTimeOf, localInstant } from '@/src/utils/clockTime';
import { localDate, nextLocalMidnight } from '@/src/utils/localDate';

const { DateTimeFormat } = Intl;

/** As on Hermes: new formatters follow the device, and `Date` stays in the zone that the app started in. */
async function flyTo(timeZone) {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { timeZone, ...options }),
    );
}

test('today and a reminder follow the device to another zone, with no restart', async () => {
    const now = Date.parse('2026-07-30T05:00Z');
    await flyTo('America/New_York');
    expect(localDate(now)).toBe('2026-07-30');
    await flyTo('America/Los_Angeles');
    expect(localDate(now)).toBe('2026-07-29');
    expect(nextLocalMidnight(now)).toBe(Date.parse('2026-07-30T07:00Z'));
    expect(localInstant('2026-07-30', '17:30')).toBe(Date.parse('2026-07-31T00:30Z'));
});

test.each(['America/New_York', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'local time in %s agrees with moment-timezone, also as the clocks change',
    async (zone) => {
        await flyTo(zone);
        const changes = moment.tz.zone(zone).untils.filter((at) => at > Date.UTC(2020, 0) && at < Date.UTC(2025, 0));
        const instants = fc
            .tuple(fc.constantFrom(Date.UTC(2024, 0), ...changes), fc.integer({ min: -100, max: 100 }))
            .map(([at, quarters]) => at + quarters * 900_000);
        const agrees = (instant, time) => {
            const expected = moment.tz(instant, zone);
            const date = localDate(instant);
            expect(`${date} ${clockTimeOf(new Date(instant))}`).toBe(expected.format('YYYY-MM-DD HH:mm'));
            expect(localInstant(date, time)).toBe(moment.tz(`${date}T${time}`, zone).valueOf());
            expect(localDate(nextLocalMidnight(instant) - 1)).toBe(date);
            expect(localDate(nextLocalMidnight(instant))).not.toBe(date);
        };
        const times = fc.constantFrom('00:00', '01:30', '01:45', '02:15', '02:30', '17:00', '23:30');
        fc.assert(fc.property(instants, times, agrees), { seed: 1 });
    },
);

test.each(['25', '٢٥', '۲۵', '２５', '२५', '๒๕', ' ٢٥٫٠ '])('minutes typed as %s are 25', (typed) => {
    expect(typedNumber(minutesField).parse(typed)).toBe(25);
});

test.each(['2²', '½', '二十五', '٢٫٥'])('%s is not taken for whole minutes', (typed) => {
    expect(typedNumber(minutesField).safeParse(typed).success).toBe(false);
});
