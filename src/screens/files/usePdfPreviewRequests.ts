import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { navigationRef } from '../../navigation/navigation-ref';

/** Opens the preview screen each time a macro asks for it. */
export function usePdfPreviewRequests(): void {
  const { previewRequest } = useRuntime().files;
  useEffect(
    () =>
      previewRequest.subscribe(({ path }) => {
        if (path !== undefined && navigationRef.isReady()) {
          navigationRef.navigate('PdfPreview', { path });
        }
      }),
    [previewRequest],
  );
}
