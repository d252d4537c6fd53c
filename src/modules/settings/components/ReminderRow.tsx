export function ReminderRow(): null {
    return null;
}
