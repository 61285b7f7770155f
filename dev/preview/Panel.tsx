import type { JSX, ReactNode } from 'react';

export interface PanelProps {
  title: string;
  isInitiallyOpen?: boolean;
  /** Plain labels, inputs and buttons; preview.css styles them. */
  children: ReactNode;
}

export function Panel({ title, isInitiallyOpen = false, children }: PanelProps): JSX.Element {
  return (
    <details className="panel" open={isInitiallyOpen}>
      <summary>{title}</summary>
      <div className="panel-body">{children}</div>
    </details>
  );
}
