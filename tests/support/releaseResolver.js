// Empties under jest what metro.config.js empties in a release, so the screens are tested without those parts.
const fs = require('node:fs');
const path = require('node:path');

const { isUnused } = require('../../plugins/unusedModules');

const resolve = require(require('jest-expo/jest-preset').resolver);

const EMPTY = require.resolve('./emptyModule');
// Jest runs development code, which calls this one.
const DEVELOPMENT_ONLY = /workletsVersion\./;

/** Metro prefers a native library's sources to its `main`. */
function withMetroEntry(manifest) {
    const entry = manifest.name?.startsWith('react-native-') && manifest['react-native'];
    return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

/** Jest tells a resolver only the importer's folder. */
function importersOf(name, folder) {
    const files = fs.readdirSync(folder).filter((each) => /(?<!\.d)\.c?[jt]sx?$/.test(each));
    const quotesName = (text) => text.includes(`'${name}'`) || text.includes(`"${name}"`);
    return files.map((each) => path.join(folder, each)).filter((file) => quotesName(fs.readFileSync(file, 'utf8')));
}

module.exports = (name, options) => {
    const file = resolve(name, { ...options, packageFilter: withMetroEntry });
    if (!isUnused(file) || DEVELOPMENT_ONLY.test(file)) return file;
    return importersOf(name, options.basedir).every((importer) => isUnused(file, importer)) ? EMPTY : file;
};
