// expo-localization numbers weekdays differently on the web, so this asks Intl directly.

interface WeekInfo {
    firstDay: number;
}

export function deviceLocale(): string {
    return Intl.DateTimeFormat().resolvedOptions().locale;
}

export function deviceTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone ?? 'UTC';
}

/** 0 is Sunday and 1 is Monday. */
export function firstWeekday(): number {
    const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } = new Intl.Locale(deviceLocale());
    return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
}
