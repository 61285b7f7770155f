import { chunk, countBy } from 'es-toolkit';
import type { JSX } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CATEGORY_STYLES } from '../../actions/categories';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { CATEGORIES, type ActionRegistry, type Category } from '../../engine/action-definition';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';

/** In a narrower window, long titles leave no room for the count beside them. */
const MIN_INLINE_COUNT_WIDTH = 390;

export interface CategoryGridProps {
  actions: ActionRegistry;
  onSelect(category: Category): void;
}

/** The categories that have actions, with their counts. */
export function CategoryGrid({ actions, onSelect }: CategoryGridProps): JSX.Element {
  const translate = useTranslate();
  const columnCount = useIsLargeText() ? 1 : 2;
  const isCountInline = useWindowDimensions().width >= MIN_INLINE_COUNT_WIDTH;
  const actionCounts = countBy([...actions.values()], ({ category }) => category);

  function renderCategory(category: Category): JSX.Element {
    const title = translate(`category.${category}`);
    const count = actionCounts[category];
    const countLabel = translate('picker.actionCount', { count });
    return (
      <View key={category} className="flex-1">
        <Pressable
          role="button"
          aria-label={`${title}, ${countLabel}`}
          onPress={() => onSelect(category)}
          className="min-h-[52px] grow flex-row items-center gap-2 rounded-card bg-card px-2.5 py-1.5 active:opacity-70"
        >
          <IconTile {...CATEGORY_STYLES[category]} size="small" />
          <View
            className={`flex-1 ${isCountInline ? 'flex-row flex-wrap items-center justify-between gap-x-1' : ''}`}
          >
            <Text weight="medium" className="shrink">
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {isCountInline ? count : countLabel}
            </Text>
          </View>
        </Pressable>
      </View>
    );
  }

  return (
    <View className="gap-2">
      {chunk(
        CATEGORIES.filter((category) => actionCounts[category]),
        columnCount,
      ).map((categories) => (
        <View key={categories[0]} className="flex-row gap-2">
          {categories.map(renderCategory)}
          {categories.length < columnCount && <View className="flex-1" />}
        </View>
      ))}
    </View>
  );
}
