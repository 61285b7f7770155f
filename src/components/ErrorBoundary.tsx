import { Component, type ReactNode } from 'react';
import { translate } from '../i18n/i18n';
import { EmptyState } from './EmptyState';
import { Text } from './Text';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Keeps a rendering error from ending the process, and with it every running macro. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="circle-exclamation-point"
        tone="danger"
        title={translate('crash.title')}
        message={translate('crash.message')}
        action={{
          label: translate('crash.restart'),
          onPress: () => this.setState({ error: null }),
        }}
      >
        <Text selectable variant="caption" weight="mono" color="muted" className="mt-2 text-center">
          {this.state.error.message}
        </Text>
      </EmptyState>
    );
  }
}
