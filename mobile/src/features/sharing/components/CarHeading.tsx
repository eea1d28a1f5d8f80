import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionalText, Row, Text } from '../../../components/ui';
import { StationTile } from './StationTile';

interface CarHeadingProps {
  name: string;
  details: string[];
  /** Beside the name. */
  mark?: ReactNode;
  /** Beside the last of the details. */
  note?: string | null;
  children?: ReactNode;
}

export function CarHeading({ name, details, mark, note, children }: CarHeadingProps): ReactElement {
  return (
    <Row gap="m">
      <StationTile kind="carshare" />
      <View style={styles.texts}>
        <Row spread wrap gap="xs">
          <Text variant="heading" style={styles.words}>
            {name}
          </Text>
          {mark}
        </Row>
        {details.slice(0, -1).map(detail => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
        <Row spread wrap gap="xs">
          <Text variant="caption" style={styles.words}>
            {details.at(-1)}
          </Text>
          <OptionalText variant="caption">{note}</OptionalText>
        </Row>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
});
