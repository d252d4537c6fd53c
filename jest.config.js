const alias = { '^@/(.*)$': '<rootDir>/$1' };

const SHIPS_UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    'react-redux',
    '@reduxjs',
    'immer',
    'gifted-charts-core',
    'uuid',
    '@exodus/bytes',
    '@noble/hashes',
];

const onNode = (displayName, folders) => ({
    displayName,
    testEnvironment: 'node',
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts`),
    moduleNameMapper: { '^@/src/platform/ids$': '<rootDir>/src/platform/ids.web.ts', ...alias },
    transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes|@noble/hashes|uuid)'],
    transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }] },
});

const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}', '<rootDir>/tests/platform/**/*.test.ts'],
    moduleNameMapper: alias,
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPS_UNTRANSPILED.join('|')}))`],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        onNode('rules', ['domain', 'config']),
        onNode('device', ['device']),
        onNode('server', ['server']),
        onPhone('ios'),
        onPhone('android'),
    ],
};
