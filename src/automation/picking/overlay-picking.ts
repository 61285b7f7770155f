import { translate } from '../../i18n/i18n';
import { getErrorMessage } from '../../i18n/user-error';
import type {
  PickerColors,
  PickerCommand,
  PickerInput,
  PickerOverlayContent,
} from '../../platform/automation';
import { logWarning } from '../../runtime/run-alerts';
import {
  captureScreen,
  deleteCapture,
  runInOtherApp,
  type PickerServices,
  type ScreenCapture,
} from './screen-capture';
import {
  getOrigin,
  PICK_SHAPES,
  selectArea,
  selectAtPoint,
  selectParent,
  type PickKind,
  type Selection,
} from './selection';
import { describeSelection } from './selection-texts';

/** A removed window stays in screenshots until the next frames are composed. */
const WINDOW_REMOVAL_MS = 150;

export interface OverlayRequest {
  kind: PickKind;
  colors: PickerColors;
  signal: AbortSignal;
}

export interface OverlayResult {
  capture: ScreenCapture;
  selection: Selection;
  /** False when the user wants to adjust the selection on the screenshot first. */
  isConfirmed: boolean;
}

type BarContent = Pick<PickerOverlayContent, 'title' | 'message' | 'layer'> & {
  commands: Exclude<PickerCommand, 'cancel'>[];
};

function describeSelectionBar(
  kind: PickKind,
  { tree, screenshot }: ScreenCapture,
  selection: Selection | undefined,
): BarContent {
  const shape = PICK_SHAPES[kind];
  const commands: BarContent['commands'] = ['resume'];
  if (kind === 'element' && selectParent(tree, selection)) {
    commands.push('parent');
  }
  if (selection && screenshot && shape !== 'node') {
    commands.push('adjust');
  }
  return {
    title: describeSelection(tree, kind, selection),
    message: translate('picker.bar.dragHint'),
    commands: selection ? [...commands, 'confirm'] : commands,
    layer: {
      imagePath: screenshot?.path ?? null,
      outline: selection && shape !== 'point' ? selection.bounds : null,
      marker: selection && shape === 'point' ? getOrigin(selection.bounds) : null,
      isAreaDragged: shape === 'area',
    },
  };
}

/** One use of the floating bar: the user goes to an app, freezes its screen and selects on it. */
class OverlaySession {
  constructor(
    private readonly services: PickerServices,
    private readonly request: OverlayRequest,
  ) {}

  async run(): Promise<OverlayResult | undefined> {
    for (;;) {
      const capture = await this.waitForCapture();
      if (!capture) {
        return undefined;
      }
      const outcome = await this.waitForSelection(capture).catch((error: unknown) => {
        deleteCapture(this.services, capture);
        throw error;
      });
      if (typeof outcome === 'object') {
        return outcome;
      }
      deleteCapture(this.services, capture);
      if (outcome === 'cancel') {
        return undefined;
      }
    }
  }

  /** A screen that cannot be picked from is explained on the bar, so the user can try another. */
  private async waitForCapture(): Promise<ScreenCapture | undefined> {
    const { platform } = this.services;
    const { kind } = this.request;
    let message = translate('picker.bar.navigateHint');
    for (;;) {
      const title = translate(`picker.title.${kind}`);
      const input = await this.requestInput({ title, message, commands: ['capture'], layer: null });
      if (input.type === 'command' && input.command === 'cancel') {
        return undefined;
      }
      await platform.pickerOverlay.hide();
      await platform.clock.sleep(WINDOW_REMOVAL_MS);
      try {
        return await captureScreen(this.services, platform.accessibility, kind);
      } catch (error) {
        message = getErrorMessage(error);
      }
    }
  }

  private async waitForSelection(
    capture: ScreenCapture,
  ): Promise<OverlayResult | 'resume' | 'cancel'> {
    const { kind } = this.request;
    let selection: Selection | undefined;
    for (;;) {
      const input = await this.requestInput(describeSelectionBar(kind, capture, selection));
      if (input.type === 'touch') {
        const { start, end } = input;
        const isDrag = PICK_SHAPES[kind] === 'area' && (start.x !== end.x || start.y !== end.y);
        const touchedSelection = isDrag
          ? selectArea(capture.size, start, end)
          : selectAtPoint(capture, kind, end);
        selection = touchedSelection ?? selection;
      } else if (input.command === 'parent') {
        selection = selectParent(capture.tree, selection);
      } else if (input.command === 'resume' || input.command === 'cancel') {
        return input.command;
      } else if (selection) {
        return { capture, selection, isConfirmed: input.command === 'confirm' };
      }
    }
  }

  private async requestInput({ commands, ...content }: BarContent): Promise<PickerInput> {
    const { colors, signal } = this.request;
    if (signal.aborted) {
      return { type: 'command', command: 'cancel' };
    }
    return this.services.platform.pickerOverlay.requestInput({
      ...content,
      colors,
      cancelLabel: translate('common.cancel'),
      buttons: commands.map((command) => ({
        command,
        label: translate(`picker.command.${command}`),
        isPrimary: command === 'capture' || command === 'confirm',
      })),
    });
  }
}

/** Resolves with undefined when the user cancels or request.signal aborts. */
export function pickWithOverlay(
  services: PickerServices,
  request: OverlayRequest,
): Promise<OverlayResult | undefined> {
  const hideOverlay = (): Promise<void> => services.platform.pickerOverlay.hide().catch(logWarning);
  return runInOtherApp(services, async () => {
    request.signal.addEventListener('abort', hideOverlay);
    try {
      return await new OverlaySession(services, request).run();
    } finally {
      request.signal.removeEventListener('abort', hideOverlay);
      await hideOverlay();
    }
  });
}
