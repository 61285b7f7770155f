import { overlayActions } from '../../../actions/overlay';
import { IconControl, PositionControl } from './OverlayControls';
import { OverlayPreview } from './OverlayPreview';
import type { ParamControls, StepPreviews } from './param-control';

export const overlayControls: ParamControls = {
  icon: IconControl,
  overlayPosition: PositionControl,
};

export const overlayPreviews: StepPreviews = Object.fromEntries(
  overlayActions
    .filter(({ buildPreview }) => buildPreview)
    .map(({ type }) => [type, OverlayPreview]),
);
