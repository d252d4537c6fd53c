// Stand-ins for the app's own platform modules, in tests of screens.

// An automatic mock would load expo-audio, which throws and leaves jest with two copies of React.
jest.mock('@/src/platform/sounds', () => ({ playSound: jest.fn() }));
jest.mock('@/src/platform/files');
jest.mock('@/src/platform/metronome', () => ({
    metronome: {
        start: jest.fn(async () => {}),
        stop: jest.fn(() => 0),
        secondsPlayed: jest.fn(() => 0),
        beat: jest.fn(() => null),
    },
}));
jest.mock('@/src/platform/notifier', () => ({
    notifier: {
        schedule: jest.fn(async () => require('node:crypto').randomUUID()),
        cancel: jest.fn(async () => {}),
        cancelAll: jest.fn(async () => {}),
        permission: jest.fn(async () => 'granted'),
        requestPermission: jest.fn(async () => 'granted'),
    },
}));
