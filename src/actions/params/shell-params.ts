import { compileSegments, parseTemplate } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { convertToText } from '../../macro/values/conversion';
import { compileScriptTemplate } from '../../shell/script-template';
import { defineParam, type KindOptions } from './define-param';

export interface ShellCommandSettings {
  placeholder?: string;
}

/** Resolves to a script in which each variable is literal text, inside and outside quotes. */
export function defineShellCommandParam(
  options: KindOptions<ShellCommandSettings> = {},
): ParamDefinition<string, ShellCommandSettings> {
  return defineParam('shellCommand', options, {
    compileValue(stored) {
      const template = convertToText(stored);
      const literalParts = [''];
      for (const segment of parseTemplate(template)) {
        literalParts.push(segment.type === 'literal' ? literalParts.pop() + segment.text : '');
      }
      const renderScript = compileScriptTemplate(literalParts);
      const resolveSegments = compileSegments(template);
      return (scope) =>
        renderScript(
          resolveSegments(scope).flatMap((segment) =>
            segment.type === 'value' ? [convertToText(segment.value)] : [],
          ),
        );
    },
  });
}
