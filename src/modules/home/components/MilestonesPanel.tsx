export function MilestonesPanel(): null {
    return null;
}
