import { relative } from 'node:path';
import ts from 'typescript';
import { repository } from '../project';

// A phone has ES2022, the array methods of ES2023 and the globals that React Native declares.
// Libraries' types pull in these files too, which would hide what it lacks.
const FOREIGN_TYPES =
  /\/(@types\/node|undici-types)\/|\/lib\.(dom|webworker|esnext|es202[4-9]|es2023\.(?!array))/;

// What Hermes lacks of those editions.
const GAPS = new Set([
  'toSorted',
  'Atomics',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  // Of Intl, Hermes has Collator, DateTimeFormat and NumberFormat.
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'formatRange',
  'formatRangeToParts',
  'supportedValuesOf',
]);

const options: ts.CompilerOptions = {
  strict: true,
  allowJs: true,
  jsx: ts.JsxEmit.ReactJSX,
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  lib: ['lib.es2022.d.ts', 'lib.es2023.array.d.ts'],
  types: ['react-native'],
};

function programForPhones(entries: string[]): ts.Program {
  const host = ts.createCompilerHost(options);
  host.readFile = file => (FOREIGN_TYPES.test(file) ? '' : ts.sys.readFile(file));

  return ts.createProgram(entries, options, host);
}

function usesOfGaps(node: ts.Node, program: ts.Program, found: ts.TextSpan[] = []): ts.TextSpan[] {
  if (ts.isIdentifier(node) && GAPS.has(node.text)) {
    const declaration = program.getTypeChecker().getSymbolAtLocation(node)?.declarations?.[0];

    if (declaration && program.isSourceFileDefaultLibrary(declaration.getSourceFile())) {
      found.push({ start: node.getStart(), length: node.getWidth() });
    }
  }
  ts.forEachChild(node, child => void usesOfGaps(child, program, found));
  return found;
}

/** Type-checks all our code that the entries import against what a phone has, and names the rest. */
export function hermesApiProblems(entries: string[]): string[] {
  const program = programForPhones(entries);
  const ourFiles = program
    .getSourceFiles()
    .filter(file => !file.fileName.includes('/node_modules/'));

  return ourFiles.flatMap(file =>
    [...program.getSemanticDiagnostics(file), ...usesOfGaps(file, program)].map(
      ({ start = 0, length = 0 }) => {
        const line = file.getLineAndCharacterOfPosition(start).line + 1;
        return `${relative(repository, file.fileName)}:${line} uses ${file.text.slice(start, start + length)}`;
      },
    ),
  );
}
