import { themedStyles } from '../../../theme/useTheme';

export const useStyles = themedStyles(({ colors }) => ({
  chosenProduct: { backgroundColor: colors.primaryTint },
}));
