import * as z from 'zod';

import { newEventSchema } from '@/src/domain/contract/groupFeeds';
import { clockTimeOf, localInstant } from '@/src/utils/clockTime';
import { localDate } from '@/src/utils/localDate';

const HOUR_MS = 3_600_000;

const localTime = z.object({ date: z.string(), time: z.string() });

/** A day and a time on the device's clock. */
export type LocalTime = z.output<typeof localTime>;

const instantOf = ({ date, time }: LocalTime): number => localInstant(date, time);

export function anHourAfter(start: LocalTime): LocalTime {
    const instant = instantOf(start) + HOUR_MS;
    return { date: localDate(instant), time: clockTimeOf(new Date(instant)) };
}

/** The end of an event whose start has moved. It stays as far after the start as it was, by the clock on the wall. */
export function movedEnd(end: LocalTime, from: LocalTime, to: LocalTime): LocalTime {
    const onWall = ({ date, time }: LocalTime): number => Date.parse(`${date}T${time}Z`);
    const moved = new Date(onWall(end) + onWall(to) - onWall(from)).toISOString();
    return { date: moved.slice(0, 10), time: moved.slice(11, 16) };
}

export const eventFormSchema = z
    .object({ title: z.string(), startsAt: localTime, endsAt: localTime.nullable() })
    .transform(({ title, startsAt, endsAt }): z.input<typeof newEventSchema> => ({
        title,
        startsAt: instantOf(startsAt),
        endsAt: endsAt && instantOf(endsAt),
    }))
    .pipe(newEventSchema);
