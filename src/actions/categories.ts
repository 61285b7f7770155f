import type { Category } from '../engine/action-definition';
import type { IconName, TileColor } from '../theme/tokens';

/** The title of a category is the text `category.<name>`. */
export const CATEGORY_STYLES: Record<Category, { icon: IconName; color: TileColor }> = {
  ui: { icon: 'pointer', color: 'blue' },
  wait: { icon: 'hourglass', color: 'amber' },
  ocrImage: { icon: 'scan-text', color: 'teal' },
  logic: { icon: 'split', color: 'indigo' },
  variables: { icon: 'braces', color: 'orange' },
  script: { icon: 'terminal', color: 'slate' },
  http: { icon: 'globe', color: 'emerald' },
  filesDocs: { icon: 'file-text', color: 'brown' },
  media: { icon: 'audio-lines', color: 'pink' },
  overlay: { icon: 'layers', color: 'sky' },
  device: { icon: 'smartphone', color: 'green' },
  integrations: { icon: 'plug', color: 'magenta' },
  ai: { icon: 'sparkles', color: 'violet' },
};
