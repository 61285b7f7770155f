import type { JSX } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { TextField } from '../../../components/TextField';
import { convertToText } from '../../../macro/values/conversion';
import { PALETTES, TILE_COLORS } from '../../../theme/tokens';
import { PickButton } from '../../pickers/PickButton';
import { FixedOrVariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

const { dark, light } = PALETTES;
const SWATCH_COLORS = [
  dark.text,
  dark.scrim,
  light.danger,
  dark.warning,
  ...Object.values(TILE_COLORS),
];

export function ColorControl(control: ParamControlProps): JSX.Element {
  const color = convertToText(control.value ?? '').toUpperCase();
  return (
    <FixedOrVariableField control={control}>
      <TextField
        label={control.label}
        isLabelHidden
        isMono
        placeholder="#RRGGBB"
        value={color}
        onChangeText={(text) => control.onChange(text.trim().replace(/^(?=[^#])/, '#'))}
        trailing={
          <>
            {/^#[0-9A-F]{6}$/.test(color) && (
              <View
                className="h-8 w-12 rounded-lg border border-faint"
                style={{ backgroundColor: color }}
              />
            )}
            <PickButton
              kind="color"
              variant="icon"
              label={control.label}
              onPick={control.onChange}
            />
          </>
        }
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        {SWATCH_COLORS.map((swatchColor) => (
          <Pressable
            key={swatchColor}
            role="radio"
            aria-label={swatchColor}
            aria-checked={swatchColor === color}
            onPress={() => control.onChange(swatchColor)}
            className={`h-12 w-12 items-center justify-center rounded-full border-2 active:opacity-70 ${swatchColor === color ? 'border-link' : 'border-transparent'}`}
          >
            <View
              className="h-9 w-9 rounded-full border border-muted/30"
              style={{ backgroundColor: swatchColor }}
            />
          </Pressable>
        ))}
      </ScrollView>
    </FixedOrVariableField>
  );
}
