import { appFiles, coreFiles, declaredNames, findProblems } from './kotlin-source';
import { findCaptures, listProjectFiles } from './project-files';

const generatedNames = new Set([
  'com.tapwren.R',
  'com.tapwren.BuildConfig',
  ...findCaptures(listProjectFiles('src/native/specs', '.ts').join(), /(\w+)\.ts/g).map(
    (specName) => `com.tapwren.specs.${specName}Spec`,
  ),
]);

/** A member of a class resolves when its class does. */
function isResolvable(importedName) {
  const topLevelName = importedName.match(/^(?:[a-z]\w*\.)+\w+/)[0];
  return declaredNames.has(topLevelName) || generatedNames.has(topLevelName);
}

function getSimpleName(qualifiedName) {
  return qualifiedName.match(/\w+$/)[0];
}

test('every com.tapwren import names a declaration', () => {
  const problems = findProblems(appFiles, (file) =>
    file.imports.filter((name) => name.startsWith('com.tapwren.') && !isResolvable(name)),
  );

  expect(problems).toEqual([]);
});

// The Android classes are unknown here, so the names to look for come from the other files.
test('a class that one file imports is imported wherever it is used', () => {
  const importableNames = new Set(
    [...appFiles.flatMap((file) => file.imports), ...generatedNames].map(getSimpleName),
  );

  const problems = findProblems(appFiles, (file) => {
    const visibleNames = new Set([
      ...file.imports.map(getSimpleName),
      ...findCaptures(file.code, /\b(?:class|interface|object|typealias|val) (\w+)/g),
      // java.lang and kotlin have classes with these names, and need no import.
      ...['Process', 'Result'],
    ]);
    const usedNames = new Set(findCaptures(file.code, /(?<![\w.])(R(?=\.)|[A-Z]\w*[a-z]\w*)/g));
    return [...usedNames]
      .filter((name) => importableNames.has(name) && !visibleNames.has(name))
      .filter((name) => !isResolvable(`${file.packageName}.${name}`))
      .map((name) => `${name} is not imported`);
  });

  expect(problems).toEqual([]);
});

test("a file's package matches its directory", () => {
  const problems = findProblems([...appFiles, ...coreFiles], ({ path, packageName }) =>
    path.replace(/\/[^/]+$/, '').endsWith(packageName.replaceAll('.', '/')) ? [] : [packageName],
  );

  expect(problems).toEqual([]);
});

test('core imports no JDK package that Android 11 lacks', () => {
  const unavailableImport =
    /^(java\.(awt|net\.http|lang\.management|util\.HexFormat)|javax\.(imageio|swing|script|naming)|com\.sun|sun)\b/;

  const problems = findProblems(coreFiles, (file) =>
    file.imports.filter((name) => unavailableImport.test(name)),
  );

  expect(problems).toEqual([]);
});
