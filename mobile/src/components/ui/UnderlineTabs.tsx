import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Sections of one screen. It belongs in the `toolbar` of a `Screen`. */
export function UnderlineTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.tabs}>
      {options.map(option => {
        const selected = option.value === value;

        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="strong" color={selected ? 'primary' : 'textSecondary'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', gap: spacing.xl },
  tab: {
    flexShrink: 1,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.surface,
  },
  selected: { borderBottomColor: colors.primary },
}));
