import type { ListedPlace } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDistance, spoken } from '../../utils';
import { ListRow, Row, Text } from '../ui';
import { LineBadge } from './LineBadge';

const MOST_BADGES = 5;

/** A stop with its lines and its distance, as a row of a `List`. */
export function StopRow({
  stop,
  onPress,
}: {
  stop: ListedPlace;
  onPress: () => void;
}): ReactElement {
  const { lines } = stop;
  const shown = lines.length > MOST_BADGES ? lines.slice(0, MOST_BADGES - 1) : lines;
  const moreCount = lines.length - shown.length;
  const distance = stop.distanceMetres === null ? null : formatDistance(stop.distanceMetres);
  const lineNames = shown.length > 0 && `served by ${shown.map(line => line.name).join(', ')}`;

  const badges = shown.length > 0 && (
    <Row wrap gap="xs" style={styles.lines}>
      {shown.map(({ name, mode, color }, index) => (
        <LineBadge key={index} ride={{ line: name, mode, lineColor: color }} hideIcon />
      ))}
      {moreCount > 0 && <Text variant="captionStrong">+{moreCount}</Text>}
    </Row>
  );

  return (
    <ListRow
      title={stop.name}
      subtitle={badges}
      trailing={distance}
      aria-label={spoken(stop.name, distance, lineNames, moreCount > 0 && `and ${moreCount} more`)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ lines: { marginTop: 3 } });
