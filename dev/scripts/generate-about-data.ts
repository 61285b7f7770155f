/** Usage: npm run generate-about-data, after a change of the version or the dependencies. */
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { ABOUT_DATA_PATH, buildAboutData } from './about-data';

async function writeAboutData(): Promise<void> {
  const options = { ...(await resolveConfig(ABOUT_DATA_PATH)), filepath: ABOUT_DATA_PATH };
  writeFileSync(ABOUT_DATA_PATH, await format(JSON.stringify(buildAboutData()), options));
}

void writeAboutData();
