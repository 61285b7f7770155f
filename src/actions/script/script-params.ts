import type { ParamDefinition } from '../../engine/param-definition';
import { convertToText } from '../../macro/values/conversion';
import { RESERVED_NAMES, VARIABLE_NAME_PATTERN } from '../../macro/values/value';
import type { ScriptLanguage } from '../../platform/script';
import { listScriptVariables } from '../../script/script-variables';
import { defineCodeParam, defineTimeoutParam, type CodeSettings } from '../params';

export const timeoutSeconds = defineTimeoutParam({ defaultValue: 30, isAdvanced: true });

function isUserVariable(name: string): boolean {
  return VARIABLE_NAME_PATTERN.test(name) && !RESERVED_NAMES.includes(name);
}

/** Tells the editor which variables the script reads and creates. */
export function defineScriptParam(language: ScriptLanguage): ParamDefinition<string, CodeSettings> {
  return {
    ...defineCodeParam({ language, labelKey: 'script.param.code' }),
    kind: 'script',
    listReferences: (stored) => ({
      required: [],
      optional: listScriptVariables(convertToText(stored), language).usedNames.filter(
        isUserVariable,
      ),
    }),
    listAssignedNames: (stored) =>
      listScriptVariables(convertToText(stored), language).assignedNames.filter(isUserVariable),
  };
}
