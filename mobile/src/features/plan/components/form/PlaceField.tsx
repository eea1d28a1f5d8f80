import type { Place } from '@halto/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Row, Text, Touchable } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { placeName } from '../../../../utils';

interface PlaceFieldProps {
  label: string;
  place: Place | null;
  prompt: string;
  onPress: () => void;
  /** An icon button at the right. */
  children?: ReactNode;
}

export function PlaceField({
  label,
  place,
  prompt,
  onPress,
  children,
}: PlaceFieldProps): ReactElement {
  const shown = place ? placeName(place) : prompt;

  return (
    <>
      <Row gap="xs" style={styles.row}>
        <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={styles.field}>
          <Text variant="captionStrong">{label}</Text>
          <Text
            variant={place ? 'heading' : 'bodyLarge'}
            color={place ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {shown}
          </Text>
        </Touchable>
        {children}
      </Row>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.m },
  field: { flex: 1, paddingVertical: spacing.s },
});
