import { useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useConfirmDiscard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/user-error';
import { VARIABLE_NAME_PATTERN } from '../../macro/values/value';

export interface SecretSheetProps {
  /** The secret whose value is replaced. Without it the sheet creates one. */
  existingName?: string;
  initialValue?: string;
  onSaved?(name: string): void;
  onDelete?(): void;
  onClose(): void;
}

/** Writes a secret to the keystore and never reads one. It is open while it is mounted. */
export function SecretSheet({
  existingName,
  initialValue = '',
  onSaved,
  onDelete,
  onClose,
}: SecretSheetProps): JSX.Element {
  const translate = useTranslate();
  const { secrets } = useRuntime();
  const confirmDiscard = useConfirmDiscard();
  const [nameText, setNameText] = useState(existingName ?? '');
  const [value, setValue] = useState(initialValue);
  const [errors, setErrors] = useState<{ name?: string; value?: string }>({});

  async function saveSecret(): Promise<void> {
    const name = nameText.trim();
    try {
      if (!VARIABLE_NAME_PATTERN.test(name)) {
        setErrors({ name: translate('error.invalidVariableName') });
      } else if (!existingName && (await secrets.listNames()).includes(name)) {
        setErrors({ name: translate('values.duplicateName') });
      } else {
        await secrets.setSecret(name, value);
        onClose();
        onSaved?.(name);
      }
    } catch (error) {
      setErrors({ value: getErrorMessage(error) });
    }
  }

  async function closeSheet(): Promise<void> {
    if (value === initialValue || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={existingName ?? translate('secrets.new')}
      onClose={closeSheet}
      footer={
        <>
          {onDelete && (
            <Button
              variant="danger"
              label={translate('common.delete')}
              onPress={onDelete}
              className="flex-1"
            />
          )}
          <Button label={translate('common.save')} onPress={saveSecret} className="flex-1" />
        </>
      }
    >
      <Text variant="caption" color="muted">
        {translate('secrets.explanation')}
      </Text>
      {!existingName && (
        <TextField
          label={translate('values.name')}
          placeholder="bankPassword"
          value={nameText}
          onChangeText={(text) => {
            setNameText(text);
            setErrors({});
          }}
          error={errors.name}
          isMono
          autoFocus
        />
      )}
      <TextField
        label={translate(existingName ? 'secrets.newValue' : 'secrets.value')}
        value={value}
        onChangeText={setValue}
        error={errors.value}
        importantForAutofill="no"
        isSecure
      />
    </Sheet>
  );
}
