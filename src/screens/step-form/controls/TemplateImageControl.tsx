import type { JSX } from 'react';
import { View } from 'react-native';
import { IMAGE_EXTENSIONS } from '../../../actions/params/image-params';
import { definePathParam } from '../../../actions/params';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../hooks/useTranslate';
import { inlineImageSchema } from '../../../vision/template-image';
import { PathInput } from '../../files/PathControls';
import { PickButton } from '../../pickers/PickButton';
import { ThumbnailView } from '../../pickers/ThumbnailView';
import { ClearButton, ControlField } from './ControlField';
import type { ParamControlProps } from './param-control';

const PATH_SETTINGS = definePathParam({ extensions: IMAGE_EXTENSIONS }).settings;

/** An image cut out of the screen, or the path of an image file. */
export function TemplateImageControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const { label, value, error, onChange } = control;
  const { data: image } = inlineImageSchema.safeParse(value);
  if (image) {
    return (
      <ControlField control={control} actions={<ClearButton control={control} />}>
        <ThumbnailView image={image} />
        <View className="flex-row items-center">
          <Text variant="caption" color="muted" className="flex-1">
            {translate('picker.imageSize', { width: image.width, height: image.height })}
          </Text>
          <PickButton kind="image" variant="inline" label={label} onPick={onChange} />
        </View>
      </ControlField>
    );
  }
  return (
    <ControlField control={control}>
      <PickButton kind="image" variant="wide" label={label} onPick={onChange} />
      <PathInput
        label={label}
        path={typeof value === 'string' ? value : ''}
        settings={PATH_SETTINGS}
        isInvalid={Boolean(error)}
        onChange={onChange}
      />
    </ControlField>
  );
}
