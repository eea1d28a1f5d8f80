import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { Button } from './Button';
import { IconTile, type IconSource } from './Icon';
import { OptionalText, Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile source={icon} tone={tone} size={72} />
      <View collapsable={false} aria-live="polite" style={styles.texts}>
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        <OptionalText color="textSecondary" centred>
          {message}
        </OptionalText>
      </View>
      {action && <Button {...action} variant="secondary" compact style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.l,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xl,
  },
  texts: { maxWidth: '100%', gap: 6 },
  action: { paddingHorizontal: spacing.xl },
});
