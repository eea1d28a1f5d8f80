import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { radii, sizes, spacing } from '../../theme/tokens';
import { themedStyles, useTheme, type Paint } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const looks = {
  primary: { text: 'onFill', fill: 'primary', pressed: 'primaryPressed' },
  secondary: { text: 'primary', fill: 'surface', pressed: 'primaryTint' },
  danger: { text: 'onFill', fill: 'danger', pressed: 'dangerPressed' },
  link: { text: 'primary', fill: undefined, pressed: 'primaryTint' },
  dangerLink: { text: 'danger', fill: undefined, pressed: 'dangerTint' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  icon?: IconSource;
  /** Ignores taps at once, and shows a spinner after a second. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled,
  compact,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const look = looks[variant];
  const fill = busy ? look.pressed : look.fill;
  const isSmall = compact || !look.fill;
  const isSlow = useIsSlow(busy);

  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      // Android would name the button "busy", and keep that name afterwards.
      aria-busy={busy && Platform.OS !== 'android'}
      pressedColor={look.pressed}
      style={[
        styles.button,
        { backgroundColor: fill && colors[fill] },
        variant === 'secondary' && styles.outlined,
        isSmall && styles.small,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isSlow && <ActivityIndicator aria-hidden color={colors[look.text]} />}
      {icon && !isSlow && <Icon source={icon} size={18} color={look.text} />}
      <Text variant={isSmall ? 'strong' : 'heading'} color={look.text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: Paint;
  filled?: boolean;
  disabled?: boolean;
  /** A disc with a border, for use beside chips or over a map. */
  outlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  filled,
  outlined,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.iconButton,
        outlined && [styles.outlined, styles.disc],
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon source={icon} size={outlined ? 18 : 22} color={color} filled={filled} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radii.l,
  },
  small: { minHeight: sizes.touch },
  outlined: { borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disc: { backgroundColor: colors.surface },
}));
