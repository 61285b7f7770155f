import { attempt } from 'es-toolkit';
import { useCallback, useRef, useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SelectRow } from '../../components/SelectRow';
import { useSnackbar } from '../../components/Snackbar';
import { TextField } from '../../components/TextField';
import { convertOrReset, VALUE_TYPE_ICONS } from '../../components/values/value-editing';
import { ValueEditor } from '../../components/values/ValueEditor';
import { validateVariableName } from '../../engine/variables/variable-store';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/user-error';
import { getValueType, VALUE_CONVERTERS } from '../../macro/values/conversion';
import { VALUE_TYPES, type Value, type ValueType } from '../../macro/values/value';
import { copyValue } from '../../macro/values/value-copy';
import type { RouteProps } from '../../navigation/route-types';
import { useVariableUsage } from './useVariableUsage';

/** Creates a global variable, or edits the one that the route names. */
export function VariableScreen({ route, navigation }: RouteProps<'Variable'>): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const { globals } = useRuntime();
  const { listMacros, confirmDeletion, confirmRenaming } = useVariableUsage();
  const oldName = route.params.name;
  // A copy, because a running macro changes lists in place.
  const [initialValue] = useState(() => copyValue(globals.store.findValue(oldName ?? '') ?? ''));
  const [nameText, setNameText] = useState(oldName ?? '');
  const [type, setType] = useState(getValueType(initialValue));
  const [value, setValue] = useState<Value>(initialValue);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const valuesByType = useRef<Partial<Record<ValueType, Value>>>({});
  /** The name in the store. It differs from oldName after a save that could not be written. */
  const [storedName, setStoredName] = useState(oldName);
  const name = nameText.trim();
  const isValueChanged = value !== initialValue;
  const releaseGuard = useUnsavedChangesGuard(name !== (oldName ?? '') || isValueChanged);
  const { data: macros = [] } = useAsyncData(
    useCallback(async () => (oldName ? listMacros(oldName) : []), [listMacros, oldName]),
  );

  const [invalidNameError] = attempt(() => validateVariableName(name));
  const isDuplicate = name !== storedName && globals.store.findValue(name) !== undefined;
  const duplicateError = isDuplicate ? translate('values.duplicateName') : undefined;
  const nameError = invalidNameError ? getErrorMessage(invalidNameError) : duplicateError;
  const [conversionError, finalValue] = attempt(() => VALUE_CONVERTERS[type](value));

  /** Going back to an earlier type restores what was entered for it. */
  function changeType(newType: ValueType): void {
    valuesByType.current[type] = value;
    setType(newType);
    setValue(valuesByType.current[newType] ?? convertOrReset(value, newType));
  }

  /** applyChange returns false when the user cancels. */
  async function commitChange(applyChange: () => Promise<boolean>): Promise<void> {
    try {
      if (await applyChange()) {
        await globals.flush();
        releaseGuard();
        navigation.goBack();
      }
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  async function saveVariable(): Promise<boolean> {
    setAreErrorsShown(true);
    const isRenamed = storedName !== undefined && storedName !== name;
    if (nameError || conversionError || (isRenamed && !(await confirmRenaming(storedName)))) {
      return false;
    }
    // An untouched value must not undo what a macro has written since this screen opened.
    const currentValue = isValueChanged ? undefined : globals.store.findValue(storedName ?? '');
    globals.store.setValue(name, currentValue ?? finalValue);
    if (isRenamed) {
      globals.store.deleteValue(storedName);
    }
    setStoredName(name);
    return true;
  }

  async function deleteVariable(): Promise<boolean> {
    const isConfirmed = storedName !== undefined && (await confirmDeletion(storedName));
    if (isConfirmed) {
      globals.store.deleteValue(storedName);
    }
    return isConfirmed;
  }

  const valueError =
    areErrorsShown && conversionError ? getErrorMessage(conversionError) : undefined;
  return (
    <Screen
      header={
        <Header
          variant="close"
          title={oldName ?? translate('variables.new')}
          subtitle={translate('variables.sharedByAll')}
          actions={
            oldName && (
              <IconButton
                icon="trash"
                label={translate('common.delete')}
                color="danger"
                onPress={() => commitChange(deleteVariable)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={translate('common.save')}
          onPress={() => commitChange(saveVariable)}
          className="flex-1"
        />
      }
    >
      <RowGroup>
        <RowContent>
          <TextField
            label={translate('values.name')}
            placeholder="lastReading"
            value={nameText}
            onChangeText={setNameText}
            error={areErrorsShown || name !== '' ? nameError : undefined}
            autoFocus={!oldName}
            isMono
          />
        </RowContent>
        <SelectRow
          title={translate('variables.type')}
          options={VALUE_TYPES.map((option) => ({
            value: option,
            label: translate(`valueType.${option}`),
            description: translate(`variables.typeDescription.${option}`),
            icon: VALUE_TYPE_ICONS[option],
          }))}
          value={type}
          onChange={changeType}
        />
        <RowContent>
          <Field label={translate('variables.value')} error={valueError}>
            <ValueEditor
              label={translate('variables.value')}
              type={type}
              value={value}
              onChange={setValue}
              isInvalid={Boolean(valueError)}
            />
          </Field>
        </RowContent>
      </RowGroup>
      {macros.length > 0 && (
        <>
          <SectionHeading title={translate('variables.usedBy')} />
          <RowGroup>
            {macros.map((macro) => (
              <ListRow
                key={macro.id}
                icon={macro.icon}
                tileColor={macro.color}
                title={macro.name}
                hasChevron
                onPress={() => navigation.navigate('Editor', { macroId: macro.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
