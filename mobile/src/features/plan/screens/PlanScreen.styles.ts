import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, spacing } from '../../../theme/tokens';

const CARD_OVERLAP = 26;

export const styles = StyleSheet.create({
  hero: { backgroundColor: colors.hero },
  greeting: {
    gap: 6,
    paddingTop: 30,
    paddingBottom: CARD_OVERLAP + spacing.xl,
    paddingHorizontal: spacing.l + 6,
  },
  formCard: {
    marginTop: -CARD_OVERLAP,
    marginHorizontal: spacing.l,
    paddingTop: 6,
    paddingBottom: spacing.l,
    paddingHorizontal: spacing.l,
    backgroundColor: colors.surface,
    borderRadius: radii.xl,
    ...floatingShadow,
  },
});
