import { memo, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { ActionMenu } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/IconButton';
import type { InsertionPoint, StepEntry } from '../../../editor/step-entries';
import type { StepProblem } from '../../../editor/step-problems';
import { useTranslate } from '../../../hooks/useTranslate';
import { useTheme } from '../../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../../theme/tokens';
import { useEditor } from '../editor-context';
import { StepSummary } from '../list/StepSummary';
import type { Size, Transform } from './useViewport';

const DOT_SPACING = 20;

export const DotGrid = memo(function DotGrid({
  size,
  transform,
}: {
  size: Size;
  transform: SharedValue<Transform>;
}): JSX.Element {
  const { colors } = useTheme();
  const panStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: transform.get().x % DOT_SPACING },
      { translateY: transform.get().y % DOT_SPACING },
    ],
  }));
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', left: -DOT_SPACING, top: -DOT_SPACING }, panStyle]}
    >
      <Svg width={size.width + 2 * DOT_SPACING} height={size.height + 2 * DOT_SPACING}>
        <Defs>
          <Pattern id="dots" width={DOT_SPACING} height={DOT_SPACING} patternUnits="userSpaceOnUse">
            <Circle cx={1} cy={1} r={1} fill={colors.faint} opacity={0.4} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#dots)" />
      </Svg>
    </Animated.View>
  );
});

/** The full sentence, the problems and the actions of the selected node. */
export function SelectedStepPanel({
  entry,
  problems,
}: {
  entry: StepEntry;
  problems?: StepProblem[];
}): JSX.Element {
  const translate = useTranslate();
  const { commands } = useEditor();
  const { step, stepNumber } = entry;
  return (
    <View pointerEvents="box-none" className="absolute bottom-3 left-3 right-3 items-center">
      <View
        style={FLOATING_SHADOW}
        className="w-full max-w-content flex-row items-center rounded-card border border-border bg-card"
      >
        <Pressable
          role="button"
          aria-label={translate('common.edit')}
          onPress={() => commands.editStep(step.id)}
          className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
        >
          <StepSummary step={step} problems={problems} />
        </Pressable>
        <IconButton
          icon="trash"
          iconSize={19}
          color="danger"
          label={translate('common.delete')}
          onPress={() => commands.deleteSteps([step.id])}
        />
        <IconButton
          icon="ellipsis-vertical"
          iconSize={19}
          label={translate('editor.step.options', { stepNumber })}
          onPress={() => commands.openSheet('menu', [step.id])}
        />
      </View>
    </View>
  );
}

export interface EdgeMenuProps {
  point: InsertionPoint;
  onDisconnect(): void;
  onClose(): void;
}

export function EdgeMenu({ point, onDisconnect, onClose }: EdgeMenuProps): JSX.Element {
  const translate = useTranslate();
  const { commands } = useEditor();
  return (
    <ActionMenu
      isOpen
      title={translate('editor.canvas.edgeTitle')}
      onClose={onClose}
      items={[
        {
          label: translate('editor.canvas.insert'),
          icon: 'plus',
          onPress: () => commands.addStep(point),
        },
        {
          label: translate('editor.canvas.disconnect'),
          description: translate('editor.canvas.disconnectHint'),
          icon: 'scissors',
          onPress: onDisconnect,
        },
      ]}
    />
  );
}
