import { radii, spacing } from '../../../theme/tokens';
import { themedStyles } from '../../../theme/useTheme';

export const useStyles = themedStyles(({ colors, tones }) => ({
  fill: { flex: 1 },
  empty: { paddingHorizontal: spacing.l, paddingTop: spacing.m },
  notices: { gap: spacing.s, paddingHorizontal: spacing.l },
  noticesShown: { paddingVertical: spacing.m },
  thread: { paddingHorizontal: spacing.l },
  message: { paddingVertical: spacing.xs },
  // Room for the typing status. FlashList pushes its own padding out of a short thread's view.
  lastMessage: { paddingBottom: spacing.xxl + spacing.xs },
  day: { paddingTop: spacing.s, paddingBottom: spacing.m },
  side: { maxWidth: '86%', gap: spacing.xxs, alignSelf: 'flex-start', alignItems: 'flex-start' },
  ownSide: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.xl,
  },
  ownBubble: { backgroundColor: colors.primary, borderColor: colors.primary },
  failedBubble: { backgroundColor: tones.danger.background, borderColor: tones.danger.border },
  state: { flexShrink: 1, textAlign: 'right' },
  failedActions: { alignSelf: 'flex-end', marginRight: -spacing.m },
  typing: { position: 'absolute', left: spacing.l, bottom: spacing.s },
  composer: { alignItems: 'flex-start' },
  send: { marginTop: spacing.xxs, backgroundColor: colors.primary },
}));
