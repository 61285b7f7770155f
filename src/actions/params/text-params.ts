import { compilePattern, escapePattern } from '../../engine/expressions/pattern';
import { compileSegments, hasTemplate } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { translate } from '../../i18n/i18n';
import { convertToText } from '../../macro/values/conversion';
import { previewValue } from '../../macro/values/value-preview';
import { defineParam, describeTemplate, type KindOptions } from './define-param';

export interface TextSettings {
  isMultiline?: boolean;
  /** An address, name or id: monospaced, without autocorrection, and not quoted in the sentence. */
  isIdentifier?: boolean;
  /** A text that another app shows, so the control offers to pick it there. */
  isScreenText?: boolean;
  placeholder?: string;
  /** Common values that the control offers. */
  suggestions?: string[];
}

export function defineTextParam(
  options: KindOptions<TextSettings> = {},
): ParamDefinition<string, TextSettings> {
  return defineParam('text', options, {
    parseValue: convertToText,
    formatValue(stored) {
      const text = previewValue(stored, 80).replace(/\n/g, ' ');
      return options.isIdentifier ? text : translate('param.quoted', { text });
    },
  });
}

export interface CodeSettings {
  language: 'javascript' | 'python' | 'shell' | 'sql' | 'json' | 'graphql' | 'markup' | 'plain';
}

/** Source code that is used as written: `{{` has no meaning in it. */
export function defineCodeParam(
  options: KindOptions<CodeSettings>,
): ParamDefinition<string, CodeSettings> {
  return defineParam('code', options, {
    compileValue: (stored) => () => convertToText(stored),
    describeValue: (stored) => [
      { type: 'value', text: previewValue(convertToText(stored).trim().split('\n')[0] ?? '', 60) },
    ],
    listReferences: () => ({ required: [], optional: [] }),
  });
}

export interface PatternSettings {
  /** The parameter that holds the searched text. The control highlights matches in it. */
  subjectParamName?: string;
}

/** Resolves to the source for compilePattern, in which variables match literally. */
export function definePatternParam(
  options: KindOptions<PatternSettings> = {},
): ParamDefinition<string, PatternSettings> {
  return defineParam('pattern', options, {
    compileValue(stored) {
      const source = convertToText(stored);
      const resolveSegments = compileSegments(source);
      if (!hasTemplate(source)) {
        compilePattern(source);
      }
      return (scope) =>
        resolveSegments(scope)
          .map((segment) =>
            segment.type === 'literal' ? segment.text : escapePattern(convertToText(segment.value)),
          )
          .join('');
    },
  });
}

/** A password, token or key. Its control stores a `{{secret.name}}` reference, never the value. */
export function defineSecretParam(options: KindOptions = {}): ParamDefinition<string> {
  return defineParam('secret', options, {
    parseValue: convertToText,
    describeValue: (stored) =>
      hasTemplate(stored)
        ? describeTemplate(stored).filter((part) => part.type === 'variable')
        : [{ type: 'value', text: '••••••' }],
  });
}
