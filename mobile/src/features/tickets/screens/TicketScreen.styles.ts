import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.s },
  note: { paddingHorizontal: spacing.l },
});
