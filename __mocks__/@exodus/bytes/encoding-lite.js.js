// The real library. It ships as ES modules only, which Node's own `require` can load and Jest's cannot.
module.exports = process.getBuiltinModule('module').createRequire(__filename)('@exodus/bytes/encoding-lite.js');
