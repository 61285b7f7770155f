import path from 'node:path';
import { appFiles } from './kotlin-source';
import { findOverrideProblems, findUndeclaredOverrides, generateModuleSpecs } from './module-specs';
import { findCaptures, listProjectFiles, readProjectFile, readProjectFiles } from './project-files';

const specs = generateModuleSpecs();
const appCode = appFiles.map((file) => file.code).join('\n');

function findImplementation(specClassName) {
  const pattern = new RegExp(`class (\\w+)\\([^)]*\\) :\\s+${specClassName}\\(`);
  const file = appFiles.find(({ code }) => pattern.test(code));
  if (!file) {
    throw new Error(`No class in android/app extends ${specClassName}.`);
  }
  return { className: file.code.match(pattern)[1], code: file.code };
}

test('codegen generates a class for every spec file', () => {
  const expectedNames = listProjectFiles('src/native/specs', '.ts').map(
    (filePath) => `${path.basename(filePath, '.ts')}Spec`,
  );

  expect(specs.map((spec) => spec.className).sort()).toEqual(expectedNames.sort());
});

test('no spec names a method or a parameter with a Java keyword', () => {
  const javaKeyword =
    /\b(abstract|assert|boolean|byte|char|default|double|final|float|goto|int|interface|long|native|package|private|protected|public|short|static|synchronized|transient|volatile)\??[:(]/g;
  const problems = readProjectFiles('src/native/specs', '.ts').flatMap((file) =>
    findCaptures(file.text.replace(/\/\*[\s\S]*?\*\//g, ''), javaKeyword).map(
      (name) => `${file.path}: ${name}`,
    ),
  );

  expect(problems).toEqual([]);
});

test('module names are unique', () => {
  const moduleNames = specs.map((spec) => spec.moduleName);

  expect(moduleNames).toEqual([...new Set(moduleNames)]);
});

test('TapwrenPackage includes every map of module factories', () => {
  const packageCode = appFiles.find((file) => file.path.endsWith('/TapwrenPackage.kt')).code;
  const mapNames = findCaptures(appCode, /^val (\w+): Map<String, ModuleFactory>/gm);

  expect(mapNames.filter((mapName) => !packageCode.includes(mapName))).toEqual([]);
});

test('RuntimeService starts the headless task that JavaScript names', () => {
  const [kotlinNames, typeScriptNames] = [
    'android/app/src/main/java/com/tapwren/system/RuntimeService.kt',
    'src/native/core/android-foreground-service.ts',
  ].map((filePath) => findCaptures(readProjectFile(filePath), /RUNTIME_TASK_NAME = .(\w+)/g));

  expect([...kotlinNames, ...typeScriptNames]).toEqual(['TapwrenRuntime', 'TapwrenRuntime']);
});

describe.each(specs.map((spec) => [spec.className, spec]))('%s', (specClassName, spec) => {
  test('every method has a Kotlin override with the generated signature', () => {
    expect(findOverrideProblems(spec, findImplementation(specClassName).code)).toEqual([]);
  });

  test('Kotlin overrides no method that the spec lacks', () => {
    expect(findUndeclaredOverrides(spec, findImplementation(specClassName).code)).toEqual([]);
  });

  test('Kotlin emits exactly the declared events', () => {
    const { code } = findImplementation(specClassName);
    const emittedNames = new Set(findCaptures(code, /\b(emitOn[A-Z]\w*)/g));
    spec.emitterNames
      .filter((name) => code.includes(name))
      .forEach((name) => emittedNames.add(name));

    expect(emittedNames).toEqual(new Set(spec.emitterNames));
  });

  test('the module is registered under the name of its spec', () => {
    const registrations = appCode.match(new RegExp(`\\b${specClassName}\\.NAME to .*`, 'g')) ?? [];

    expect(registrations).toEqual([
      expect.stringContaining(findImplementation(specClassName).className),
    ]);
  });
});
