import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { stylesByToken } from '../../theme/stylesByToken';
import { spacing } from '../../theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 's', wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[styles.row, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gaps = stylesByToken(spacing, gap => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
