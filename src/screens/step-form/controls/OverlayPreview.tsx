import { attempt } from 'es-toolkit';
import { useContext, type JSX } from 'react';
import { View } from 'react-native';
import { overlayActions } from '../../../actions/overlay';
import { Notice } from '../../../components/Notice';
import { OverlayView } from '../../../components/overlay/OverlayView';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { getErrorMessage } from '../../../i18n/user-error';
import { SampleValuesContext } from '../form-variables';
import { resolvePreviewParams } from './overlay-preview-params';
import type { StepPreviewProps } from './param-control';

export function OverlayPreview({ action, params }: StepPreviewProps): JSX.Element {
  const translate = useTranslate();
  const { platform } = useRuntime();
  const samples = useContext(SampleValuesContext);
  const buildPreview = overlayActions.find(({ type }) => type === action.type)?.buildPreview;
  const [error, root] = attempt(() =>
    buildPreview?.(resolvePreviewParams(action, params, samples), platform.clock),
  );
  return (
    <View className="mt-2 gap-2 rounded-card bg-primary-soft px-3 pb-5 pt-2.5">
      <Text variant="label" color="muted" className="uppercase">
        {translate('overlay.preview')}
      </Text>
      {root ? (
        <View className="max-h-[340px] items-center">
          <OverlayView root={root} />
        </View>
      ) : (
        <Notice tone="warning" message={getErrorMessage(error)} />
      )}
    </View>
  );
}
