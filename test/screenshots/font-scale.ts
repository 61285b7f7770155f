import type { Page } from 'playwright-core';

const MAX_SCALED_SIZE = 48;

/** React Native for Web drops maxFontSizeMultiplier, so the limit is read from React's fiber. */
const LIMIT_SCRIPT = `
  function applyLimits() {
    for (const element of document.querySelectorAll('[style*="font-size"]')) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        const limit = props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        if (limit) element.style.setProperty('--max-font-scale', limit);
      }
    }
  }
  applyLimits();
  new MutationObserver(applyLimits).observe(document.body, { childList: true, subtree: true });`;

/** Imitates Android's font size setting, including each text's maxFontSizeMultiplier. */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  const scale = `min(${fontScale}, var(--max-font-scale, ${fontScale}))`;
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: MAX_SCALED_SIZE },
      (_, size) =>
        `[style*="${property}: ${size}px"] { ${property}: calc(${size}px * ${scale}) !important }`,
    ),
  );
  await page.addStyleTag({ content: rules.join('\n') });
  await page.addScriptTag({ content: LIMIT_SCRIPT });
}
