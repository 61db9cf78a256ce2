import {useWindowDimensions} from 'react-native';

/** The width that a row of icon, text and badge needs at the default text size. */
const MIN_ROW_WIDTH = 260;

/** Returns true if the text size is too large for side-by-side layouts on this screen. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width < MIN_ROW_WIDTH * fontScale;
}
