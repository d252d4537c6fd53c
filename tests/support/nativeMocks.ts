// In tests of the platform modules, only the native libraries beneath them are replaced.

jest.mock('expo-audio', () => require('./native/audio').expoAudio);
jest.mock('expo-document-picker', () => require('./native/files').documentPicker);
jest.mock('expo-file-system', () => require('./native/files').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/src/platform/localNotifications', () => require('./native/notifications').localNotifications);

beforeEach(() => {
    for (const part of ['audio', 'files', 'notifications']) require(`./native/${part}`).reset();
});
