import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  opening: { gap: spacing.xs, marginTop: spacing.m, marginBottom: spacing.xs },
  help: { marginHorizontal: -spacing.m },
});
