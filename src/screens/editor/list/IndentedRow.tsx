import { range } from 'es-toolkit';
import type { JSX, ReactNode } from 'react';
import { View } from 'react-native';
import { TILE_COLORS } from '../../../theme/tokens';

const INDENT_WIDTH = 22;
const FULL_INDENT_COUNT = 3;
const NARROW_INDENT_WIDTH = 8;
const MAX_INDENT_COUNT = 8;

/** Deep levels indent less, and then not at all, so that a sentence keeps most of a phone's width. */
export function getIndentation(depth: number): number {
  const narrowCount = Math.max(0, Math.min(depth, MAX_INDENT_COUNT) - FULL_INDENT_COUNT);
  return Math.min(depth, FULL_INDENT_COUNT) * INDENT_WIDTH + narrowCount * NARROW_INDENT_WIDTH;
}

export interface IndentedRowProps {
  depth: number;
  children: ReactNode;
}

/** Indents a row and draws one guide line for each block around it. */
export function IndentedRow({ depth, children }: IndentedRowProps): JSX.Element {
  return (
    <View className="py-[3px]" style={{ paddingLeft: getIndentation(depth) }}>
      {range(Math.min(depth, MAX_INDENT_COUNT)).map((level) => (
        <View
          key={level}
          className="absolute bottom-0 top-0 w-0.5"
          style={{
            left: (getIndentation(level) + getIndentation(level + 1)) / 2 - 1,
            backgroundColor: TILE_COLORS.indigo,
          }}
        />
      ))}
      {children}
    </View>
  );
}
