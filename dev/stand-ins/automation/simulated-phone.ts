import { createStore } from 'zustand/vanilla';
import { areBoundsEqual, containsPoint } from '../../../src/automation/geometry';
import { KEY_CODES } from '../../../src/automation/key-codes';
import type {
  GlobalAction,
  NodeAction,
  NodeLocator,
  Point,
  Screenshot,
  Stroke,
  UiTree,
} from '../../../src/platform/automation';
import { PlatformError } from '../../../src/platform/platform-error';
import {
  createAppData,
  createPhoneState,
  getAppSwitch,
  LAUNCHER_PACKAGE,
  type PhoneState,
  type RecordedGesture,
} from './phone-state';
import { listActiveWindows } from './phone-windows';
import { renderPhoneSvg } from './render-phone-svg';
import { buildUiTree, flattenWidgets, getClassName, isInteractive, type Widget } from './widgets';

const LONG_PRESS_MS = 400;
const KEY_ACTIONS: Record<number, GlobalAction> = {
  [KEY_CODES.back]: 'back',
  [KEY_CODES.home]: 'home',
  [KEY_CODES.recents]: 'recents',
};

function getGestureType({ points, durationMs, holdMs = 0 }: Stroke): RecordedGesture['type'] {
  if (points.length === 1) {
    return durationMs >= LONG_PRESS_MS ? 'longPress' : 'tap';
  }
  return holdMs > 0 ? 'drag' : 'swipe';
}

/** A phone with a few apps, which every stand-in backend operates. */
export class SimulatedPhone {
  readonly state = createStore<PhoneState>(createPhoneState);
  /** Replaces the apps' tree, for a test with trees of its own. */
  treeSource: (() => UiTree | null) | undefined;
  /** Turns renderSvg's picture into a PNG file. The vision stand-ins set it. */
  screenshotSource: (() => Promise<Screenshot>) | undefined;
  private enteredPin = '';

  reset(): void {
    this.treeSource = undefined;
    this.state.setState(createPhoneState(), true);
  }

  readTree(): UiTree | null {
    const state = this.state.getState();
    return this.treeSource ? this.treeSource() : buildUiTree(state, listActiveWindows(state));
  }

  renderSvg(): string {
    return renderPhoneSvg(this.state.getState());
  }

  async takeScreenshot(): Promise<Screenshot> {
    if (!this.screenshotSource) {
      throw new PlatformError('SCREENSHOT_FAILED', 'screenshotSource is not set.');
    }
    return this.screenshotSource();
  }

  launchApp(packageName: string, isRestarted = false): void {
    this.state.setState((state) => ({
      ...(isRestarted && createAppData()),
      ...getAppSwitch(state, packageName),
    }));
  }

  closeApp(packageName: string): void {
    if (packageName === this.state.getState().packageName) {
      this.launchApp(LAUNCHER_PACKAGE, true);
    }
  }

  performGesture(strokes: Stroke[]): void {
    for (const stroke of strokes) {
      const { points, durationMs } = stroke;
      const gesture = { type: getGestureType(stroke), ...points[0]!, points, durationMs };
      this.state.setState(({ gestures }) => ({ gestures: [...gestures, gesture] }));
      if (gesture.type === 'tap') {
        this.handleTap(gesture);
      } else if (points.length > 1) {
        this.handleSwipe(gesture, points[points.length - 1]!);
      }
    }
  }

  performGlobalAction(action: GlobalAction): void {
    const { panel, previousPackageName } = this.state.getState();
    if (action === 'back') {
      this.goBack();
    } else if (action === 'home') {
      this.launchApp(LAUNCHER_PACKAGE);
    } else if (action === 'lockScreen') {
      this.state.setState({ isOn: false, isLocked: true });
    } else if (action === 'recents' && panel === 'recents') {
      this.launchApp(previousPackageName);
    } else {
      this.state.setState({ panel: action === 'closeNotifications' ? null : action });
    }
  }

  performNodeAction({ bounds, className }: NodeLocator, action: NodeAction): boolean {
    const widget = this.listWidgets().find(
      (item) => areBoundsEqual(item.bounds, bounds) && getClassName(item) === className,
    );
    if (widget?.kind === 'slider' && action.type === 'setProgress') {
      this.setValue(widget, Math.round(action.value));
      return true;
    }
    return widget?.kind === 'field' && this.performFieldAction(widget, action);
  }

  typeText(text: string): void {
    if (this.state.getState().isLocked) {
      this.enteredPin += text;
      return;
    }
    const field = this.findFocusedField();
    if (!field) {
      throw new PlatformError('TEXT_INPUT_FAILED', 'No field has the input focus.');
    }
    const content = field.text ?? '';
    const { start = content.length, end = content.length } = this.state.getState().selection ?? {};
    this.setValue(field, content.slice(0, start) + text + content.slice(end));
  }

