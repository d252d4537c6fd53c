const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run downward: a layer may use only the layers after it.
const LAYERS = [['app'], ['src/modules'], ['src/db'], ['src/api', 'src/platform'], ['src/domain']];

// Within src/modules: the shell, then the features, then shared, then core. No feature imports another.
const modules = fs.readdirSync(path.join(__dirname, 'src/modules')).filter((name) => name !== 'shell');
const usableBy = (name) => [...new Set([name, ...(name === 'core' ? [] : ['shared']), 'core'])];

const zones = [
    ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
    ...modules.map((name) => ({ target: `src/modules/${name}`, from: 'src/modules', except: usableBy(name) })),
    { target: ['src/constants', 'src/utils'], from: LAYERS.slice(0, -1).flat() },
    { target: 'src/domain', from: ['src/constants', 'src/utils'] },
    { target: 'server', from: 'src', except: ['domain'] },
    { target: ['app', 'src'], from: ['server', 'scripts', 'bench', 'tests', 'e2e'] },
];

module.exports = defineConfig([
    globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
    expo,
    {
        settings: { 'import/resolver': { typescript: true } },
        rules: {
            'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@/**', group: 'internal' }],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
            // TypeScript checks these, and much faster.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['{app,src,server,scripts,bench}/**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
        },
    },
    {
        files: ['src/{db,modules}/**'],
        ignores: ['src/db/store/selectors.ts'],
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    name: '@reduxjs/toolkit',
                    importNames: ['createSelector'],
                    message: "Use accountSelector, which keeps nothing of a signed-out user's.",
                },
            ],
        },
    },
    {
        files: ['src/domain/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
    },
    { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
    { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
