// How much room the window and the size of its text leave.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESK_WIDTH, READABLE_WIDTH } from '../constants/measures.js';

// Above this text size, two labels no longer fit side by side on a phone.
const MOST_PAIRED_SCALE = 1.25;
// What a five-row keypad, the offline strip and a two-line verdict need between the system bars.
const TALL_HEIGHT = 740;

export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const clearHeight = height - top - bottom;
  return {
    wide: width > READABLE_WIDTH,
    desk: width >= DESK_WIDTH,
    tall: clearHeight >= TALL_HEIGHT,
    largeText: fontScale > MOST_PAIRED_SCALE,
  };
}
