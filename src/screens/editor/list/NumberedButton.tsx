import { useDeferredValue, useMemo, type JSX } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { getStepEntries } from '../../../editor/step-entries';
import { useEditorState } from '../editor-context';

export interface NumberedButtonProps extends Omit<PressableProps, 'aria-label'> {
  stepId: string;
  getLabel(stepNumber: number): string;
}

/**
 * A button whose TalkBack label holds the number of a step. An insertion renumbers every later
 * step, so only the labels render again, and only after the edit is on the screen.
 */
export function NumberedButton(props: NumberedButtonProps): JSX.Element {
  const stepNumber = useDeferredValue(
    useEditorState(
      (state) => getStepEntries(state.document.tree).get(props.stepId)?.stepNumber ?? 0,
    ),
  );
  return useMemo(() => {
    const { stepId: _stepId, getLabel, ...pressableProps } = props;
    return <Pressable role="button" aria-label={getLabel(stepNumber)} {...pressableProps} />;
  }, [props, stepNumber]);
}
