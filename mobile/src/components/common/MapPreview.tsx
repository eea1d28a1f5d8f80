import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice, type MapProps } from '../../device';
import { themedStyles } from '../../theme/useTheme';

/** A strip of map for the `hero` of a screen, or nothing in a build with no map. */
export function MapPreview({
  height = 140,
  ...map
}: MapProps & { height?: number }): ReactElement | null {
  const styles = useStyles();
  const { Map } = useDevice();
  // A map is slow to start, so the rest of the screen is drawn first.
  const isDue = useDeferredValue(true, false);
  if (!Map) return null;

  return (
    <View style={[styles.strip, { height }]}>{isDue && <Map interactive={false} {...map} />}</View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: { overflow: 'hidden', backgroundColor: colors.muted },
}));
