import { spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

export const useStyles = themedStyles(({ colors }) => ({
  hero: { backgroundColor: colors.hero, paddingHorizontal: spacing.xs },
  controls: { paddingHorizontal: spacing.xs, paddingTop: spacing.s },
  footer: { justifyContent: 'space-evenly', columnGap: 0 },
}));
