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

export const eventFormSchema = z
    .object({ title: z.string(), startsAt: localTime, endsAt: localTime.nullable() })
    .transform(({ title, startsAt, endsAt }): z.input<typeof newEventSchema> => ({
        title,
        startsAt: instantOf(startsAt),
        endsAt: endsAt && instantOf(endsAt),
    }))
    .pipe(newEventSchema);
