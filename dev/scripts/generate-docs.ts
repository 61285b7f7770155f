/** Writes the generated pages under docs/. With --check, fails when any of them is stale. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildActionPages } from './docs/action-pages';
import { buildIntegrationPages } from './docs/integration-pages';

const pages = new Map([...buildActionPages(), ...buildIntegrationPages()]);

if (process.argv.includes('--check')) {
  const stalePaths = [...pages]
    .filter(([pagePath, text]) => !existsSync(pagePath) || readFileSync(pagePath, 'utf8') !== text)
    .map(([pagePath]) => pagePath);
  if (stalePaths.length > 0) {
    throw new Error(`Stale pages: ${stalePaths.join(', ')}. Run \`npm run generate-docs\`.`);
  }
} else {
  for (const [pagePath, text] of pages) {
    mkdirSync(path.dirname(pagePath), { recursive: true });
    writeFileSync(pagePath, text);
  }
}
