// Mistakes that only Android's compiler or a device would otherwise reveal.
import { appFiles, coreFiles, findProblems } from './kotlin-source';
import { findCaptures, readProjectFile } from './project-files';

const allFiles = [...appFiles, ...coreFiles];

function findMatches(files, pattern) {
  return findProblems(files, ({ code }) => code.match(pattern) ?? []);
}

test('no Kotlin calls a JDK member that Android 11 lacks', () => {
  // With compileSdk 35 or later, removeFirst() and removeLast() of a list bind to Android 15 members.
  const newerMember =
    /\.(removeFirst|removeLast|getFirst|getLast|readAllBytes|readNBytes|transferTo|orTimeout|(int|long)ValueExact)\(|\b(Files\.(readString|writeString)|Path\.of|URL(En|De)coder\.\w+\(.*Charsets\.\w+\))/g;

  expect(findMatches(allFiles, newerMember)).toEqual([]);
});

test('app imports no library that core keeps off its compile classpath', () => {
  const hiddenPackage = /^(io\.ktor|org\.mozilla|com\.google\.zxing|okhttp3\.tls)\./;

  const problems = findProblems(appFiles, ({ imports }) =>
    imports.filter((name) => hiddenPackage.test(name)),
  );

  expect(problems).toEqual([]);
});

test('app imports nothing that is internal to core', () => {
  const internalNames = coreFiles.flatMap(({ packageName, internalNames }) =>
    internalNames.map((name) => `${packageName}.${name}`),
  );

  const problems = findProblems(appFiles, ({ imports }) =>
    imports.filter((name) => internalNames.includes(name)),
  );

  expect(problems).toEqual([]);
});

test('app declares no serializable class, because only core has the compiler plugin', () => {
  expect(findMatches(appFiles, /@Serializable\b/g)).toEqual([]);
});

test('no package of app declares a class twice, even privately', () => {
  const classNames = appFiles.flatMap(({ code, packageName }) =>
    findCaptures(code, /^(?:[a-z]+ )*(?:class|interface|object|typealias) (\w+)/gm).map(
      (name) => `${packageName}.${name}`,
    ),
  );

  expect(classNames.filter((name, index) => classNames.indexOf(name) !== index)).toEqual([]);
});

test('every PendingIntent states its mutability, which Android 12 requires', () => {
  const problems = findProblems(appFiles, ({ code }) => {
    const intents = code.match(/PendingIntent\s*\.get(Activity|Broadcast|\w*Service)\(/g) ?? [];
    const flags = code.match(/PendingIntent\.FLAG_(IM)?MUTABLE/g) ?? [];
    return intents.slice(flags.length);
  });

  expect(problems).toEqual([]);
});

test('a mutable PendingIntent names its target, which Android 14 requires', () => {
  const implicitFiles = appFiles.filter(
    ({ code }) =>
      code.includes('FLAG_MUTABLE') && !/\.setPackage\(|Intent\(\w+, \w+::class/.test(code),
  );

  expect(implicitFiles.map((file) => file.path)).toEqual([]);
});

test('every receiver is registered through ContextCompat, which needs the export flag of Android 14', () => {
  // A null receiver only reads a sticky broadcast.
  expect(findMatches(appFiles, /(?<!ContextCompat\.)\bregisterReceiver\((?!null)/g)).toEqual([]);
});

test('one function creates the window context, because Android 11 allows only five unused ones', () => {
  expect(findMatches(appFiles, /\.createWindowContext\(/g)).toEqual([
    expect.stringContaining('WindowSupport.kt'),
  ]);
});

test('R8 keeps the classes that app_process and Python reach by name', () => {
  const rules = readProjectFile('android/app/proguard-rules.pro');

  expect(rules).toContain('-keep class com.tapwren.** { *; }');
});
