import { router } from 'expo-router';

/** Opens the page of a piece or a catalogue exercise. Over an entry's form, it does not offer a second one. */
export function openItem(id: string, from?: 'form'): void {
    router.navigate({ pathname: '/piece/[id]', params: { id, ...(from && { from }) } });
}
