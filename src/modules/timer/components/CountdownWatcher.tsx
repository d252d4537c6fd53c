export function CountdownWatcher(): null {
    return null;
}
