import { t, type ListedPlace } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { aloud, formatDistance } from '../../utils';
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
  const distance = (): string | null =>
    stop.distanceMetres === null ? null : formatDistance(stop.distanceMetres);
  const lineNames =
    shown.length > 0 &&
    t(moreCount > 0 ? 'common.stop.someLines' : 'common.stop.lines', {
      lines: shown.map(line => line.name).join(', '),
      more: moreCount,
    });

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
      trailing={distance()}
      aria-label={aloud(() => [stop.name, distance(), lineNames])}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ lines: { marginTop: 3 } });
