import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  hero: { backgroundColor: colors.hero, paddingHorizontal: spacing.xs },
  controls: { paddingHorizontal: spacing.xs, paddingTop: spacing.s },
  footer: { justifyContent: 'space-evenly', columnGap: 0 },
});
