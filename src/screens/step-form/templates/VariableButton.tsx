import { useState, type JSX } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useTranslate } from '../../../hooks/useTranslate';
import { VariableSheet } from './VariableSheet';

export interface VariableButtonProps {
  /** The label of the field that receives the variable. */
  label: string;
  /** Receives a template, such as `{{row.price}}`. */
  onInsert(template: string): void;
  className?: string;
}

export function VariableButton({ label, onInsert, className }: VariableButtonProps): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="braces"
        label={translate('form.insertVariableInto', { label })}
        color="link"
        iconSize={18}
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && <VariableSheet onInsert={onInsert} onClose={() => setIsOpen(false)} />}
    </>
  );
}
