import path from 'node:path';

import ts from 'typescript';

import { isUnused } from '@/plugins/unusedModules';

const PROBE = path.resolve('src/probe.ts');
const PROBE_TEXT = `
    import { GestureHandlerRootView, Gesture } from 'react-native-gesture-handler';
    import { BarChart, PieChart } from 'react-native-gifted-charts';
    import { withTiming, BounceIn, withDecay } from 'react-native-reanimated';
    import * as z from 'zod';
    z.string, z.fromJSONSchema;
`;

const { options, fileNames } = ts.getParsedCommandLineOfConfigFile('tsconfig.json', {}, ts.sys);
const appFiles = fileNames.filter((file) => /^(app|src)[\\/]/.test(path.relative('.', file)));
const host = ts.createCompilerHost(options);
host.readFile = (file) => (path.resolve(file) === PROBE ? PROBE_TEXT : ts.sys.readFile(file));
const program = ts.createProgram([...appFiles, PROBE], options, host);
const checker = program.getTypeChecker();

/** The names that a file imports, or reads from a namespace, whose code is left out of the bundles. */
function cutNamesIn(file) {
    const names = [];
    const isImported = (node) => checker.getSymbolAtLocation(node)?.declarations?.some(ts.isNamespaceImport);
    const visit = (node) => {
        const isValueImport = ts.isImportSpecifier(node) && !ts.isTypeOnlyImportDeclaration(node);
        const isRead = ts.isPropertyAccessExpression(node) && ts.isIdentifier(node.expression);
        if (isValueImport || (isRead && isImported(node.expression))) {
            const symbol = checker.getSymbolAtLocation(node.name);
            const { declarations = [] } =
                symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
            if (declarations.some((each) => isUnused(each.getSourceFile().fileName))) names.push(node.name.text);
        }
        ts.forEachChild(node, visit);
    };
    visit(program.getSourceFile(file));
    return names;
}

test('the app uses nothing that plugins/unusedModules.js leaves out of its bundles', () => {
    expect(appFiles.flatMap((file) => cutNamesIn(file).map((name) => `${name} in ${file}`))).toEqual([]);
});

test('a use of such a part would be found', () => {
    expect(cutNamesIn(PROBE)).toEqual(['Gesture', 'PieChart', 'BounceIn', 'withDecay', 'fromJSONSchema']);
});
