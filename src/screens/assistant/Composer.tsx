import type { JSX, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { BareTextInput } from '../../components/BareTextInput';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';

/** Leaves most of the prompt's token budget to the definitions. */
const MAX_MESSAGE_LENGTH = 1000;
const MAX_LINE_COUNT = 4;

export interface ComposerProps {
  inputRef: Ref<TextInput>;
  text: string;
  isRefining: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Set while a request is pending. Stop then replaces Send. */
  onStop?: () => void;
}

export function Composer({
  inputRef,
  text,
  isRefining,
  onChangeText,
  onSend,
  onStop,
}: ComposerProps): JSX.Element {
  const translate = useTranslate();
  const placeholderLineCount = useIsLargeText() ? 2 : 1;
  const label = translate(isRefining ? 'assistant.changePlaceholder' : 'assistant.placeholder');
  return (
    <View className="flex-1 flex-row items-end gap-2">
      <View className="min-h-12 flex-1 flex-row items-center rounded-[24px] bg-card px-1">
        <BareTextInput
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          multiline
          numberOfLines={text === '' ? placeholderLineCount : MAX_LINE_COUNT}
          maxLength={MAX_MESSAGE_LENGTH}
          editable={!onStop}
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      <IconButton
        variant="primary"
        iconSize={onStop && 16}
        icon={onStop ? 'square' : 'arrow-up'}
        label={translate(onStop ? 'common.stop' : 'assistant.send')}
        isDisabled={!onStop && text.trim() === ''}
        onPress={onStop ?? onSend}
      />
    </View>
  );
}
