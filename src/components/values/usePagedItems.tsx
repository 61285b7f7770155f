import { useState, type ReactNode } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { Button } from '../Button';

const PAGE_SIZE = 25;

export interface PagedItems<Item> {
  visibleItems: Item[];
  /** null when all items are visible. */
  moreButton: ReactNode;
  /** Makes room for an item that is about to be inserted at visibleItems.length. */
  showNextItem(): void;
}

/** Bounds the rows rendered inside a scroll view, where a virtualized list cannot be nested. */
export function usePagedItems<Item>(items: readonly Item[]): PagedItems<Item> {
  const translate = useTranslate();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButton:
      hiddenCount > 0 ? (
        <Button
          variant="plain"
          size="compact"
          label={translate('values.showMore', { count: hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE * 2)}
        />
      ) : null,
    showNextItem: () => setVisibleCount(visibleCount + 1),
  };
}
