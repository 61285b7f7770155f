import { escapeUTF8 } from 'entities/escape';
import { Marked } from 'marked';

const SAFE_URL_PATTERN = /^(?:(?:https?|mailto|tel):|[^:&]*(?:[/?#]|$))/i;

/** Unless isHtmlKept, HTML in the source stays text and links keep only harmless schemes. */
export function convertMarkdown(
  source: string,
  options: { isHtmlKept: boolean; areLineBreaksKept: boolean },
): string {
  const marked = new Marked({ breaks: options.areLineBreaksKept });
  if (!options.isHtmlKept) {
    marked.use({
      tokenizer: { html: () => undefined, tag: () => undefined },
      renderer: { html: ({ text }) => escapeUTF8(text) },
      walkTokens(token) {
        if (
          (token.type === 'link' || token.type === 'image') &&
          !SAFE_URL_PATTERN.test(token.href)
        ) {
          token.href = '';
        }
      },
    });
  }
  return marked.parse(source, { async: false }).trimEnd();
}
