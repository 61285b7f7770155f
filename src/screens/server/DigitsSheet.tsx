import { useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';

export interface DigitsSheetProps {
  title: string;
  label: string;
  hint: string;
  initialText: string;
  maxLength: number;
  /** A button that fills the field. */
  generator?: { label: string; createText(): string };
  /** A rejection is shown beside the field. */
  onSave(text: string): Promise<void>;
  onClose(): void;
}

/** Edits the port or the PIN. Mount it while it is open. */
export function DigitsSheet({
  title,
  label,
  hint,
  initialText,
  maxLength,
  generator,
  onSave,
  onClose,
}: DigitsSheetProps): JSX.Element {
  const translate = useTranslate();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function saveText(): void {
    onSave(text).then(onClose, (error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={title}
      footer={<Button label={translate('common.save')} onPress={saveText} className="flex-1" />}
    >
      <TextField
        label={label}
        hint={hint}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveText}
        keyboardType="number-pad"
        maxLength={maxLength}
        isMono
        autoFocus
      />
      {generator && (
        <Button
          variant="soft"
          icon="dices"
          label={generator.label}
          onPress={() => changeText(generator.createText())}
        />
      )}
    </Sheet>
  );
}
