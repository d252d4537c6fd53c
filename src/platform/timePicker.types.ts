import type { ClockTime } from '@/src/domain/profile/reminders';

export interface TimeInputProps {
    label: string;
    time: ClockTime;
    /** Null while what is typed is not a whole time. */
    onChange(time: ClockTime | null): void;
    scheme: 'light' | 'dark';
}

/** The system's own dialog, where it has one. It answers undefined if dismissed. */
export type TimeDialog = ((time: ClockTime) => Promise<ClockTime | undefined>) | undefined;
