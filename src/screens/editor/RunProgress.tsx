import type { JSX } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatSentence } from '../../macro/sentence';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW } from '../../theme/tokens';
import { useEditorState } from './editor-context';

/** The current step and a Stop button, while the edited macro runs. */
export function RunProgress(): JSX.Element | null {
  const translate = useTranslate();
  const { colors } = useTheme();
  const { runs } = useRuntime();
  const macroId = useEditorState((state) => state.baseMacro.id);
  const activeRun = useStore(runs.activeRuns, (state) =>
    state.runs.find(({ run }) => run.macroId === macroId),
  );
  if (!activeRun) {
    return null;
  }
  const { currentStep, stepCount } = activeRun;
  return (
    <View
      style={FLOATING_SHADOW}
      className="w-full max-w-content flex-row items-center gap-3 self-center rounded-card bg-primary-soft py-1.5 pl-4 pr-1"
    >
      <ActivityIndicator color={colors.link} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {currentStep?.macroId === macroId
            ? translate('editor.progress.step', { stepNumber: currentStep.stepNumber, stepCount })
            : translate('editor.progress.running')}
        </Text>
        {currentStep && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {formatSentence(currentStep.sentence)}
          </Text>
        )}
      </View>
      <Button
        label={translate('common.stop')}
        variant="plain"
        onPress={() => runs.stopMacro(macroId)}
      />
    </View>
  );
}
