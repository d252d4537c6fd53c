import { router } from 'expo-router';

/** Opens the page of a piece or a catalogue exercise. */
export function openItem(id: string): void {
    router.navigate({ pathname: '/piece/[id]', params: { id } });
}
