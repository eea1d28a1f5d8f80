import { NavigationContext } from '@react-navigation/native';
import { use, useLayoutEffect, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { FormScroll } from './FormScroll';
import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Runs from edge to edge above the body, and scrolls with it. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False gives a bare body that fills the screen, for a map or a list that scrolls itself. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** Through the screen's view controller, since `StatusBar` uses a call that iOS has deprecated. */
function useStatusBar(isOnHero: boolean): void {
  const screen = use(NavigationContext);
  const statusBarStyle = useTheme().scheme === 'dark' || isOnHero ? 'light' : 'dark';

  useLayoutEffect(() => screen?.setOptions({ statusBarStyle }), [screen, statusBarStyle]);
}

/** The frame of every screen. With no title it has no header, and starts in the hero's blue. */
export function Screen({
  hero,
  footer,
  scroll = true,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasHeader = header.title !== undefined;
  // A margin, since a map that fills the body would run on through padding.
  const clearOfHomeBar = { marginBottom: footer ? 0 : bottom };
  const roomForHomeBar = footer ? Math.max(0, bottom - spacing.m) : bottom;
  useStatusBar(!hasHeader);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar.
      keyboardVerticalOffset={-roomForHomeBar}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {hasHeader ? <Header {...header} /> : <View style={[styles.heroTop, { height: top }]} />}

      {scroll ? (
        <FormScroll scrollRef={scrollRef} style={clearOfHomeBar}>
          {!hasHeader && <View style={styles.aboveHero} />}
          {hero}
          <View style={styles.body}>{children}</View>
        </FormScroll>
      ) : (
        <View style={[styles.fill, clearOfHomeBar]}>
          {hero}
          {children}
        </View>
      )}

      {footer && (
        <View style={[styles.footer, { paddingBottom: spacing.m + roomForHomeBar }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  heroTop: { backgroundColor: colors.hero },
  // Shows while iOS lets the rider pull the screen down past its top.
  aboveHero: {
    position: 'absolute',
    top: -600,
    height: 600,
    width: '100%',
    backgroundColor: colors.hero,
  },
  fill: { flex: 1 },
  body: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xl,
  },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
