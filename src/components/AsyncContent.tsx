import type { JSX, ReactNode } from 'react';
import type { AsyncData } from '../hooks/useAsyncData';
import { getErrorMessage } from '../i18n/user-error';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface AsyncContentProps<Data> {
  state: AsyncData<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows the error, loading or loaded state of useAsyncData. Load null, not undefined, for "none". */
export function AsyncContent<Data>({ state, children }: AsyncContentProps<Data>): JSX.Element {
  if (state.error) {
    return <ErrorState message={getErrorMessage(state.error)} onRetry={state.reload} />;
  }
  return state.data === undefined ? <LoadingState /> : <>{children(state.data)}</>;
}
