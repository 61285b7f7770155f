import { Dimensions } from 'react-native';

/** Makes `useWindowDimensions` report fontScale. React Native for Web always reports 1. */
export function reportFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
