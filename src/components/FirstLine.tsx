import type { JSX, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { BODY_LINE_HEIGHT } from './Text';

/** Centres an icon on the first line of the body text beside it, at any font size. */
export function FirstLine({ children }: { children: ReactNode }): JSX.Element {
  const minHeight = BODY_LINE_HEIGHT * useWindowDimensions().fontScale;
  return (
    <View className="justify-center self-start" style={{ minHeight }}>
      {children}
    </View>
  );
}
