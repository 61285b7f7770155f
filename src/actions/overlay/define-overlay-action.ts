import type { ParamDefinitions } from '../../engine/param-definition';
import { buildDialog, type DialogContent } from '../../overlay/dialog';
import { buildOverlay, type OverlayContent } from '../../overlay/macro-overlays';
import type { Clock } from '../../platform/core';
import type { StackNode } from '../../platform/overlay';
import type { EffectServices } from '../../runtime/features';
import {
  defineAction,
  type ActionSpecification,
  type ResolvedParams,
  type UngroupedAction,
} from '../define-action';

export interface OverlayAction extends UngroupedAction {
  /** What the step would show, for its form. Its controls do nothing. */
  buildPreview?(params: Record<string, unknown>, clock: Clock): StackNode;
}

/** An action that needs the overlay permission, unless it states its own permissions. */
export function defineOverlayAction<
  Params extends ParamDefinitions,
  Effect extends keyof EffectServices,
>({
  buildPreview,
  ...specification
}: ActionSpecification<Params, Effect> & {
  buildPreview?(params: ResolvedParams<Params>, clock: Clock): StackNode;
}): OverlayAction {
  return {
    ...defineAction({ permissions: ['overlay'], ...specification }),
    // The form resolves the argument from this specification's params.
    buildPreview: buildPreview as OverlayAction['buildPreview'],
  };
}

export function ignoreEvent(): void {}

export function previewOverlay(content: OverlayContent): StackNode {
  return buildOverlay(content, { onTap: ignoreEvent, onClose: ignoreEvent });
}

export function previewDialog(content: DialogContent): StackNode {
  return buildDialog(content, {
    areErrorsShown: false,
    onChange: ignoreEvent,
    onConfirm: ignoreEvent,
    onCancel: ignoreEvent,
  });
}
