import { floatingShadow, radii, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

export const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  layers: { paddingBottom: 10 },
  list: {
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    paddingTop: spacing.m,
    paddingBottom: spacing.xl,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  status: {
    position: 'absolute',
    top: spacing.m,
    left: spacing.l,
    right: spacing.l,
    pointerEvents: 'box-none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.m,
    paddingVertical: 6,
    backgroundColor: colors.surface,
    borderRadius: radii.xl,
    pointerEvents: 'none',
    ...floatingShadow,
  },
  hintText: { flexShrink: 1 },
  locate: { position: 'absolute', right: spacing.l, bottom: spacing.xl, ...floatingShadow },
}));
