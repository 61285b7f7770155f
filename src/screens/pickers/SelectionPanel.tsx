import { useCallback, type JSX } from 'react';
import { View } from 'react-native';
import type { ScreenCapture } from '../../automation/picking/screen-capture';
import {
  getOrigin,
  moveBounds,
  PICK_SHAPES,
  selectAdjacentNode,
  selectParent,
  type PickKind,
  type Selection,
} from '../../automation/picking/selection';
import { describeSelection } from '../../automation/picking/selection-texts';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { UiNode } from '../../platform/automation';

const NUDGES = [
  { direction: 'left', x: -1, y: 0 },
  { direction: 'up', x: 0, y: -1 },
  { direction: 'down', x: 0, y: 1 },
  { direction: 'right', x: 1, y: 0 },
] as const;

export interface SelectionPanelProps {
  capture: ScreenCapture;
  kind: PickKind;
  /** The pickable nodes in reading order. */
  nodes: UiNode[];
  selection: Selection | undefined;
  isBusy: boolean;
  onSelect(selection: Selection | undefined): void;
  onConfirm(selection: Selection): void;
}

function NodeButtons({
  capture: { tree },
  kind,
  nodes,
  selection,
  onSelect,
}: SelectionPanelProps): JSX.Element {
  const translate = useTranslate();
  const parent = selectParent(tree, selection);
  return (
    <>
      {([-1, 1] as const).map((step) => (
        <IconButton
          key={step}
          icon={step === 1 ? 'chevron-right' : 'chevron-left'}
          label={translate(step === 1 ? 'picker.next' : 'picker.previous')}
          onPress={() => tree && onSelect(selectAdjacentNode(tree, nodes, selection, step))}
        />
      ))}
      {kind === 'element' && (
        <Button
          label={translate('picker.command.parent')}
          variant="neutral"
          isDisabled={!parent}
          onPress={() => onSelect(parent)}
          className="mx-2"
        />
      )}
    </>
  );
}

function NudgeButtons({ capture, selection, onSelect }: SelectionPanelProps): JSX.Element {
  const translate = useTranslate();
  return (
    <View className="mr-2 flex-row">
      {NUDGES.map(({ direction, ...offset }) => (
        <IconButton
          key={direction}
          icon={`arrow-${direction}`}
          label={translate(`picker.nudge.${direction}`)}
          iconSize={20}
          isDisabled={!selection}
          onPress={() =>
            selection && onSelect({ bounds: moveBounds(selection.bounds, offset, capture.size) })
          }
        />
      ))}
    </View>
  );
}

/** Names the selection, and holds the buttons that adjust and confirm it. */
export function SelectionPanel(props: SelectionPanelProps): JSX.Element {
  const translate = useTranslate();
  const { vision } = useRuntime();
  const { capture, kind, selection, isBusy, onConfirm } = props;
  const { data: color } = useAsyncData(
    useCallback(
      async () =>
        kind === 'color' && capture.screenshot && selection
          ? vision.getPixelColor(capture.screenshot, getOrigin(selection.bounds))
          : undefined,
      [vision, kind, capture, selection],
    ),
  );
  return (
    <View className="flex-1 gap-2">
      <View aria-live="polite" className="flex-row items-center gap-3">
        {color && (
          <View
            className="h-9 w-9 rounded-lg border border-faint"
            style={{ backgroundColor: color }}
          />
        )}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {color ?? describeSelection(capture.tree, kind, selection)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {translate(`picker.hint.${PICK_SHAPES[kind]}`)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-y-2">
        {PICK_SHAPES[kind] === 'node' ? <NodeButtons {...props} /> : <NudgeButtons {...props} />}
        <Button
          label={translate('picker.command.confirm')}
          isDisabled={!selection}
          isBusy={isBusy}
          onPress={() => selection && onConfirm(selection)}
          className="grow"
        />
      </View>
    </View>
  );
}
