import { useState, type JSX } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export interface NameSheetProps {
  title: string;
  initialName?: string;
  existingNames: string[];
  onSubmit(name: string): void;
  onClose(): void;
}

/** Asks for the unique name of a field or a column. It is open while it is mounted. */
export function NameSheet({
  title,
  initialName = '',
  existingNames,
  onSubmit,
  onClose,
}: NameSheetProps): JSX.Element {
  const translate = useTranslate();
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const isDuplicate = name !== initialName && existingNames.includes(name);
  const isValid = name !== '' && !isDuplicate;

  function submitName(): void {
    if (isValid) {
      onClose();
      onSubmit(name);
    }
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={translate('common.done')}
          isDisabled={!isValid}
          onPress={submitName}
          className="flex-1"
        />
      }
    >
      <TextField
        label={translate('values.name')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        error={isDuplicate ? translate('values.duplicateName') : undefined}
        isMono
        autoFocus
      />
    </Sheet>
  );
}
