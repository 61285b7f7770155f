import { chunk } from 'es-toolkit';
import iconNodes from 'lucide-static/icon-nodes.json';
import { useState, type JSX } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';
import { POSITION_NAMES } from '../../../overlay/overlay-positions';
import type { IconName } from '../../../theme/tokens';
import { FixedOrVariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

const MAX_MATCH_COUNT = 40;
const ICON_NAMES = Object.keys(iconNodes) as IconName[];
// prettier-ignore
const SUGGESTED_ICONS: IconName[] = [
  'play', 'pause', 'zap', 'pointer', 'check', 'plus', 'repeat', 'send', 'copy', 'camera', 'mic', 'star',
  'house', 'bell',
];

export function IconControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const searchText = query.trim().toLowerCase().replace(/\s+/g, '-');
  const unlistedIcons = ICON_NAMES.filter(
    (name) => name === control.value && !SUGGESTED_ICONS.includes(name),
  );
  const names = searchText
    ? ICON_NAMES.filter((name) => name.includes(searchText)).slice(0, MAX_MATCH_COUNT)
    : [...unlistedIcons, ...SUGGESTED_ICONS];
  return (
    <FixedOrVariableField control={control}>
      <SearchField
        label={translate('overlay.searchIcons')}
        surface="card"
        value={query}
        onChangeText={setQuery}
      />
      {names.length === 0 && <Text color="muted">{translate('common.noMatches', { query })}</Text>}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 6 }}
      >
        {names.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === control.value}
            onPress={() => control.onChange(name)}
            className={`h-12 w-12 items-center justify-center rounded-control active:opacity-70 ${name === control.value ? 'bg-primary' : 'bg-field'}`}
          >
            <Icon name={name} color={name === control.value ? 'on-primary' : 'text'} />
          </Pressable>
        ))}
      </ScrollView>
    </FixedOrVariableField>
  );
}

/** The screen as a 3 by 3 grid. */
export function PositionControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const selectedName = POSITION_NAMES.find((name) => name === control.value);
  return (
    <FixedOrVariableField control={control}>
      <View className="flex-row items-center gap-4">
        <View role="radiogroup" aria-label={control.label} className="rounded-control bg-field">
          {chunk(POSITION_NAMES, 3).map((names) => (
            <View key={names[0]} className="flex-row">
              {names.map((name) => (
                <Pressable
                  key={name}
                  role="radio"
                  aria-label={translate(`overlay.position.${name}`)}
                  aria-checked={name === selectedName}
                  onPress={() => control.onChange(name)}
                  className="h-12 w-12 items-center justify-center active:opacity-70"
                >
                  <View
                    className={
                      name === selectedName
                        ? 'h-7 w-7 rounded-lg bg-primary'
                        : 'h-2 w-2 rounded-full bg-faint'
                    }
                  />
                </Pressable>
              ))}
            </View>
          ))}
        </View>
        <View className="flex-1 gap-1">
          {selectedName && (
            <Text weight="semibold">{translate(`overlay.position.${selectedName}`)}</Text>
          )}
          <Text variant="caption" color="muted">
            {translate('overlay.position.hint')}
          </Text>
        </View>
      </View>
    </FixedOrVariableField>
  );
}
