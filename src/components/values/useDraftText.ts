import { useState } from 'react';
import { convertToText } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';

/** Shows what the user typed, such as "1,50", for as long as it parses to the current value. */
export function useDraftText(
  value: Value | undefined,
  parseText: (text: string) => Value,
  onChange: (value: Value) => void,
): [text: string, setText: (text: string) => void] {
  const [draft, setDraft] = useState<{ text: string; value: Value }>();
  function setText(text: string): void {
    const parsedValue = parseText(text);
    setDraft({ text, value: parsedValue });
    onChange(parsedValue);
  }
  return [draft && draft.value === value ? draft.text : convertToText(value ?? ''), setText];
}
