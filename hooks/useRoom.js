// How much room the window and the size of its text leave.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DESK_WIDTH, KEY_HEIGHT, READABLE_WIDTH, TARGET } from '../constants/measures.js';

// Above this text size, two labels no longer fit side by side on a phone.
const MOST_PAIRED_SCALE = 1.25;
// A browser enlarges text by zooming, which shows only as a page narrower than any phone.
const NARROWEST_PHONE = 320;
// What a five-row keypad, the offline strip and a two-line verdict need between the system bars.
const TALL_HEIGHT = 740;
// Below this, four rows of whole keys would hide a reading's verdict.
const LOW_HEIGHT = 560;

export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const clearHeight = height - top - bottom;
  return {
    wide: width > READABLE_WIDTH,
    desk: width >= DESK_WIDTH,
    tall: clearHeight >= TALL_HEIGHT,
    largeText: fontScale > MOST_PAIRED_SCALE || width < NARROWEST_PHONE,
    keyHeight: clearHeight < LOW_HEIGHT ? TARGET : KEY_HEIGHT,
  };
}
