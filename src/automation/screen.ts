import { throwIfAborted } from '../engine/run-session';
import type { StepClock, StepContext, StepLog } from '../engine/step-context';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type {
  GlobalAction,
  NodeAction,
  Point,
  ScreenBackend,
  Screenshot,
  ScreenState,
  Size,
  Stroke,
  UiNode,
  UiTree,
} from '../platform/automation';
import { getErrorCode } from '../platform/platform-error';
import { resolvePoint, type ScreenPoint } from './geometry';
import { KEY_CODES } from './key-codes';
import { ScreenSession, type ScreenDependencies } from './screen-session';
import { createPress } from './strokes';

const POLL_INTERVAL_MS = 500;
/** Keeps an animated screen, which sends events without pause, from causing a busy loop. */
const MIN_POLL_INTERVAL_MS = 30;
const WAKE_TIMEOUT_SECONDS = 1;
const READ_TIMEOUT_SECONDS = 5;
const RESTORE_TIMEOUT_SECONDS = 5;

export interface AccessOptions {
  /** The step works on the lock screen. */
  allowsLocked?: boolean;
  /** The step does not depend on the app that was in front before an idle wait. */
  ignoresApp?: boolean;
  /** The step must not act through the accessibility service. */
  needsShell?: boolean;
}

type Check<Result> = () => Result | undefined | Promise<Result | undefined>;

/** The `screen` effect: one step's access to the screen. The first call takes the run's session. */
export class Screen {
  readonly clock: StepClock;
  readonly log: StepLog;
  private readonly session: ScreenSession;
  private backend: ScreenBackend | undefined;
  private needsShell = false;
  private size: Size = { width: 0, height: 0 };

  constructor(
    private readonly context: StepContext,
    private readonly dependencies: ScreenDependencies,
  ) {
    const { clock, log, run } = context;
    this.clock = clock;
    this.log = log;
    this.session = run.getResource('screen', () => new ScreenSession(run, dependencies));
  }

  /** Takes the screen and wakes it. Call it first to pass options; other methods use the defaults. */
  async acquire(options: AccessOptions = {}): Promise<ScreenBackend> {
    if (!this.backend) {
      this.needsShell = options.needsShell ?? this.needsShell;
      const backend = await this.session.acquire(this.context.signal, this.needsShell);
      const { isLocked, size } = await this.wakeDisplay(backend);
      if (isLocked && !options.allowsLocked) {
        throw new UserError('screen.error.locked');
      }
      this.backend = backend;
      this.size = size;
      await this.session.applyScreenSize(size);
      if (options.ignoresApp) {
        this.session.suspendedPackageName = '';
      } else if (!isLocked) {
        await this.restoreApp();
      }
    }
    // A stopped step keeps running in the background, and must not reach the screen any more.
    throwIfAborted(this.context.signal);
    return this.backend;
  }

  async hasBackend(): Promise<boolean> {
    return (await this.dependencies.backends.findActiveBackend()) !== undefined;
  }

  getState(): Promise<ScreenState> {
    return this.dependencies.platform.screenControl.getState();
  }

  /** The size at the start of the step. */
  async getSize(): Promise<Size> {
    await this.acquire();
    return this.size;
  }

  async resolvePoint(point: ScreenPoint): Promise<Point> {
    return resolvePoint(point, await this.getSize());
  }

  /** Returns null when the screen cannot be read now. Moves to the next backend when one is lost. */
  async findTree(): Promise<UiTree | null> {
    const backend = await this.acquire();
    try {
      return await backend.readTree();
    } catch (error) {
      if (getErrorCode(error) !== 'BACKEND_DISCONNECTED') {
        throw error;
      }
      this.backend = await this.session.acquire(this.context.signal, this.needsShell);
      return this.backend.readTree();
    }
  }

  async readTree(): Promise<UiTree> {
    const tree = await this.pollTree((currentTree) => currentTree, READ_TIMEOUT_SECONDS);
    if (!tree) {
      throw new UserError('screen.error.noTree');
    }
    return tree;
  }

  /**
   * Calls check every 500 ms and after each screen change, and returns its first result that is not
   * undefined. Returns undefined after timeoutSeconds. check runs at least once.
   */
  async pollUntil<Result>(
    check: Check<Result>,
    timeoutSeconds: number,
  ): Promise<Result | undefined> {
    await this.acquire();
    return this.poll(check, timeoutSeconds);
  }

  /** pollUntil over the trees that can be read. */
  pollTree<Result>(
    check: (tree: UiTree) => Result | undefined,
    timeoutSeconds: number,
  ): Promise<Result | undefined> {
    return this.pollUntil(async () => {
      const tree = await this.findTree();
      return tree ? check(tree) : undefined;
    }, timeoutSeconds);
  }

