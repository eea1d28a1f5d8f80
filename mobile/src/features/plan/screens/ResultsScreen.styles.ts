import { StyleSheet } from 'react-native';
import { colors } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  toolbar: { paddingBottom: 10 },
  modes: { flex: 1, textAlign: 'right' },
  narrowed: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
