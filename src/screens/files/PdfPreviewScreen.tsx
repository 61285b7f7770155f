import { useCallback, useEffect, useState, type JSX } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { getFileName } from '../../files/user-path';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { RouteProps } from '../../navigation/route-types';

interface PreviewState {
  localPath?: string;
  errorMessage?: string;
  page?: { pageNumber: number; pageCount: number };
}

export function PdfPreviewScreen({ route }: RouteProps<'PdfPreview'>): JSX.Element {
  const path = route.params?.path ?? '';
  const translate = useTranslate();
  const { files, platform } = useRuntime();
  const [{ localPath, errorMessage, page }, setState] = useState<PreviewState>({});
  const [attemptCount, setAttemptCount] = useState(0);

  // The viewer gets a copy, so that a macro can change the file while it is shown.
  useEffect(() => {
    const controller = new AbortController();
    const closing = new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
    files
      .withFiles(async (reader) => {
        const copyPath = await reader.copyToTemporaryPath(path);
        if (!controller.signal.aborted) {
          setState({ localPath: copyPath });
        }
        await closing;
      })
      .catch((error: unknown) => setState({ errorMessage: getErrorMessage(error) }));
    return () => {
      controller.abort();
      setState({});
    };
  }, [files, path, route.params, attemptCount]);

  const handlePageChange = useCallback(
    (pageNumber: number, pageCount: number) =>
      setState((state) => ({ ...state, page: { pageNumber, pageCount } })),
    [],
  );
  const handleError = useCallback(
    () => setState({ errorMessage: translate('files.preview.unreadable') }),
    [translate],
  );

  return (
    <Screen
      body="fullWidth"
      header={
        <Header
          title={getFileName(path)}
          subtitle={page && translate('files.preview.page', page)}
        />
      }
    >
      {errorMessage ? (
        <ErrorState
          title={translate('files.preview.failed')}
          message={errorMessage}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      ) : null}
      {localPath ? (
        <platform.pdf.View
          localPath={localPath}
          onPageChange={handlePageChange}
          onError={handleError}
        />
      ) : null}
      {!errorMessage && !localPath && <LoadingState />}
    </Screen>
  );
}
