import { useState, type JSX } from 'react';
import { useTranslate } from '../hooks/useTranslate';
import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { ListRow, type ListRowProps } from './ListRow';
import { Text } from './Text';

export interface SelectRowProps<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tileColor' | 'isDisabled'
> {
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Shown while value matches no option. */
  placeholder?: string;
  error?: string;
}

/** A row that shows the chosen option and opens a ChoiceSheet. */
export function SelectRow<Value>({
  options,
  value,
  onChange,
  placeholder,
  error,
  ...rowProps
}: SelectRowProps<Value>): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow
        {...rowProps}
        value={selectedOption?.label ?? placeholder ?? translate('common.notSet')}
        hasChevron
        onPress={() => setIsOpen(true)}
      >
        {error ? (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        ) : null}
      </ListRow>
      <ChoiceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={rowProps.title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
