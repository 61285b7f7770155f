import type { Page } from 'playwright-core';

const MAX_SCALED_SIZE = 48;
const MAX_HEADING_SCALE = 1.4;
const MAX_TAB_SCALE = 1.1;

function createScaleRules(selector: string, scale: number): string[] {
  return ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: MAX_SCALED_SIZE },
      (_, size) =>
        `${selector}[style*="${property}: ${size}px"] { ${property}: ${size * scale}px !important }`,
    ),
  );
}

/**
 * Imitates Android's font size setting. The browser ignores maxFontSizeMultiplier, so the limits
 * of Header and TabBar are repeated here and all other text scales fully.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  const rules = [
    ...createScaleRules('', fontScale),
    ...createScaleRules('[role="heading"]', Math.min(fontScale, MAX_HEADING_SCALE)),
    ...createScaleRules('[role="tab"] ', Math.min(fontScale, MAX_TAB_SCALE)),
  ];
  await page.addStyleTag({ content: rules.join('\n') });
}
