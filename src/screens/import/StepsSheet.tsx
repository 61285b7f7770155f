import { useMemo, type JSX } from 'react';
import { ScreenList } from '../../components/ScreenList';
import { Sheet } from '../../components/Sheet';
import { getStepDepths, StepLine } from '../../components/StepLine';
import type { Macro } from '../../macro/macro';

export function StepsSheet({ macro, onClose }: { macro: Macro; onClose: () => void }): JSX.Element {
  const { steps } = macro.graph;
  const depths = useMemo(() => getStepDepths(steps), [steps]);
  return (
    <Sheet isOpen onClose={onClose} title={macro.name} body="fixed">
      <ScreenList
        data={steps}
        keyExtractor={({ id }) => id}
        renderItem={({ item: step }) => <StepLine step={step} depth={depths.get(step.id)!} />}
      />
    </Sheet>
  );
}
