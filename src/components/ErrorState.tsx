import type { JSX } from 'react';
import { useTranslate } from '../hooks/useTranslate';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): JSX.Element {
  const translate = useTranslate();
  return (
    <EmptyState
      icon="circle-exclamation-point"
      tone="danger"
      title={title ?? translate('common.loadFailed')}
      message={message}
      action={{
        label: translate('common.retry'),
        icon: 'rotate-cw',
        variant: 'soft',
        onPress: onRetry,
      }}
    />
  );
}
