export const remote = {
    offline: 'Offline. This is what the device last saw. You can look around, but not join or send.',
    outdated: 'This may be out of date. {{reason}}',
    loading: 'Loading',
    notHeld: 'This is not on your device yet',
    notHeldHint: 'It will appear when the server can be reached.',
    discard: { title: 'Leave without finishing?', message: 'What you have entered will be lost.', action: 'Discard' },
};
