import { useSyncExternalStore } from 'react';

let clearance = 0;
const listeners = new Set<() => void>();

/** Moves toasts down by the height of whatever else is shown at the top of the screen. */
export function setToastClearance(height: number): void {
    clearance = height;
    listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export function useToastClearance(): number {
    return useSyncExternalStore(subscribe, () => clearance);
}
