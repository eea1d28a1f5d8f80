import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  intro: { padding: spacing.card, gap: spacing.xs },
  fare: { alignItems: 'flex-end', gap: spacing.xxs },
});