  pressKey(keyCode: number): void {
    const { isLocked, pin, pressedKeyCodes, clipboard } = this.state.getState();
    this.state.setState({ pressedKeyCodes: [...pressedKeyCodes, keyCode] });
    const field = this.findFocusedField();
    if (KEY_ACTIONS[keyCode]) {
      this.performGlobalAction(KEY_ACTIONS[keyCode]);
    } else if (keyCode === KEY_CODES.wakeUp) {
      this.state.setState({ isOn: true });
    } else if (isLocked && keyCode === KEY_CODES.enter) {
      this.state.setState({ isLocked: this.enteredPin !== pin });
      this.enteredPin = '';
    } else if (isLocked && keyCode >= 7 && keyCode <= 16) {
      this.enteredPin += keyCode - 7;
    } else if (field && keyCode === KEY_CODES.enter) {
      this.performFieldAction(field, { type: 'imeEnter' });
    } else if (field && keyCode === KEY_CODES.delete) {
      this.setValue(field, [...(field.text ?? '')].slice(0, -1).join(''));
    } else if (field && keyCode === KEY_CODES.paste) {
      this.typeText(clipboard);
    }
  }

  private listWidgets(): Widget[] {
    return listActiveWindows(this.state.getState()).flatMap(({ root }) => flattenWidgets(root));
  }

  /** The widgets under point in the topmost window there, innermost first. */
  private listWidgetsAt(point: Point): Widget[] {
    const listHits = (widget: Widget): Widget[] =>
      containsPoint(widget.bounds, point)
        ? [...(widget.children ?? []).flatMap(listHits), widget]
        : [];
    const windows = this.treeSource ? [] : listActiveWindows(this.state.getState());
    return windows.map(({ root }) => listHits(root)).find((hits) => hits.length > 0) ?? [];
  }

  private findFocusedField(): Widget | undefined {
    const { focusedId } = this.state.getState();
    return this.listWidgets().find(({ kind, id }) => kind === 'field' && id === focusedId);
  }

  private setValue({ id = '' }: Widget, value: string | number | boolean): void {
    this.state.setState(({ values }) => ({ values: { ...values, [id]: value }, selection: null }));
  }

  private performFieldAction(field: Widget, action: NodeAction): boolean {
    const { clipboard, selection } = this.state.getState();
    this.state.setState({ focusedId: field.id });
    switch (action.type) {
      case 'setText':
        this.setValue(field, action.text);
        break;
      case 'setSelection':
        this.state.setState({ selection: { start: action.start, end: action.end } });
        break;
      case 'copy':
        this.state.setState({ clipboard: field.text?.slice(selection?.start, selection?.end) });
        break;
      case 'paste':
        this.typeText(clipboard);
        break;
      case 'imeEnter':
        this.state.setState(field.getChanges?.() ?? { isKeyboardVisible: false });
        break;
      default:
        return action.type === 'focus';
    }
    return true;
  }

  private goBack(): void {
    const { isKeyboardVisible, popup, panel } = this.state.getState();
    if (isKeyboardVisible || popup || panel) {
      this.state.setState({ isKeyboardVisible: false, popup: null, panel: null });
    } else {
      this.launchApp(LAUNCHER_PACKAGE);
    }
  }

  private handleKeyTap({ text = '' }: Widget): void {
    if (text === 'Del' || text === 'Enter') {
      this.pressKey(text === 'Del' ? KEY_CODES.delete : KEY_CODES.enter);
    } else {
      this.typeText(text === 'Space' ? ' ' : text);
    }
  }

  private handleTap(point: Point): void {
    const widget = this.listWidgetsAt(point).find(
      (item) => item.kind === 'key' || isInteractive(item),
    );
    if (!widget || widget.isDisabled) {
      return;
    }
    if (widget.kind === 'key') {
      this.handleKeyTap(widget);
    } else if (widget.kind === 'field') {
      this.state.setState({ focusedId: widget.id, selection: null, isKeyboardVisible: true });
    } else if (widget.kind === 'slider') {
      this.moveSlider(widget, point);
    } else if (widget.isChecked === undefined) {
      this.state.setState(widget.getChanges?.() ?? {});
    } else {
      this.setValue(widget, !widget.isChecked);
    }
  }

  private moveSlider(slider: Widget, { x }: Point): void {
    const { left, right } = slider.bounds;
    this.setValue(slider, Math.round(Math.min(Math.max((x - left) / (right - left), 0), 1) * 100));
  }

  private handleSwipe(start: Point, end: Point): void {
    const { isLocked, pin, scrollOffset } = this.state.getState();
    const widget = this.listWidgetsAt(start).find(
      ({ kind }) => kind === 'list' || kind === 'slider',
    );
    if (isLocked) {
      this.state.setState({ isLocked: pin !== '' || end.y >= start.y });
    } else if (widget?.kind === 'slider') {
      this.moveSlider(widget, end);
    } else if (widget) {
      const offset = Math.max(scrollOffset + start.y - end.y, 0);
      this.state.setState({ scrollOffset: Math.min(offset, widget.maxScrollOffset ?? 0) });
    }
  }
}
