import { createContext, useContext, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { StepSentence } from '../../components/StepSentence';
import { Text } from '../../components/Text';
import { ToolbarButton } from '../../components/ToolbarButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import type { Macro } from '../../macro/macro';
import { describeTrigger, getTriggerTile } from '../../triggers/trigger-registry';
import { useMacroTriggers } from '../triggers/trigger-hooks';
import { useEditorState } from './editor-context';

/** Saves the edited macro, which a trigger needs before it can belong to it. */
export const SaveMacroContext = createContext<() => Promise<Macro | null>>(async () => null);

function useOpenTriggers(): () => Promise<void> {
  const navigation = useAppNavigation();
  const saveMacro = useContext(SaveMacroContext);
  return async () => {
    const macro = await saveMacro();
    if (macro) {
      navigation.navigate('Triggers', { macroId: macro.id });
    }
  };
}

export function TriggersToolbarButton(): JSX.Element {
  const translate = useTranslate();
  return (
    <ToolbarButton icon="zap" label={translate('triggers.title')} onPress={useOpenTriggers()} />
  );
}

/** The row above the first step, which says what starts the macro. */
export function TriggerSummaryRow(): JSX.Element {
  const translate = useTranslate();
  const openTriggers = useOpenTriggers();
  const allTriggers =
    useMacroTriggers(useEditorState((state) => state.baseMacro.id)).data?.triggers ?? [];
  const [trigger, ...otherTriggers] = allTriggers.filter(({ enabled }) => enabled);
  const moreParts =
    otherTriggers.length > 0
      ? [
          {
            type: 'text' as const,
            text: ` ${translate('triggers.moreCount', { count: otherTriggers.length })}`,
          },
        ]
      : [];
  return (
    <Pressable
      role="button"
      onPress={openTriggers}
      className="min-h-12 flex-row items-center gap-3 rounded-card border border-dashed border-faint px-4 py-2 active:opacity-70"
    >
      <Icon name={trigger ? getTriggerTile(trigger.type).icon : 'zap'} color="warning" size={18} />
      <View className="flex-1">
        {trigger ? (
          <StepSentence parts={[...describeTrigger(trigger), ...moreParts]} />
        ) : (
          <Text>
            {allTriggers.length > 0
              ? translate('triggers.offCount', { count: allTriggers.length })
              : translate('editor.startsManually')}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="faint" size={18} />
    </Pressable>
  );
}
