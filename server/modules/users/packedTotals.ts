import { EARLIEST_DATE, toDay } from '@/src/domain/dates/calendar';
import type { DayTotals } from '@/src/domain/log/dayTotals';

// Each day is two LEB128 numbers: the gap since the day before, and its minutes. Ten years come to
// about 7 KB, which is what a save rewrites. Stored rows depend on this format.

const ORIGIN = toDay(EARLIEST_DATE);
const LONGEST_DAY_BYTES = 10;

export function packTotals({ days, minutes }: DayTotals): Buffer {
    const bytes = Buffer.allocUnsafe(days.length * LONGEST_DAY_BYTES);
    let length = 0;
    for (let i = 0; i < days.length * 2; i++) {
        const index = i >> 1;
        let value = i & 1 ? minutes[index] : days[index] - (index > 0 ? days[index - 1] : ORIGIN);
        for (; value > 0x7f; value >>>= 7) bytes[length++] = value | 0x80;
        bytes[length++] = value;
    }
    return bytes.subarray(0, length);
}

export function unpackTotals(bytes: Uint8Array): DayTotals {
    const days = new Int32Array(bytes.length >> 1);
    const minutes = new Int32Array(days.length);
    let day = ORIGIN;
    let count = 0;
    for (let read = 0; read < bytes.length; count++) {
        let value = bytes[read] & 0x7f;
        for (let shift = 7; bytes[read++] > 0x7f; shift += 7) value |= (bytes[read] & 0x7f) << shift;
        if (count & 1) minutes[count >> 1] = value;
        else days[count >> 1] = day += value;
    }
    return { days: days.subarray(0, count >> 1), minutes: minutes.subarray(0, count >> 1) };
}
