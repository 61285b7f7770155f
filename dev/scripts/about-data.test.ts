import { readFileSync } from 'node:fs';
import { ABOUT_DATA_PATH, buildAboutData } from './about-data';

test('about.json is current; if not, run `npm run generate-about-data`', () => {
  expect(JSON.parse(readFileSync(ABOUT_DATA_PATH, 'utf8'))).toEqual(buildAboutData());
});
