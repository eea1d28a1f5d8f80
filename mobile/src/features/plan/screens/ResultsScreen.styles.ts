import { StyleSheet } from 'react-native';
import { colors } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  toolbar: { paddingBottom: 10 },
  narrowed: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
});
