import { useWindowDimensions } from 'react-native';
import { LARGEST_FONT_SCALE } from '../theme/tokens';

/** How much larger than usual the app's text is drawn. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
}
