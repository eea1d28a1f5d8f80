import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  terms: { gap: spacing.s, paddingHorizontal: spacing.xxs },
  term: { alignItems: 'flex-start' },
  termText: { flex: 1 },
  termsLink: { alignSelf: 'flex-start', marginLeft: spacing.m, marginTop: -spacing.s },
});
