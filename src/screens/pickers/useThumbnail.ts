import { useCallback } from 'react';
import { ThumbnailStore, type Thumbnail } from '../../automation/picking/thumbnails';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { isValueObject, type Value } from '../../macro/values/value';

/** The thumbnail of a picked parameter value. A typed or imported value has none. */
export function useThumbnail(value: Value | undefined): Thumbnail | undefined {
  const runtime = useRuntime();
  const thumbnailId = isValueObject(value) ? value.thumbnailId : undefined;
  const { data } = useAsyncData(
    useCallback(
      async () =>
        typeof thumbnailId === 'string'
          ? new ThumbnailStore(runtime).findThumbnail(thumbnailId)
          : null,
      [runtime, thumbnailId],
    ),
  );
  return data ?? undefined;
}
