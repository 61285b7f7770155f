import { Children, Fragment, isValidElement, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

export function Divider(): JSX.Element {
  return <View className="h-px bg-border" />;
}

export interface RowGroupProps {
  children: ReactNode;
  className?: string;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, className }: RowGroupProps): JSX.Element {
  return (
    <Card isPadded={false} className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

/** Pads a field or other free content like a ListRow. */
export function RowContent({ children, className = '' }: RowGroupProps): JSX.Element {
  return <View className={`gap-2.5 px-3.5 py-3 ${className}`}>{children}</View>;
}

export interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives one item of a virtualized list its share of a RowGroup's card. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): JSX.Element {
  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
