import { floatingShadow, radii, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

const CARD_OVERLAP = 26;

export const useStyles = themedStyles(({ colors }) => ({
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
}));
