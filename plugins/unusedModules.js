// Metro bundles all that a library's index exports. These are the parts that the app never calls, which
// metro.config.js empties in release builds, and jest's phone runs do too.
// To use one, take it off the list: a test says when.
//
// A part is cut only where `from` imports it, so the library's own use of it elsewhere keeps working.
const UNUSED = [
    {
        from: /^zod\/v4\/(core\/index|classic\/external)\./,
        part: /^zod\/v4\/(locales\/index\.|\w+\/(compile|serialize|deserialize|from-json-schema|json-schema-generator)\.)/,
    },
    {
        from: /^(react-native-gifted-charts|gifted-charts-core)\/dist\/index\./,
        part: /^[\w-]*gifted-charts[\w-]*\/dist\/(Pie|Population|Radar|Bubble|CandleStick|LineChart\/LineChartBi)/,
    },
    {
        from: /^react-native-gesture-handler\/(src|lib\/\w+)\/index\./,
        part: /^react-native-gesture-handler\/.*\/(components\/(?!gestureHandlerRoot)|handlers\/(gestures\/|\w+GestureHandler\.))/i,
    },
    {
        from: /^react-native-reanimated\/.*\/(defaultAnimations\/index|layoutReanimation\/web\/config)\./,
        part: /^react-native-reanimated\/.*\/(defaultAnimations|web\/animation)\/(Bounce|Fade|Flip|Lightspeed|Pinwheel|Roll|Rotate|Slide|Stretch|Zoom)\./,
    },
    {
        from: /^react-native-reanimated\/.*\/defaultTransitions\/index\./,
        part: /^react-native-reanimated\/.*\/defaultTransitions\/(Curved|EntryExit|Fading|Jumping|Sequenced)Transition\./,
    },
    {
        from: /^react-native-reanimated\/(src|lib\/module)\/(animation\/)?index\./,
        part: /^react-native-reanimated\/.*\/(screenTransition\/|PerformanceMonitor\.|animation\/(decay\/|clamp\.))/,
    },
    {
        from: /^react-native-svg\/(src|lib\/module)\/(ReactNativeSVG|elements)\./,
        part: /^react-native-svg\/.*\/(elements\/filters\/|fabric\/index\.|xml\.|deprecated\.)/,
    },
    // A version check that runs only in development.
    { from: /^react-native-reanimated\//, part: /^react-native-reanimated\/.*\/workletsVersion\./ },
    // Native tabs and Stack.Toolbar, which bring Jetpack Compose and a 1 MB icon font to Android.
    { from: /^expo-router\//, part: /^(expo-symbols\/|@expo\/ui\/\w+\/jetpack-compose\/index\.)/ },
];

const withinPackages = (file) => file.replaceAll('\\', '/').split('/node_modules/').at(-1);

/** Whether `file` is cut where `importer` imports it or, with no importer, anywhere. */
function isUnused(file, importer) {
    return UNUSED.some(
        ({ from, part }) => part.test(withinPackages(file)) && (!importer || from.test(withinPackages(importer))),
    );
}

module.exports = { isUnused };
