import { existsSync } from 'node:fs';
import path from 'node:path';
import tokens from '../../src/theme/tokens.json';
import { findElements, MANIFEST_PATH, RESOURCE_DIRECTORY } from './android-xml';
import { appFiles } from './kotlin-source';
import {
  findCaptures,
  listProjectFiles,
  PROJECT_DIRECTORY,
  readProjectFile,
} from './project-files';

const xmlPaths = listProjectFiles(RESOURCE_DIRECTORY, '.xml');

/** Lists `type/name` for each entry of a values file. */
function listValueResources(filePath) {
  return findElements(filePath, '*')
    .filter((element) => element.parentNode.nodeName === 'resources')
    .map((element) => {
      const type = element.getAttribute('type') ?? element.tagName.replace(/.*-array/, 'array');
      return `${type}/${element.getAttribute('name')}`;
    });
}

const defaultValueResources = xmlPaths
  .filter((filePath) => filePath.includes('/values/'))
  .flatMap(listValueResources);
const definedResources = new Set([
  ...defaultValueResources,
  ...listProjectFiles(RESOURCE_DIRECTORY, '').map((filePath) =>
    filePath.replace(/.*\/([a-z]+)[^/]*\/(\w+)\.[^/]+$/, '$1/$2'),
  ),
  ...xmlPaths.flatMap((filePath) => findCaptures(readProjectFile(filePath), /@\+(id\/\w+)/g)),
]);

function findUndefinedResources(filePath, references) {
  return references
    .filter((name) => !definedResources.has(name))
    .map((name) => `${filePath}: ${name}`);
}

test('every R reference in Kotlin is defined', () => {
  const problems = appFiles.flatMap((file) =>
    findUndefinedResources(
      file.path,
      findCaptures(file.code, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ),
  );

  expect(problems).toEqual([]);
});

test('every @ reference in XML is defined', () => {
  const problems = [MANIFEST_PATH, ...xmlPaths].flatMap((filePath) =>
    findUndefinedResources(
      filePath,
      findCaptures(readProjectFile(filePath), /[">]@([a-z]+\/[\w.]+)/g),
    ),
  );

  expect(problems).toEqual([]);
});

test.each(xmlPaths)('%s is well-formed XML', (filePath) => {
  expect(() => findElements(filePath, '*')).not.toThrow();
});

test('no value resource is defined twice', () => {
  expect(defaultValueResources).toEqual([...new Set(defaultValueResources)]);
});

test('no string has an unescaped apostrophe, which fails the resource compiler', () => {
  const texts = xmlPaths
    .flatMap((filePath) => findElements(filePath, 'string'))
    .map((element) => element.textContent);

  expect(texts.filter((text) => !text.startsWith('"') && /(?<!\\)'/.test(text))).toEqual([]);
});

test.each([
  ['values', 'light'],
  ['values-night', 'dark'],
])('the colours in %s are those of the %s theme', (directoryName, themeName) => {
  const colors = findElements(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`, 'color').map(
    (element) => [element.getAttribute('name').replaceAll('_', '-'), element.textContent],
  );

  expect(Object.fromEntries(colors)).toEqual(tokens[themeName]);
});

test('every font that Gradle copies exists', () => {
  const fontPaths = findCaptures(readProjectFile('android/app/build.gradle'), /"(.+\.ttf)"/g);
  const isInstalled = (fontPath) =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules/@expo-google-fonts', fontPath));

  expect(fontPaths.filter(isInstalled)).toEqual(fontPaths);
  expect(fontPaths).not.toHaveLength(0);
});
