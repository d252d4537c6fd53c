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

// Jest runs CommonJS, so the `import()` in a module such as loadFormats.ts has to become `require`.
const loaders = (platform) => ({
    '/src/.*/load[A-Z]\\w*\\.ts$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform }, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
});

const onNode = (displayName, folders) => ({
    displayName,
    testEnvironment: 'node',
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts`),
    moduleNameMapper: { '^@/src/platform/ids$': '<rootDir>/src/platform/ids.web.ts', ...alias },
    transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes|@noble/hashes|uuid)'],
    transform: {
        ...loaders('ios'),
        '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios', isServer: true } }],
    },
});

const onPhone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}', '<rootDir>/tests/platform/**/*.test.ts'],
    moduleNameMapper: alias,
    transform: loaders(platform),
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneMocks.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${SHIPS_UNTRANSPILED.join('|')}))`],
});

module.exports = {
    // With an empty cache, a worker's first screen test also compiles the whole app, which can take minutes.
    testTimeout: 600_000,
    projects: [
        onNode('rules', ['domain', 'config']),
        onNode('device', ['device']),
        onNode('server', ['server']),
        onPhone('ios'),
        onPhone('android'),
    ],
};
