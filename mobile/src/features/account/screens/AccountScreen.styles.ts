import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  invitation: { gap: spacing.m },
  invitationTexts: { flex: 1, gap: spacing.xxs },
  leaving: { marginTop: spacing.xs },
});
