import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  remove: { marginRight: -spacing.s },
  note: { paddingHorizontal: spacing.xs },
});
