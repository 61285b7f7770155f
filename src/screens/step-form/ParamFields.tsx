import type { ReactNode } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { applyDefaults } from '../../engine/param-definition';
import { useTranslate } from '../../hooks/useTranslate';
import { findParamControl } from './controls/control-registry';
import type { ParamFieldsProps } from './controls/param-control';

export function ParamFields({
  definitions,
  texts,
  values,
  errors,
  onChange,
}: ParamFieldsProps): ReactNode {
  const translate = useTranslate();
  const params = applyDefaults(definitions, values);
  return (
    <RowGroup>
      {Object.entries(definitions).map(([name, param]) => {
        const Control = findParamControl(param.kind);
        return Control && param.isVisible?.(params) !== false ? (
          <Control
            key={name}
            name={name}
            param={param}
            value={values[name] ?? param.defaultValue}
            onChange={(value) => onChange({ [name]: value })}
            label={texts.params?.[name] ?? (param.labelKey ? translate(param.labelKey) : name)}
            hint={texts.hints?.[name]}
            error={errors?.[name]}
            optionLabels={texts.options?.[name] ?? {}}
            texts={texts}
            params={params}
            onChangeParams={onChange}
            renderFields={(props) => <ParamFields {...props} />}
          />
        ) : null;
      })}
    </RowGroup>
  );
}
