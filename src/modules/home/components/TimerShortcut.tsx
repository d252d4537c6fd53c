export function TimerShortcut(): null {
    return null;
}
