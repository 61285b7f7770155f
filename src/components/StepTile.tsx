import type { JSX } from 'react';
import { CATEGORY_STYLES } from '../actions/categories';
import { useRuntime } from '../hooks/useRuntime';
import { BrandTile } from './BrandTile';
import { IconTile, type IconTileProps } from './IconTile';

export interface StepTileProps {
  actionType: string;
  size?: IconTileProps['size'];
}

/** An action's icon on its category's colour. An unknown action type gets a neutral tile. */
export function StepTile({ actionType, size = 'small' }: StepTileProps): JSX.Element {
  const action = useRuntime().registry.get(actionType);
  if (action?.category === 'integrations') {
    return <BrandTile connectorId={action.group} size={size} />;
  }
  return action ? (
    <IconTile icon={action.icon} color={CATEGORY_STYLES[action.category].color} size={size} />
  ) : (
    <IconTile icon="puzzle" color="slate" size={size} />
  );
}
