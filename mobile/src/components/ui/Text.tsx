import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { stylesByToken } from '../../theme/stylesByToken';
import { fonts, fontSizes, LARGEST_FONT_SCALE, type ColorName } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: fontSizes.xl, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: fontSizes.l, lineHeight: 24 },
  section: { fontFamily: fonts.bold, fontSize: fontSizes.m, lineHeight: 22 },
  heading: { fontFamily: fonts.semibold, fontSize: fontSizes.m, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: fontSizes.m, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: fontSizes.s, lineHeight: 20 },
  medium: { fontFamily: fonts.medium, fontSize: fontSizes.s, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.s, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: fontSizes.xs, lineHeight: 17 },
  caption: { fontFamily: fonts.regular, fontSize: fontSizes.xs, lineHeight: 17 },
});

const useInks = themedStyles(({ colors }) => stylesByToken(colors, color => ({ color })));

export type TextVariant = keyof typeof variants;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and struck text are secondary unless told otherwise. */
  color?: ColorName;
  /** Figures of equal width, for times and prices. */
  tabular?: boolean;
  struck?: boolean;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  color,
  tabular,
  struck,
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  const isQuiet = struck || variant === 'caption' || variant === 'captionStrong';

  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      {...rest}
      style={[
        variants[variant],
        inks[color ?? (isQuiet ? 'textSecondary' : 'text')],
        tabular && styles.tabular,
        struck && styles.struck,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

/** Draws nothing without words, where an empty `Text` would still take its place in a layout. */
export function OptionalText(props: TextProps): ReactElement | null {
  return props.children ? <Text {...props} /> : null;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centred: { textAlign: 'center' },
});
