import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * Returns the keyboard's height above the navigation bar, or 0 while it is closed. Android does
 * not resize an edge-to-edge window, so layouts pad themselves by this height.
 */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setHeight(Math.max(0, event.endCoordinates.height)),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
