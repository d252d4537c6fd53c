import 'react-native-gesture-handler/jestSetup';

// Guards tests/support/releaseResolver.js, without which the screens would be tested with parts that a release lacks.
test.each([
    ['react-native-gesture-handler', 'GestureHandlerRootView', 'Gesture'],
    ['react-native-reanimated', 'withTiming', 'FadeIn'],
    ['react-native-svg', 'Path', 'SvgXml'],
    ['gifted-charts-core', 'useLineChart', 'usePieChart'],
    ['zod', 'string', 'fromJSONSchema'],
])('%s loads as in a release: with %s, and without %s', (name, kept, cut) => {
    const library = require(name);
    expect(library[kept]).toBeDefined();
    expect(library[cut]).toBeUndefined();
});
