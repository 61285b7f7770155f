import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useTranslate } from '../hooks/useTranslate';
import type { TranslationKey } from '../i18n/translation-key';
import type { IconName } from '../theme/tokens';
import type { TabParamList } from './route-types';

const TAB_ITEMS: Record<keyof TabParamList, { icon: IconName; labelKey: TranslationKey }> = {
  Macros: { icon: 'workflow', labelKey: 'tabs.macros' },
  Logs: { icon: 'rotate-ccw-clock', labelKey: 'tabs.logs' },
  Variables: { icon: 'braces', labelKey: 'tabs.variables' },
  Integrations: { icon: 'plug', labelKey: 'tabs.integrations' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): JSX.Element | null {
  const translate = useTranslate();
  if (useKeyboardHeight() > 0) {
    return null;
  }
  return (
    <View
      className="border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center px-1">
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TAB_ITEMS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'link' : 'muted';
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={translate(labelKey)}
              aria-selected={isSelected}
              onPress={() => {
                // useScrollToTop listens for this event.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name, route.params);
              }}
              className="shrink grow items-center gap-0.5 py-2 active:opacity-70"
            >
              <View
                className={`h-[30px] w-14 items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-primary-soft' : 'bg-transparent'}`}
              >
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant="label"
                weight="medium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {translate(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
