import type { ReactElement } from 'react';
import { fontSizes, radii, sizes, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { Summary } from './Summary';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  trailingIcon?: IconSource;
  selected?: boolean;
  /** `checkbox` for a filter that is on or off. */
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
  'aria-expanded'?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const styles = useStyles();
  const {
    label,
    icon,
    trailingIcon,
    selected = false,
    role = 'button',
    'aria-label': sentence,
    ...rest
  } = props;
  const words = (
    <Text variant="strong" color={selected ? 'primary' : 'text'} style={styles.label}>
      {label}
    </Text>
  );

  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
      pressedColor="muted"
    >
      {icon && <Icon source={icon} size={16} color={selected ? 'primary' : undefined} />}
      {sentence ? <Summary sentence={sentence}>{words}</Summary> : words}
      {trailingIcon && <Icon source={trailingIcon} size={sizes.smallIcon} />}
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips of which one is chosen. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.l - spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  label: { flexShrink: 1, fontSize: fontSizes.chip },
}));
