import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';
import { useIsVisible } from '../../../hooks';
import { floatingShadow, radii, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

// The library's own background and handle present themselves to screen readers as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function useAndroidBack(onBack: () => void): void {
  const isVisible = useIsVisible();
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isVisible) return;

    const listener = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => listener.remove();
  }, [isVisible]);
}

interface SheetProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted, and as high as what it holds. */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  useAndroidBack(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <BottomSheet
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={Background}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.s },
  grip: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.outline },
  content: { gap: 10, paddingHorizontal: spacing.l, paddingBottom: spacing.m },
}));
