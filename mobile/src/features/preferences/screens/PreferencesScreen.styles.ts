import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  note: { marginTop: -spacing.xxs, marginHorizontal: spacing.xxs },
});