  /**
   * Polls screenshots as an idle wait: other macros may use the screen, and the display may sleep,
   * during which check is not called. For an image watch, which may have no timeout.
   */
  async watchUntil<Result>(
    check: (screenshot: Screenshot) => Promise<Result | undefined>,
    timeoutSeconds = Infinity,
  ): Promise<Result | undefined> {
    const { backends } = this.dependencies;
    this.context.run.setBackend((await backends.getActiveBackend()).name);
    this.backend = undefined;
    const result = await this.clock.waitIdle(() =>
      this.poll(async () => {
        const { isOn } = await this.getState();
        return isOn
          ? check(await this.captureScreen(await backends.getActiveBackend()))
          : undefined;
      }, timeoutSeconds),
    );
    if (result !== undefined) {
      // The next step acts on what was just seen, whichever app shows it.
      await this.session.forgetSuspendedApp();
    }
    return result;
  }

  async takeScreenshot(): Promise<Screenshot> {
    return this.captureScreen(await this.acquire({ allowsLocked: true }));
  }

  private captureScreen(backend: ScreenBackend): Promise<Screenshot> {
    return this.dependencies.overlays.runWithoutOverlays(() =>
      this.session.takeScreenshot(backend),
    );
  }

  async performGesture(strokes: Stroke[]): Promise<void> {
    await this.acquire();
    const touchPoints = strokes.map(({ points }) => points[0]!);
    await this.dependencies.overlays.avoidOverlays(touchPoints, () =>
      this.session.avoidStopButton(touchPoints, async () =>
        (await this.acquire()).performGesture(strokes),
      ),
    );
  }

  async tapPoint(point: ScreenPoint): Promise<void> {
    await this.performGesture([createPress(await this.resolvePoint(point))]);
  }

  async performNodeAction(node: UiNode, action: NodeAction): Promise<boolean> {
    const { bounds, className, resourceId } = node;
    return (await this.acquire()).performNodeAction({ bounds, className, resourceId }, action);
  }

  async performGlobalAction(action: GlobalAction): Promise<void> {
    await (await this.acquire()).performGlobalAction(action);
  }

  async typeText(text: string): Promise<void> {
    await (await this.acquire()).typeText(text);
  }

  /** Returns false when no available backend can send that key. */
  async pressKey(keyCode: number, isLongPress = false): Promise<boolean> {
    const backend = await this.acquire();
    if (await backend.pressKey(keyCode, isLongPress)) {
      return true;
    }
    const shellBackend = await this.dependencies.backends.findShellBackend();
    return (await shellBackend?.pressKey(keyCode, isLongPress)) ?? false;
  }

  private async poll<Result>(
    check: Check<Result>,
    timeoutSeconds: number,
  ): Promise<Result | undefined> {
    const { changes } = this.session;
    const deadlineMs = this.clock.getElapsedMs() + timeoutSeconds * 1000;
    for (;;) {
      const startMs = this.clock.getElapsedMs();
      const { eventCount } = changes;
      const result = await check();
      const endMs = this.clock.getElapsedMs();
      if (result !== undefined || endMs >= deadlineMs) {
        return result;
      }
      if (changes.eventCount === eventCount) {
        const dueMs = Math.min(startMs + POLL_INTERVAL_MS, deadlineMs);
        await changes.sleep(Math.max(dueMs - endMs, 0), this.context.signal);
      }
      const earlyMs = startMs + MIN_POLL_INTERVAL_MS - this.clock.getElapsedMs();
      if (earlyMs > 0) {
        await this.clock.sleep(earlyMs);
      }
    }
  }

  private async wakeDisplay(backend: ScreenBackend): Promise<ScreenState> {
    const findAwakeState = async (): Promise<ScreenState | undefined> => {
      const state = await this.getState();
      return state.isOn ? state : undefined;
    };
    let state = await findAwakeState();
    if (!state) {
      await this.dependencies.platform.screenControl.setKeptOn(true);
      await backend.pressKey(KEY_CODES.wakeUp, false);
      state = await this.poll(findAwakeState, WAKE_TIMEOUT_SECONDS);
    }
    if (!state) {
      throw new UserError('screen.error.asleep');
    }
    return state;
  }

  /** After an idle wait another app may be in front, and the macro's taps must not land in it. */
  private async restoreApp(): Promise<void> {
    const packageName = this.session.suspendedPackageName;
    const isInFront = (tree: UiTree): true | undefined =>
      tree.packageName === packageName || undefined;
    if (packageName !== '' && !(await this.pollTree(isInFront, 0))) {
      const { apps } = this.dependencies.platform;
      const app = (await apps.listApps()).find((item) => item.packageName === packageName);
      // The home screen is the usual app without a launcher icon.
      await (app ? this.dependencies.launchApp(packageName) : this.performGlobalAction('home'));
      const appName = app?.label ?? packageName;
      if (!(await this.pollTree(isInFront, RESTORE_TIMEOUT_SECONDS))) {
        throw new UserError('screen.error.appChanged', { app: appName });
      }
      this.log.addMessage(translate('screen.log.appRestored', { app: appName }));
    }
    this.session.suspendedPackageName = '';
  }
}
