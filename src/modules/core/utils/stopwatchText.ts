/** "0:07", "12:30" or "1:05:00". */
export function stopwatchText(seconds: number): string {
    const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
    const minutes = Math.floor(seconds / 60);
    const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
    return `${lead}:${twoDigits(seconds)}`;
}
