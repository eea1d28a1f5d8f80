import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { floatingShadow, radii, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Text } from './Text';

const SHORTEST_MS = 3000;
const READING_MS_PER_LETTER = 70;
const CLEAR_OF_HEADER = 72;
const CLEAR_OF_FOOTER = 92;

/** Small news that needs no answer. */
export function showToast(message: string): void {
  const visibilityTime = Math.max(SHORTEST_MS, message.length * READING_MS_PER_LETTER);
  // The library avoids the keyboard on iOS alone.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';

  Toast.show({ type: 'news', text1: message, visibilityTime, position });
  AccessibilityInfo.announceForAccessibility(message);
}

function News({ text }: { text?: string }): ReactElement {
  const styles = useStyles();

  return (
    <View role="status" style={styles.toast}>
      <Text variant="medium" color="onFill">
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = { news: ({ text1, isVisible }) => isVisible && <News text={text1} /> };

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={styles.host}>
      <Toast
        config={config}
        type="news"
        position="bottom"
        topOffset={top + CLEAR_OF_HEADER}
        bottomOffset={bottom + CLEAR_OF_FOOTER}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.l,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    backgroundColor: colors.text,
    borderRadius: radii.l,
    pointerEvents: 'none',
    ...floatingShadow,
  },
}));
