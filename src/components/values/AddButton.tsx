import type { JSX } from 'react';
import { Button, type ButtonProps } from '../Button';

/** Appends a row to an editor. */
export function AddButton(props: Pick<ButtonProps, 'label' | 'onPress'>): JSX.Element {
  return <Button {...props} variant="soft" size="compact" icon="plus" className="self-start" />;
}
