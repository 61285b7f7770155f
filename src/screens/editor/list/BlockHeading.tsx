import type { JSX } from 'react';
import { Text } from '../../../components/Text';
import { getOutletLabel } from '../../../editor/step-entries';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Outlet, Step } from '../../../macro/macro';

export function BlockHeading({ owner, outlet }: { owner: Step; outlet: Outlet }): JSX.Element {
  const { registry } = useRuntime();
  return (
    <Text variant="caption" weight="semibold" color="muted" className="px-0.5 pt-0.5">
      {getOutletLabel(owner, outlet, registry)}
    </Text>
  );
}
