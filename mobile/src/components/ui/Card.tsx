import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** No padding, for content that reaches the card's edges. */
  flush?: boolean;
}

export function Card({ tone, flush, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tint = tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].border };
  return (
    <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, tint, style]} />
  );
}

export function Divider({ inset }: { inset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, inset && styles.inset]} />;
}

/** A card of rows with a line between each two. */
export function List({ children, ...rest }: ViewProps): ReactElement {
  return (
    <Card flush {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.l,
  },
  padded: { padding: spacing.card, gap: spacing.s },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.card },
}));
