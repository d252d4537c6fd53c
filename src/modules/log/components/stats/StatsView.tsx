export function StatsView(): null {
    return null;
}
