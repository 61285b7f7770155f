import type { TokenStream } from 'prismjs';
import type { CodeSettings } from '../../actions/params';
import type { ColorToken } from '../../theme/tokens';

export type CodeLanguage = CodeSettings['language'];

export interface CodeSpan {
  text: string;
  color: ColorToken;
}

/** The texts of the returned spans add up to code. */
export type HighlightCode = (code: string, language: CodeLanguage) => CodeSpan[];

const TOKEN_COLORS: Record<string, ColorToken> = {
  comment: 'muted',
  keyword: 'link',
  tag: 'link',
  property: 'link',
  string: 'success',
  'triple-quoted-string': 'success',
  'attr-value': 'success',
  regex: 'success',
  number: 'warning',
  boolean: 'warning',
  null: 'warning',
  function: 'variable',
  builtin: 'variable',
  variable: 'variable',
};

function flattenTokens(stream: TokenStream, color: ColorToken): CodeSpan[] {
  if (typeof stream === 'string') {
    return [{ text: stream, color }];
  }
  return Array.isArray(stream)
    ? stream.flatMap((token) => flattenTokens(token, color))
    : flattenTokens(stream.content, TOKEN_COLORS[stream.type] ?? color);
}

export async function loadHighlighter(): Promise<HighlightCode> {
  // The grammars register on the global that the core defines, so they load after it.
  const { default: Prism } = await import('prismjs');
  await Promise.all([
    import('prismjs/components/prism-python'),
    import('prismjs/components/prism-bash'),
    import('prismjs/components/prism-sql'),
    import('prismjs/components/prism-json'),
    import('prismjs/components/prism-graphql'),
  ]);
  return (code, language) =>
    flattenTokens(Prism.tokenize(code, Prism.languages[language] ?? {}), 'text');
}
