import type { DebugSession } from '../engine/debug-session';
import type { ActiveRun } from '../engine/run-request';
import { translate } from '../i18n/i18n';
import { formatSentence } from '../macro/sentence';
import type { Unsubscribe } from '../platform/core';
import type { StackNode } from '../platform/overlay';
import type { CoreServices } from '../runtime/core-services';
import { logWarning } from '../runtime/run-alerts';
import {
  buildButtons,
  buildColumn,
  buildIcon,
  buildIconButton,
  buildRow,
  buildText,
  CARD_STYLE,
} from './overlay-parts';
import { OVERLAY_POSITIONS } from './overlay-positions';
import type { WindowManager } from './window-manager';

const WINDOW_ID = 'debugControl';

function buildDebugControl(
  { runs, platform }: CoreServices,
  { run, currentStep }: ActiveRun,
  session: DebugSession,
): StackNode {
  const { pause } = session.state.getState();
  const step = pause?.step ?? currentStep;
  const color = pause ? 'warning' : 'link';
  const status = translate(pause ? 'debugger.status.paused' : 'debugger.status.running', {
    stepNumber: step?.stepNumber ?? 0,
  });
  const openDebugger = (): void => void platform.appLifecycle.bringToForeground().catch(logWarning);
  return buildColumn({ ...CARD_STYLE, width: 344, padding: [10, 10], gap: 8 }, [
    buildRow({}, [
      buildColumn({ padding: [0, 4], gap: 2, isFlexible: true }, [
        buildRow({ gap: 6 }, [
          buildIcon('bug', color, 14),
          buildText('caption', status, { font: 'semibold', color }),
        ]),
        buildText('body', formatSentence(step?.sentence ?? []), { maxLineCount: 1 }),
      ]),
      buildIconButton('maximize-2', translate('overlay.debug.open'), openDebugger),
    ]),
    // The buttons keep their places between steps. While the run executes, Step pauses it.
    buildButtons([
      {
        label: translate('common.stop'),
        variant: 'danger',
        onTap: () => void runs.stopRun(run.id),
      },
      {
        label: translate(pause ? 'debugger.step' : 'debugger.pause'),
        variant: 'neutral',
        onTap: () => session.stepOver(),
      },
      {
        label: translate('debugger.continue'),
        variant: pause ? 'primary' : 'soft',
        onTap: () => session.continueRun(),
      },
    ]),
  ]);
}

/** Shows the debugger's controls above other apps while a debug run that uses the phone is active. */
export function startDebugControl(core: CoreServices, windows: WindowManager): void {
  const { runs, platform } = core;
  let watchedSession: DebugSession | undefined;
  let unsubscribeFromSession: Unsubscribe | undefined;
  let isUpdating = false;
  let isStale = false;

  const findDebugRun = (): ActiveRun | undefined =>
    runs.activeRuns
      .getState()
      .runs.find(({ run, debugSession }) => debugSession && run.mode !== 'dry');

  async function renderControl(): Promise<void> {
    const isAllowed = await windows.isAllowed();
    const activeRun = findDebugRun();
    if (isAllowed && activeRun?.debugSession && !platform.appLifecycle.isInForeground()) {
      const root = buildDebugControl(core, activeRun, activeRun.debugSession);
      await windows.showFloatingWindow(WINDOW_ID, root, OVERLAY_POSITIONS.bottom);
    } else {
      await windows.hideWindow(WINDOW_ID);
    }
  }

  // Steps can change faster than a window renders, so changes during a render share the next one.
  async function updateControl(): Promise<void> {
    isStale = true;
    if (!isUpdating) {
      isUpdating = true;
      while (isStale) {
        isStale = false;
        await renderControl().catch(logWarning);
      }
      isUpdating = false;
    }
  }

  function handleChange(): void {
    const session = findDebugRun()?.debugSession ?? undefined;
    if (session || watchedSession) {
      void updateControl();
    }
    if (session !== watchedSession) {
      unsubscribeFromSession?.();
      unsubscribeFromSession = session?.state.subscribe(handleChange);
      watchedSession = session;
    }
  }

  runs.activeRuns.subscribe(handleChange);
  platform.overlayWindows.subscribeToAppVisibility(handleChange);
}
