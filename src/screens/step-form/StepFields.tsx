import type { JSX } from 'react';
import { RowContent } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { TextField } from '../../components/TextField';
import { hasErrorOutlet, type ActionDefinition } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { ErrorPolicy, StepParams } from '../../macro/macro';
import { convertToText } from '../../macro/values/conversion';
import { ParamFields } from './ParamFields';

export interface StepFieldsProps {
  action: ActionDefinition;
  params: StepParams;
  errors: Record<string, string>;
  onChange(changes: StepParams): void;
}

/** An action's parameters, followed by "Save result as" and "If it fails". */
export function StepFields({ action, params, errors, onChange }: StepFieldsProps): JSX.Element {
  const translate = useTranslate();
  const { globals } = useRuntime();
  const outputName = convertToText(params.outputName ?? '');
  const isGlobalOutput = globals.store.findValue(outputName) !== undefined;
  const policies: ErrorPolicy[] = hasErrorOutlet(action)
    ? ['fail', 'continue', 'else']
    : ['fail', 'continue'];

  const outputRow = action.output && (
    <RowContent key="outputName">
      <TextField
        label={translate('form.saveResultAs')}
        placeholder={translate('form.resultNotSaved')}
        value={outputName}
        onChangeText={(text) => onChange({ outputName: text.trim() })}
        hint={isGlobalOutput ? translate('form.replacesGlobal') : undefined}
        error={errors.outputName}
        isMono
      />
    </RowContent>
  );
  const errorPolicyRow = action.canFail !== false && (
    <SelectRow
      key="onError"
      title={translate('form.onError')}
      options={policies.map((policy) => ({
        value: policy,
        label: translate(`form.onError.${policy}`),
        description: translate(`form.onError.${policy}Description`),
      }))}
      value={policies.find((policy) => policy === params.onError) ?? 'fail'}
      onChange={(onError) => onChange({ onError })}
    />
  );

  return (
    <ParamFields
      definitions={action.params}
      texts={action.getTexts()}
      values={params}
      errors={errors}
      onChange={onChange}
      trailingRows={[outputRow, errorPolicyRow].filter(Boolean)}
    />
  );
}
