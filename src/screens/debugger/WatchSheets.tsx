import { useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { ValueEditor } from '../../components/values/ValueEditor';
import { ValueViewer } from '../../components/values/ValueViewer';
import type { DebugVariable } from '../../editor/debug-snapshot';
import { compileExpression } from '../../engine/expressions/expression';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { getValueType, VALUE_CONVERTERS } from '../../macro/values/conversion';
import type { DebugSnapshot } from './useDebugRun';

export interface VariableSheetProps {
  variable: DebugVariable;
  snapshot: DebugSnapshot;
  onClose(): void;
}

/** Shows a variable in full, and edits it while the run is paused. */
export function VariableSheet(props: VariableSheetProps): JSX.Element {
  const translate = useTranslate();
  const { variable, snapshot, onClose } = props;
  const isAssignable = variable.scope !== 'context' && snapshot.isActive;
  if (isAssignable && snapshot.pause && !variable.isRedacted) {
    return <VariableEditSheet {...props} />;
  }
  const hint = translate(variable.isRedacted ? 'debugger.secretHint' : 'debugger.editHint');
  return (
    <Sheet
      isOpen
      title={variable.name}
      subtitle={isAssignable ? hint : undefined}
      onClose={onClose}
    >
      <ValueViewer value={variable.value} />
    </Sheet>
  );
}

function VariableEditSheet({ variable, snapshot, onClose }: VariableSheetProps): JSX.Element {
  const translate = useTranslate();
  const [value, setValue] = useState(variable.value);
  const [error, setError] = useState<string>();
  const type = getValueType(variable.value);
  const isPersistent = variable.scope === 'global' && snapshot.run.mode !== 'dry';

  function submitValue(): void {
    try {
      snapshot.setVariable(variable.name, VALUE_CONVERTERS[type](value));
      onClose();
    } catch (cause) {
      setError(getErrorMessage(cause));
    }
  }

  return (
    <Sheet
      isOpen
      title={variable.name}
      subtitle={isPersistent ? translate('debugger.globalHint') : translate(`valueType.${type}`)}
      onClose={onClose}
      footer={
        <Button label={translate('debugger.setValue')} onPress={submitValue} className="flex-1" />
      }
    >
      <Field label={translate('debugger.value')} error={error}>
        <ValueEditor
          label={translate('debugger.value')}
          type={type}
          value={value}
          onChange={setValue}
          isInvalid={error !== undefined}
        />
      </Field>
    </Sheet>
  );
}

export interface AddWatchSheetProps {
  onAdd(source: string): void;
  onClose(): void;
}

export function AddWatchSheet({ onAdd, onClose }: AddWatchSheetProps): JSX.Element {
  const translate = useTranslate();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const source = text.trim().replace(/^\{\{(.*)\}\}$/, '$1');

  function submitWatch(): void {
    try {
      compileExpression(source);
      onAdd(source);
      onClose();
    } catch (cause) {
      setError(getErrorMessage(cause));
    }
  }

  return (
    <Sheet
      isOpen
      title={translate('debugger.watch.add')}
      onClose={onClose}
      footer={
        <Button
          label={translate('common.add')}
          isDisabled={source === ''}
          onPress={submitWatch}
          className="flex-1"
        />
      }
    >
      <TextField
        label={translate('debugger.watch.label')}
        hint={translate('debugger.watch.hint')}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitWatch}
        isMono
        autoFocus
      />
    </Sheet>
  );
}
