export function alertsMayBeLate(): boolean {
    return false;
}

export async function openAlarmSetting(): Promise<void> {}
