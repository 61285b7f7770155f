import { useCallback, useMemo, useState, type JSX } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { ScreenCapture } from '../../automation/picking/screen-capture';
import {
  listPickableNodes,
  PICK_SHAPES,
  type PickKind,
  type Selection,
} from '../../automation/picking/selection';
import { getVisibleBounds } from '../../automation/ui-tree';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { Size } from '../../platform/automation';
import { ThemeScope } from '../../theme/ThemeProvider';
import { ScreenshotView } from './ScreenshotView';
import { SelectionPanel } from './SelectionPanel';
import { useAppLabel } from './useAppLabel';

export interface ScreenshotPickerProps {
  capture: ScreenCapture;
  kind: PickKind;
  initialSelection?: Selection;
  isBusy: boolean;
  /** Why the last confirmation failed. */
  errorMessage?: string;
  onConfirm(selection: Selection): void;
  onRetake(): void;
  onClose(): void;
}

/** A window rather than a route, because a control that opens it may itself be in a sheet. */
export function ScreenshotPicker({
  capture,
  kind,
  initialSelection,
  isBusy,
  errorMessage,
  onConfirm,
  onRetake,
  onClose,
}: ScreenshotPickerProps): JSX.Element {
  const translate = useTranslate();
  const { vision } = useRuntime();
  const { tree, screenshot } = capture;
  const [selection, setSelection] = useState(initialSelection);
  const [viewSize, setViewSize] = useState<Size>();
  const appLabel = useAppLabel(tree?.packageName);
  const image = useAsyncData(
    useCallback(
      async () => (screenshot ? vision.getScreenshotUri(screenshot) : undefined),
      [vision, screenshot],
    ),
  );
  const { nodes, outlines } = useMemo(() => {
    const isOutlined = tree && (PICK_SHAPES[kind] === 'node' || !screenshot);
    const pickableNodes = isOutlined ? listPickableNodes(tree, kind) : [];
    return {
      nodes: pickableNodes,
      outlines: tree ? pickableNodes.map((node) => getVisibleBounds(tree, node)) : [],
    };
  }, [tree, screenshot, kind]);
  const failure = errorMessage ?? (image.error && getErrorMessage(image.error));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope className="flex-1">
          <Screen
            body="fullWidth"
            header={
              <Header
                variant="close"
                title={translate(`picker.title.${kind}`)}
                subtitle={appLabel}
                onBack={onClose}
                actions={
                  <Button label={translate('picker.retake')} variant="plain" onPress={onRetake} />
                }
              />
            }
            footer={
              <SelectionPanel
                {...{ capture, kind, nodes, selection, isBusy, onConfirm }}
                onSelect={setSelection}
              />
            }
          >
            <View className="w-full max-w-content self-center">
              {failure && <Notice tone="danger" message={failure} className="mx-4 mb-1" />}
              {!screenshot && (
                <Notice
                  icon="eye-off"
                  message={translate('picker.protectedNotice')}
                  className="mx-4 mb-1"
                />
              )}
            </View>
            <View
              className="flex-1 overflow-hidden"
              onLayout={({ nativeEvent: { layout } }) =>
                setViewSize({ width: layout.width, height: layout.height })
              }
            >
              {viewSize && (
                <ScreenshotView
                  {...{ capture, viewSize, kind, outlines, selection }}
                  imageUri={image.data}
                  onSelect={setSelection}
                />
              )}
            </View>
          </Screen>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
