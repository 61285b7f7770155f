import type { JSX } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { getStepEntries } from '../../../editor/step-entries';
import { useEditorState } from '../editor-context';

export interface NumberedButtonProps extends Omit<PressableProps, 'aria-label'> {
  stepId: string;
  getLabel(stepNumber: number): string;
}

/**
 * A button whose TalkBack label holds the number of a step. An insertion renumbers every later
 * step, so the button subscribes to the number and the row around it does not render again.
 */
export function NumberedButton({ stepId, getLabel, ...props }: NumberedButtonProps): JSX.Element {
  const stepNumber = useEditorState(
    (state) => getStepEntries(state.document.tree).get(stepId)?.stepNumber ?? 0,
  );
  return <Pressable role="button" aria-label={getLabel(stepNumber)} {...props} />;
}
