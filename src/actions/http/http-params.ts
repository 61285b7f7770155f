import { compileJsonTemplate } from '../../engine/expressions/json-template';
import { compileSegments, compileStoredValue } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { UserError } from '../../i18n/user-error';
import { convertToJson, convertToText } from '../../macro/values/conversion';
import { joinUrlSegments, parseUrl } from '../../network/url';
import { defineParam, type KindOptions, type TextSettings } from '../params';

export interface UrlSettings extends TextSettings {
  /** Accepted schemes; the first is the default. `https` and `http` when omitted. */
  schemes?: string[];
}

/** Resolves to an absolute address in which variables are percent-encoded. */
export function defineUrlParam(
  options: KindOptions<UrlSettings> = {},
): ParamDefinition<string, UrlSettings> {
  const settings: KindOptions<UrlSettings> = {
    isIdentifier: true,
    placeholder: 'https://',
    labelKey: 'network.param.url',
    ...options,
  };
  return defineParam('text', settings, {
    compileValue(stored) {
      const resolveSegments = compileSegments(convertToText(stored));
      return (scope) => parseUrl(joinUrlSegments(resolveSegments(scope)), options.schemes).href;
    },
    // A query or user information can hold a token, and a sentence is stored in the log.
    formatValue: (stored) => convertToText(stored).replace(/^\w+:\/\/([^/]*@)?|[?#][^]*$/g, ''),
  });
}

/** A body that its action reads as text or as JSON, depending on another parameter. */
export interface BodyTemplate {
  readText(): string;
  readJsonText(): string;
}

export function defineBodyParam(options: KindOptions = {}): ParamDefinition<BodyTemplate> {
  return defineParam('httpBody', options, {
    compileValue(stored) {
      const resolveText = compileStoredValue(stored);
      const resolveJson = compileJsonTemplate(stored);
      return (scope): BodyTemplate => ({
        readText: () => convertToText(resolveText(scope)),
        readJsonText() {
          const json = resolveJson(scope);
          // Text is checked and sent as written, because parsing would round long integers.
          convertToJson(json);
          return typeof json === 'string' ? json : JSON.stringify(json);
        },
      });
    },
  });
}

/** The SHA-256 of a certificate that the user approved for the `url` parameter's host. */
export function defineFingerprintParam(options: KindOptions = {}): ParamDefinition<string> {
  return defineParam('certificateFingerprint', options, {
    parseValue(value) {
      const digits = convertToText(value).replace(/[\s:]/g, '').toUpperCase();
      if (!/^[\dA-F]{64}$/.test(digits)) {
        throw new UserError('network.error.invalidFingerprint');
      }
      return digits.replace(/..(?!$)/g, '$&:');
    },
  });
}
