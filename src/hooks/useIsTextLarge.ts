import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** Whether the font scale is so large that a row's text needs the width of its decorative picture. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
