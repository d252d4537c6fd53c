module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        // Marks each module with an assignment instead of a defineProperty call, which saves 50 KB of bytecode.
        assumptions: { enumerableModuleMeta: true },
    };
};
