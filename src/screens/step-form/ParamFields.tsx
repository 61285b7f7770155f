import { partition } from 'es-toolkit';
import { useState, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { CollapsibleSection } from '../../components/CollapsibleSection';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { applyDefaults, type ParamDefinition } from '../../engine/param-definition';
import { useTranslate } from '../../hooks/useTranslate';
import { findParamControl } from './controls/control-registry';
import type { ParamFieldsProps } from './controls/param-control';

type NamedParam = [name: string, param: ParamDefinition];

/**
 * Renders a control for each visible parameter, with the advanced ones under "More options".
 * Wrap it in a FormVariablesContext to offer local variables.
 */
export function ParamFields({
  definitions,
  texts,
  values,
  errors = {},
  onChange,
  isNested,
  isInDeclaredOrder = isNested,
  trailingRows = [],
}: ParamFieldsProps): JSX.Element {
  const translate = useTranslate();
  const params = applyDefaults(definitions, values);
  const visibleParams = Object.entries(definitions).filter(
    ([, param]) => param.isVisible?.(params) !== false,
  );
  const [advancedParams, basicParams] = partition(
    visibleParams,
    ([, param]) => param.isAdvanced === true,
  );
  // An element is the subject of its step, so it gets a section of its own.
  const [elementParams, optionParams] = partition(
    basicParams,
    ([, param]) => param.kind === 'element' && !isInDeclaredOrder,
  );
  const [isAdvancedOpen, setIsAdvancedOpen] = useState(() =>
    advancedParams.some(
      ([name, param]) => values[name] !== undefined && values[name] !== param.defaultValue,
    ),
  );
  if (!isAdvancedOpen && advancedParams.some(([name]) => errors[name])) {
    setIsAdvancedOpen(true);
  }

  function renderControl([name, param]: NamedParam): ReactNode {
    const Control = findParamControl(param.kind);
    if (!Control) {
      throw new Error(`No control is registered for kind "${param.kind}" of parameter "${name}".`);
    }
    return (
      <View key={name} testID={`param-${name}`}>
        <Control
          name={name}
          param={param}
          value={values[name] ?? param.defaultValue}
          onChange={(value) => onChange({ [name]: value })}
          label={texts.params?.[name] ?? (param.labelKey ? translate(param.labelKey) : name)}
          hint={texts.hints?.[name]}
          error={errors[name]}
          optionLabels={texts.options?.[name] ?? {}}
          texts={texts}
          params={params}
          onChangeParams={onChange}
          renderFields={(props) => <ParamFields {...props} />}
        />
      </View>
    );
  }

  const optionRows = [...optionParams.map(renderControl), ...trailingRows];
  return (
    <View className={isNested ? '' : 'gap-2.5'}>
      {elementParams.map((namedParam) => (
        <RowGroup key={namedParam[0]}>{renderControl(namedParam)}</RowGroup>
      ))}
      {elementParams.length > 0 && optionRows.length > 0 && (
        <SectionHeading title={translate('form.options')} />
      )}
      {optionRows.length > 0 && <RowGroup>{optionRows}</RowGroup>}
      {advancedParams.length > 0 && (
        <View className={isNested ? 'px-3' : ''}>
          <CollapsibleSection
            title={translate('common.moreOptions')}
            isOpen={isAdvancedOpen}
            onOpenChange={setIsAdvancedOpen}
          >
            <RowGroup className={isNested ? '-mx-3' : ''}>
              {advancedParams.map(renderControl)}
            </RowGroup>
          </CollapsibleSection>
        </View>
      )}
    </View>
  );
}
