import { useDeferredValue, useMemo, type JSX } from 'react';
import { getStepEntries } from '../../editor/step-entries';
import { ScreenConsentNotice } from '../ai-settings/ScreenConsentNotice';
import { useEditorState } from './editor-context';

export function EditorConsentNotice(): JSX.Element {
  const macroId = useEditorState((state) => state.baseMacro.id);
  const tree = useDeferredValue(useEditorState((state) => state.document.tree));
  const steps = useMemo(() => [...getStepEntries(tree).values()].map(({ step }) => step), [tree]);
  return <ScreenConsentNotice macroId={macroId} steps={steps} />;
}
