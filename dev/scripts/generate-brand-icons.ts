/** Copies the paths and colours of the icons that connectors use out of simple-icons. */
import { writeFileSync } from 'node:fs';
import * as simpleIcons from 'simple-icons';
import { CONNECTORS } from '../../src/integrations/catalog';

const slugs = new Set(CONNECTORS.map(({ icon }) => icon));
const icons = Object.values(simpleIcons)
  .filter((icon): icon is simpleIcons.SimpleIcon => 'slug' in icon && slugs.has(icon.slug))
  .map(({ slug, hex, path }) => [slug, { color: `#${hex}`, path }]);

writeFileSync(
  'src/integrations/brand-icons.json',
  `${JSON.stringify(Object.fromEntries(icons), null, 2)}\n`,
);
