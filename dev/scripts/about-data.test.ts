import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ABOUT_DATA_PATH, buildAboutData } from './about-data';
import { ANDROID_LIBRARIES } from './android-libraries';

test('about.json is current; if not, run `npm run generate-about-data`', () => {
  expect(JSON.parse(readFileSync(ABOUT_DATA_PATH, 'utf8'))).toEqual(buildAboutData());
});

test('an Android library shows its notice and the text of its licence', () => {
  const { packages, paragraphs } = buildAboutData();
  const { paragraphIndexes } = packages.find(({ name }) => name === 'Chaquopy');
  expect(paragraphIndexes.slice(0, 3).map((index) => paragraphs[index])).toEqual([
    'Copyright Chaquo Ltd and contributors',
    'MIT License',
    expect.stringMatching(/^Permission is hereby granted/),
  ]);
});

test.each(['app/build.gradle', 'core/build.gradle.kts'])(
  'every dependency that %s ships has a licence entry',
  (buildFile) => {
    const script = readFileSync(path.join(__dirname, '../../android', buildFile), 'utf8');
    const declarations = script.matchAll(
      /^\s*(?:api|implementation|runtimeOnly)\("([^:"]+:[^:"]+)/gm,
    );
    const modules = [...declarations]
      .map(([, module]) => module)
      .filter((module) => module !== 'com.tapwren:core');
    expect(modules).not.toHaveLength(0);
    expect(ANDROID_LIBRARIES.flatMap((library) => library.modules)).toEqual(
      expect.arrayContaining(modules),
    );
  },
);
