import { useState, type JSX } from 'react';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useTranslate } from '../../hooks/useTranslate';
import { Picker, type PickerProps } from './Picker';

export interface PickButtonProps extends Omit<PickerProps, 'onClose'> {
  /** The parameter's label, for TalkBack. */
  label: string;
  /** `wide` invites the first pick, `inline` ends a row, and `icon` fits into a text box. */
  variant: 'wide' | 'inline' | 'icon';
}

const BUTTON_VARIANTS = { wide: 'soft', inline: 'plain' } satisfies Record<
  string,
  ButtonProps['variant']
>;

export function PickButton({ label, variant, ...pickerProps }: PickButtonProps): JSX.Element {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const accessibilityLabel = translate('picker.pickLabel', { label });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          icon="crosshair"
          label={accessibilityLabel}
          color="link"
          iconSize={20}
          onPress={openPicker}
          className="-my-px"
        />
      ) : (
        <Button
          icon="crosshair"
          label={translate(variant === 'wide' ? 'picker.pickOnScreen' : 'picker.command.capture')}
          accessibilityLabel={accessibilityLabel}
          variant={BUTTON_VARIANTS[variant]}
          onPress={openPicker}
          className={variant === 'inline' ? '-mr-3' : 'grow'}
        />
      )}
      {isOpen && <Picker {...pickerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
