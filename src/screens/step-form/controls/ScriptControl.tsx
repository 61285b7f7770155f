import { createContext, useContext, type JSX } from 'react';
import type { CodeSettings } from '../../../actions/params';
import { CodeEditor } from '../../../components/values/CodeEditor';
import { convertToText } from '../../../macro/values/conversion';
import { formatVariableAccess } from '../../../script/script-variables';
import type { TrialOutcome } from '../step-trial';
import { findSingleExpression } from '../templates/template-editing';
import { VariableButton } from '../templates/VariableButton';
import { ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';

/** The outcome of "Test this step", until the form changes. */
export const TestOutcomeContext = createContext<TrialOutcome | undefined>(undefined);

export function ScriptControl(control: ParamControlProps<CodeSettings>): JSX.Element {
  const { label, value, onChange } = control;
  const { language } = control.param.settings;
  const outcome = useContext(TestOutcomeContext);
  const error = control.error ?? (outcome?.errorLine ? outcome.message : undefined);
  return (
    <ControlField control={{ ...control, error }}>
      <CodeEditor
        label={label}
        language={language}
        value={convertToText(value ?? '')}
        onChangeText={onChange}
        isInvalid={Boolean(error)}
        errorLine={outcome?.errorLine}
        renderTools={(insertText) => (
          <VariableButton
            label={label}
            onInsert={(template) =>
              insertText(
                formatVariableAccess(findSingleExpression(template) ?? '', language === 'python'),
              )
            }
          />
        )}
      />
    </ControlField>
  );
}
