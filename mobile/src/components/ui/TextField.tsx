import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { fonts, fontSizes, LARGEST_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers alone, where the field's purpose is plain to see. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  icon?: IconSource;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="captionStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon source={icon} />}
        <TextInput
          {...input}
          aria-label={label}
          maxFontSizeMultiplier={LARGEST_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, (input.numberOfLines ?? 1) > 1 && styles.tall]}
        />
        {trailing}
      </View>
      {error ? (
        <LiveRegion news={error}>
          <Text variant="caption" color="danger" role="alert">
            {error}
          </Text>
        </LiveRegion>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    paddingLeft: spacing.m,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.l,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryTint}` },
  tall: { minHeight: 2 * sizes.touch + spacing.l },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch + spacing.xxs,
    maxHeight: 140,
    paddingVertical: spacing.m,
    paddingLeft: 0,
    paddingRight: spacing.s,
    fontFamily: fonts.regular,
    fontSize: fontSizes.m,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
