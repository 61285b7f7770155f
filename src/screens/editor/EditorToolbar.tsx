import type { JSX } from 'react';
import { Button } from '../../components/Button';
import { ToolbarButton } from '../../components/ToolbarButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { Macro } from '../../macro/macro';
import { useEditorState } from './editor-context';
import { TriggersToolbarButton } from './TriggerEntryPoints';

export interface EditorToolbarProps {
  saveMacro(): Promise<Macro | null>;
}

/** Each button saves first, so that a run and its log always refer to a stored macro. */
export function EditorToolbar({ saveMacro }: EditorToolbarProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { runs, triggers } = useRuntime();
  const isEmpty = useEditorState((state) => state.document.tree.sequence.length === 0);

  async function startRun(isDry: boolean): Promise<void> {
    const macro = await saveMacro();
    if (macro) {
      runs.startRun({
        macro,
        isDry,
        triggerData: await triggers.samples.loadMacroSample(macro.id),
      });
    }
  }

  async function openDebugger(): Promise<void> {
    const macro = await saveMacro();
    if (macro) {
      navigation.navigate('Debugger', { macroId: macro.id });
    }
  }

  return (
    <>
      <ToolbarButton
        icon="flask-conical"
        label={translate('editor.dryRun')}
        isDisabled={isEmpty}
        onPress={() => startRun(true)}
      />
      <ToolbarButton
        icon="bug"
        label={translate('editor.debug')}
        isDisabled={isEmpty}
        onPress={openDebugger}
      />
      <TriggersToolbarButton />
      <Button
        icon="play"
        label={translate('editor.run')}
        isDisabled={isEmpty}
        onPress={() => startRun(false)}
        className="ml-1 grow"
      />
    </>
  );
}
