import type { GlobalAction, Point, UiTree } from '../../../src/platform/automation';
import type { SimulatedPhone } from '../automation/simulated-phone';
import type { Program } from './simulated-programs';

const KEYCODE_PASTE = 279;
const KEY_ACTIONS: Record<string, GlobalAction> = {
  '--longpress 26': 'powerMenu',
  223: 'lockScreen',
};
const STATUS_BAR_ACTIONS: Record<string, GlobalAction> = {
  'expand-notifications': 'notifications',
  'expand-settings': 'quickSettings',
  collapse: 'closeNotifications',
};
const WINDOW_TYPES = {
  application: 'TYPE_APPLICATION',
  keyboard: 'TYPE_INPUT_METHOD',
  system: 'TYPE_SYSTEM',
  overlay: 'TYPE_ACCESSIBILITY_OVERLAY',
};

function formatAttributes(attributes: Record<string, unknown>): string {
  const escapeText = (value: unknown): string =>
    String(value).replace(/[&<>"\n]/g, (character) => `&#${character.charCodeAt(0)};`);
  return Object.entries(attributes)
    .map(([name, value]) => `${name}="${escapeText(value)}"`)
    .join(' ');
}

/** Writes tree as `uiautomator dump --windows` does, with a hint in place of empty text. */
export function formatUiDump({ windows, nodes, packageName }: UiTree): string {
  const formatBounds = ({ bounds }: Pick<UiTree['nodes'][number], 'bounds'>): string =>
    `[${bounds.left},${bounds.top}][${bounds.right},${bounds.bottom}]`;
  const formatChildren = (parentIndex: number, windowIndex: number): string =>
    nodes
      .map((node, index) => {
        if (node.parentIndex !== parentIndex || node.windowIndex !== windowIndex) {
          return '';
        }
        const attributes = formatAttributes({
          text: node.text || node.hint,
          hint: node.hint,
          'resource-id': node.resourceId,
          class: node.className,
          package: windows[windowIndex]!.packageName,
          'content-desc': node.description,
          checkable: node.isCheckable,
          checked: node.isChecked,
          clickable: node.isClickable,
          enabled: node.isEnabled,
          focused: node.isFocused,
          scrollable: node.isScrollable,
          password: node.isPassword,
          selected: node.isSelected,
          bounds: formatBounds(node),
        });
        return `<node ${attributes}>${formatChildren(index, windowIndex)}</node>`;
      })
      .join('');
  const windowElements = windows.map((window, index) => {
    const attributes = formatAttributes({
      bounds: formatBounds(window),
      active: window.packageName === packageName,
      type: WINDOW_TYPES[window.type],
    });
    return `<window ${attributes}><hierarchy>${formatChildren(-1, index)}</hierarchy></window>`;
  });
  return `<displays><display id="0">${windowElements.join('')}</display></displays>`;
}

/** `input`, `cmd statusbar` and `sleep`, with the limits of the real ones. */
export function createScreenPrograms(
  phone: SimulatedPhone,
  getClipboardText: () => string,
): Record<string, Program> {
  let motionPoints: Point[] = [];

  function pressKey(operands: string[]): void {
    const keyCode = Number(operands.at(-1));
    const action = KEY_ACTIONS[operands.join(' ')];
    if (keyCode === KEYCODE_PASTE) {
      phone.state.setState({ clipboard: getClipboardText() });
    }
    return action ? phone.performGlobalAction(action) : phone.pressKey(keyCode);
  }

  function sendMotionEvent([action, x, y]: string[]): void {
    if (action === 'UP') {
      phone.performGesture([{ points: motionPoints, startMs: 0, durationMs: 300, holdMs: 1 }]);
    } else {
      motionPoints = [...(action === 'DOWN' ? [] : motionPoints), { x: Number(x), y: Number(y) }];
    }
  }

  const inputCommands: Record<string, (operands: string[]) => void> = {
    keyevent: pressKey,
    motionevent: sendMotionEvent,
    tap: ([x, y]) =>
      phone.performGesture([
        { points: [{ x: Number(x), y: Number(y) }], startMs: 0, durationMs: 0 },
      ]),
    swipe(operands) {
      const [x = 0, y = 0, endX = 0, endY = 0, durationMs = 0] = operands.map(Number);
      const movedPoints = x === endX && y === endY ? [] : [{ x: endX, y: endY }];
      phone.performGesture([{ points: [{ x, y }, ...movedPoints], startMs: 0, durationMs }]);
    },
    text([text = '']) {
      if (/[^ -~]/.test(text)) {
        throw new Error('java.lang.NullPointerException');
      }
      phone.typeText(text.replaceAll('%s', ' '));
    },
  };

  return {
    sleep: () => '',
    input([name = '', ...operands]) {
      inputCommands[name]?.(operands);
      return name in inputCommands ? '' : undefined;
    },
    cmd([service, name = '']) {
      const action = service === 'statusbar' ? STATUS_BAR_ACTIONS[name] : undefined;
      if (!action) {
        return undefined;
      }
      phone.performGlobalAction(action);
      return '';
    },
  };
}
