import type { JSX } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import type { ActiveRun } from '../../engine/run-request';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { translate } from '../../i18n/i18n';
import { formatSentence } from '../../macro/sentence';
import { useTheme } from '../../theme/ThemeProvider';

/** The banner does not scroll, so it must leave room for the list. */
const MAX_FONT_SCALE = 1.4;

function describeProgress({ run, currentStep, stepCount }: ActiveRun): string {
  if (!currentStep) {
    return translate('macros.running.starting');
  }
  const sentence = formatSentence(currentStep.sentence);
  // stepCount does not cover the steps of a called macro.
  return currentStep.macroId === run.macroId
    ? translate('macros.running.step', { stepNumber: currentStep.stepNumber, stepCount, sentence })
    : sentence;
}

/** Shows what is running. Stop also ends the queued runs. */
export function RunningBanner(): JSX.Element | null {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { runs } = useRuntime();
  const executingRuns = useStore(runs.activeRuns, (state) => state.runs).filter(
    ({ run }) => run.status !== 'queued',
  );
  const [firstRun] = executingRuns;
  if (!firstRun) {
    return null;
  }
  const isSingle = executingRuns.length === 1;
  return (
    <View className="flex-row overflow-hidden rounded-card bg-primary-soft">
      <Pressable
        role="button"
        onPress={() =>
          isSingle
            ? navigation.navigate('RunDetail', { runId: firstRun.run.id })
            : navigation.navigate('Tabs', { screen: 'Logs', params: {} })
        }
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-70"
      >
        <ActivityIndicator aria-hidden color={colors.link} />
        <View className="flex-1">
          <Text weight="medium" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {translate('service.runningTitle', {
              name: firstRun.macroName,
              count: executingRuns.length,
            })}
          </Text>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {isSingle
              ? describeProgress(firstRun)
              : executingRuns.map(({ macroName }) => macroName).join(', ')}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        onPress={() => void runs.stopAllRuns()}
        className="justify-center px-4 active:opacity-70"
      >
        <Text weight="semibold" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {translate(isSingle ? 'common.stop' : 'macros.running.stopAll')}
        </Text>
      </Pressable>
    </View>
  );
}
