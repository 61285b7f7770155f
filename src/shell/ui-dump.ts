import type { Bounds, Size, UiNode, UiTree, UiWindow } from '../platform/automation-tree';

// A dump is machine-written, with attributes only. Scanning it is far faster than building a DOM.
const TAG_PATTERN = /<(\/?)(node|window|display)\b((?:\s+[\w:-]+=(?:"[^"]*"|'[^']*'))*)\s*(\/?)>/g;
const ATTRIBUTE_PATTERN = /([\w:-]+)=(?:"([^"]*)"|'([^']*)')/g;
const ENTITY_PATTERN = /&(?:#(\d+)|#x([\da-f]+)|(\w+));/gi;
const NAMED_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const EDITABLE_CLASS_PATTERN = /EditText$|AutoCompleteTextView$/;
const WINDOW_TYPES: Record<string, UiWindow['type']> = {
  TYPE_APPLICATION: 'application',
  TYPE_INPUT_METHOD: 'keyboard',
  TYPE_ACCESSIBILITY_OVERLAY: 'overlay',
};

type Attributes = Record<string, string | undefined>;

function parseAttributes(source: string): Attributes {
  const attributes: Attributes = {};
  for (const match of source.matchAll(ATTRIBUTE_PATTERN)) {
    attributes[match[1]!] = match[2] ?? match[3];
  }
  return attributes;
}

/** OverlayRootView.kt reports this class. Its subtree is left out. */
const OVERLAY_CLASS_NAME = 'com.tapwren.Overlay';
const SKIPPED_INDEX = -2;

function decodeText(text = ''): string {
  return text.replace(ENTITY_PATTERN, (entity, decimal?: string, hex?: string, name?: string) =>
    name
      ? (NAMED_ENTITIES[name] ?? entity)
      : String.fromCodePoint(decimal ? Number(decimal) : parseInt(hex!, 16)),
  );
}

function parseBounds(source = ''): Bounds {
  const [left = 0, top = 0, right = 0, bottom = 0] = source.match(/-?\d+/g)?.map(Number) ?? [];
  return { left, top, right, bottom };
}

function createNode(attributes: Attributes, parentIndex: number, windowIndex: number): UiNode {
  const className = decodeText(attributes.class);
  const isPassword = attributes.password === 'true';
  const isShowingHint = attributes.text === attributes.hint;
  return {
    parentIndex,
    windowIndex,
    text: isPassword || isShowingHint ? '' : decodeText(attributes.text),
    description: decodeText(attributes['content-desc']),
    hint: decodeText(attributes.hint),
    resourceId: decodeText(attributes['resource-id']),
    className,
    bounds: parseBounds(attributes.bounds),
    isClickable: attributes.clickable === 'true',
    isEnabled: attributes.enabled === 'true',
    isCheckable: attributes.checkable === 'true',
    isChecked: attributes.checked === 'true',
    isSelected: attributes.selected === 'true',
    isFocused: attributes.focused === 'true',
    isScrollable: attributes.scrollable === 'true',
    isEditable: isPassword || EDITABLE_CLASS_PATTERN.test(className),
    isPassword,
  };
}

/**
 * Parses the output of `uiautomator dump`, with or without `--windows`. Returns null for an error
 * message, a truncated dump or one without nodes. Without screenSize, the windows' extent is used.
 */
export function parseUiDump(xml: string, screenSize?: Size): UiTree | null {
  const windows: UiWindow[] = [];
  const nodes: UiNode[] = [];
  const openIndexes: number[] = [];
  let windowAttributes: Attributes = {};
  let isOnMainDisplay = true;
  let activePackageName: string | undefined;

  for (const [, closingSlash, tagName, attributeSource, selfClosingSlash] of xml.matchAll(
    TAG_PATTERN,
  )) {
    const attributes = parseAttributes(attributeSource!);
    if (tagName === 'display') {
      isOnMainDisplay = attributes.id === '0';
    } else if (tagName === 'window') {
      windowAttributes = attributes;
    } else if (closingSlash) {
      openIndexes.pop();
    } else if (attributes.class === OVERLAY_CLASS_NAME || openIndexes.at(-1) === SKIPPED_INDEX) {
      if (!selfClosingSlash) {
        openIndexes.push(SKIPPED_INDEX);
      }
    } else if (isOnMainDisplay) {
      if (openIndexes.length === 0) {
        const packageName = attributes.package ?? '';
        const type = WINDOW_TYPES[windowAttributes.type ?? 'TYPE_APPLICATION'] ?? 'system';
        const bounds = parseBounds(windowAttributes.bounds ?? attributes.bounds);
        windows.push({ type, packageName, bounds });
        if (type === 'application' && windowAttributes.active === 'true') {
          activePackageName = packageName;
        }
      }
      nodes.push(createNode(attributes, openIndexes.at(-1) ?? -1, windows.length - 1));
      if (!selfClosingSlash) {
        openIndexes.push(nodes.length - 1);
      }
    }
  }

  if (nodes.length === 0 || openIndexes.length > 0) {
    return null;
  }
  return {
    screenSize: screenSize ?? {
      width: Math.max(...windows.map(({ bounds }) => bounds.right)),
      height: Math.max(...windows.map(({ bounds }) => bounds.bottom)),
    },
    packageName:
      activePackageName ?? windows.find(({ type }) => type === 'application')?.packageName ?? '',
    windows,
    nodes,
  };
}
