import { act, fireEvent, screen } from 'expo-router/testing-library';

// Each waits for its control, and then for the work that the gesture starts.

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
    const control = await screen.findByRole(role, { name });
    await act(async () => void fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
}
