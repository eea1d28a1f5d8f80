import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  promiseText: { flex: 1 },
});
