import type { CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { dotted, formatDayTime } from '../../../../utils';
import { CarHeading } from '../CarHeading';

export function BookedCar({ booking }: { booking: CarBooking }): ReactElement {
  const { car, plate, station, status } = booking;
  const isOff = status === 'cancelled' || status === 'failed';
  const plateLabel = plate ?? (status === 'confirmed' ? 'Plate to follow' : null);
  const times = { 'Pick up': booking.pickUpAt, Return: booking.returnAt };

  return (
    <Card>
      <CarHeading
        name={car.name}
        details={[dotted(station.name, station.address)]}
        mark={plateLabel ? <Badge label={plateLabel} /> : null}
      />
      <Row style={styles.times}>
        {Object.entries(times).map(([label, instant]) => (
          <View key={label} accessible style={styles.time}>
            <Text variant="captionStrong">{label}</Text>
            <Text variant="title" struck={isOff}>
              {formatDayTime(instant)}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start', marginTop: spacing.xs },
  time: { flex: 1 },
});
