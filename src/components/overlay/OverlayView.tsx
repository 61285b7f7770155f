import { createContext, useContext, type JSX, type ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  TextInput,
  View,
  type InputModeOptions,
  type ViewStyle,
} from 'react-native';
import type {
  InputNode,
  MediaNode,
  OverlayColor,
  OverlayNode,
  StackNode,
} from '../../platform/overlay';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, type ColorToken } from '../../theme/tokens';
import { Icon } from '../Icon';
import { FONT_FAMILIES, Text } from '../Text';

const INPUT_MODES: Record<InputNode['keyboard'], InputModeOptions> = {
  text: 'text',
  multiline: 'text',
  password: 'text',
  email: 'email',
  phone: 'tel',
  digits: 'numeric',
  decimal: 'decimal',
};
/** An indeterminate bar is drawn at rest. */
const INDETERMINATE_BAR = { left: '30%', width: '35%' } as const;

export interface OverlayViewProps {
  root: StackNode;
  /** Without it the overlay is only a picture of itself. */
  isInteractive?: boolean;
  hasShadow?: boolean;
  /** Replaces the tile that names an image or a page. */
  renderMedia?(node: MediaNode): ReactNode;
}

const OptionsContext = createContext<Omit<OverlayViewProps, 'root'>>({});

/** Draws an overlay's description with React, following the layout rules of NodeRenderer.kt. */
export function OverlayView({ root, hasShadow = true, ...options }: OverlayViewProps): JSX.Element {
  const layout: ViewStyle = {
    width: root.width,
    height: root.height,
    maxWidth: '100%',
    flexShrink: 1,
  };
  return (
    <OptionsContext value={options}>
      <StackView
        node={root}
        layout={hasShadow ? { ...layout, ...FLOATING_SHADOW } : { ...layout, flex: 1 }}
      />
    </OptionsContext>
  );
}

interface NodeProps<Node = OverlayNode> {
  node: Node;
  layout: ViewStyle;
}

function useColorResolver(): (color: OverlayColor | undefined) => string | undefined {
  const { colors } = useTheme();
  return (color) => colors[color as ColorToken] ?? color;
}

function getChildLayout(
  { type, width, height, isFlexible }: OverlayNode,
  parentType: StackNode['type'],
): ViewStyle {
  if (parentType === 'column') {
    return { width, height, flexShrink: isFlexible ? 1 : 0 };
  }
  return isFlexible
    ? { height, flex: 1 }
    : { width, height, flexShrink: type === 'text' && !width ? 1 : 0 };
}

function StackView({ node, layout }: NodeProps<StackNode>): JSX.Element {
  const resolveColor = useColorResolver();
  const { isInteractive } = useContext(OptionsContext);
  const style: ViewStyle = {
    ...layout,
    flexDirection: node.type,
    alignItems: node.type === 'row' ? 'center' : 'stretch',
    justifyContent: node.isCentered ? 'center' : 'flex-start',
    gap: node.gap,
    paddingVertical: node.padding?.[0],
    paddingHorizontal: node.padding?.[1],
    backgroundColor: resolveColor(node.background),
    borderColor: resolveColor(node.borderColor),
    borderWidth: node.borderColor ? (node.borderWidth ?? 1) : 0,
    borderRadius: node.radius,
    overflow: 'hidden',
  };
  const children = node.children.map((child, index) => (
    <NodeView key={index} node={child} layout={getChildLayout(child, node.type)} />
  ));
  if (!node.onTap || !isInteractive) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Pressable
      role={node.isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={node.label}
      aria-checked={node.isChecked}
      onPress={node.onTap}
      onLongPress={node.onLongPress}
      className="active:opacity-70"
      style={style}
    >
      {children}
    </Pressable>
  );
}

function InputView({ node, layout }: NodeProps<InputNode>): JSX.Element {
  const { colors } = useTheme();
  const { isInteractive } = useContext(OptionsContext);
  const isMultiline = node.keyboard === 'multiline';
  const boxStyle = {
    minHeight: isMultiline ? 88 : 48,
    padding: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: node.isInvalid ? colors.danger : colors.field,
    backgroundColor: colors.field,
    width: layout.width,
  };
  if (!isInteractive) {
    return (
      <View style={boxStyle}>
        <Text numberOfLines={3}>
          {node.keyboard === 'password' ? node.initialText.replace(/./g, '•') : node.initialText}
        </Text>
      </View>
    );
  }
  return (
    <TextInput
      aria-label={node.label}
      defaultValue={node.initialText}
      onChangeText={node.onChangeText}
      inputMode={INPUT_MODES[node.keyboard]}
      multiline={isMultiline}
      secureTextEntry={node.keyboard === 'password'}
      style={{ ...boxStyle, color: colors.text, fontSize: 15, fontFamily: FONT_FAMILIES.regular }}
    />
  );
}

function MediaView({ node, layout }: NodeProps<MediaNode>): JSX.Element {
  const { renderMedia } = useContext(OptionsContext);
  return (
    <View style={layout}>
      {renderMedia?.(node) ?? (
        <View className="min-h-32 grow items-center justify-center gap-2 bg-field p-4">
          <Icon name={node.type === 'web' ? 'globe' : 'image'} color="muted" size={28} />
          <Text variant="caption" color="muted" numberOfLines={2} className="text-center">
            {node.type === 'web' ? node.url : node.path}
          </Text>
        </View>
      )}
    </View>
  );
}

function NodeView({ node, layout }: NodeProps): JSX.Element {
  const resolveColor = useColorResolver();
  switch (node.type) {
    case 'row':
    case 'column':
      return <StackView node={node} layout={layout} />;
    case 'input':
      return <InputView node={node} layout={layout} />;
    case 'image':
    case 'web':
      return <MediaView node={node} layout={layout} />;
    case 'icon':
      return (
        <View>
          <Icon name={node.name} size={node.size} color={node.color} />
        </View>
      );
    case 'text':
      return (
        <View style={layout}>
          <Text
            weight={node.font}
            numberOfLines={node.maxLineCount}
            maxFontSizeMultiplier={node.maxFontScale}
            style={{
              color: resolveColor(node.color),
              fontSize: node.size,
              lineHeight: Math.round(node.size * 1.35),
              textAlign: node.isCentered ? 'center' : 'left',
            }}
          >
            {node.text}
          </Text>
        </View>
      );
    case 'progress':
      return (
        <View style={layout} className="my-1 overflow-hidden rounded-full bg-muted/20">
          <View
            className="h-1.5 rounded-full bg-link"
            style={
              node.fraction === undefined ? INDETERMINATE_BAR : { width: `${node.fraction * 100}%` }
            }
          />
        </View>
      );
    case 'scroll':
      return (
        <ScrollView
          nestedScrollEnabled
          style={{ ...layout, flexGrow: 0, maxHeight: node.maxHeight }}
        >
          <NodeView node={node.child} layout={{}} />
        </ScrollView>
      );
    case 'horizontalScroll':
      return (
        <ScrollView horizontal style={layout} contentContainerStyle={{ flexGrow: 1 }}>
          <NodeView node={node.child} layout={{ flexGrow: 1 }} />
        </ScrollView>
      );
  }
}
