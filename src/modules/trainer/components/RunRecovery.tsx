export function RunRecovery(): null {
    return null;
}
