import type { JSX } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../hooks/useTranslate';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export interface SearchFieldProps {
  /** The placeholder and the TalkBack label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  /** What lies behind the field. */
  surface?: 'background' | 'card';
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({
  label,
  surface = 'background',
  className = '',
  ...inputProps
}: SearchFieldProps): JSX.Element {
  const translate = useTranslate();
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-control pl-3.5 ${surface === 'card' ? 'bg-field' : 'bg-card'} ${className}`}
    >
      <Icon name="search" color="muted" size={18} />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.4}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          label={translate('common.clearSearch')}
          color="muted"
          iconSize={18}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
