import { useContext, useEffect, useRef, type JSX, type ReactNode } from 'react';
import { View } from 'react-native';
import { InvalidFieldsContext } from './ScrollBody';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces hint. */
  error?: string;
  className?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, hint, error, className = '', children }: FieldProps): JSX.Element {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (error && view) {
      invalidFields?.add(view);
      return () => void invalidFields?.delete(view);
    }
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  className?: string;
  children: ReactNode;
}

/** The filled box of an input. */
export function FieldBox({
  isFocused,
  isInvalid,
  className = '',
  children,
}: FieldBoxProps): JSX.Element {
  const validClassName = isFocused ? 'border-link' : 'border-transparent';
  return (
    <View
      className={`min-h-12 flex-row items-center rounded-control border bg-field ${isInvalid ? 'border-danger' : validClassName} ${className}`}
    >
      {children}
    </View>
  );
}
