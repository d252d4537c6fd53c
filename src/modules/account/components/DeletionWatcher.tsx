export function DeletionWatcher(): null {
    return null;
}
