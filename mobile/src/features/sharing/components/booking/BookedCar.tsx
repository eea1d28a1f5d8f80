import { t, type CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Text } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { spacing } from '../../../../theme/tokens';
import { dotted, formatDayTime } from '../../../../utils';
import { isRentalAtHand } from '../../utils/rentalDay';
import { CarHeading } from '../CarHeading';

export function BookedCar({ booking }: { booking: CarBooking }): ReactElement {
  const { car, plate, station, status, chargePercent } = booking;
  const isOff = status === 'cancelled' || status === 'failed';
  const plateLabel = plate ?? (status === 'confirmed' ? t('sharing.booking.plateToFollow') : null);
  // Days ahead, the charge says nothing about what the rider will find.
  const charge =
    isRentalAtHand(booking, useNow()) &&
    chargePercent !== null &&
    t('sharing.booking.charge', { percent: chargePercent });
  const times = [
    [t('sharing.label.pickUp'), booking.pickUpAt],
    [t('sharing.label.return'), booking.returnAt],
  ];

  return (
    <Card>
      <CarHeading
        name={car.name}
        details={[dotted(station.name, station.address, charge)]}
        mark={plateLabel ? <Badge label={plateLabel} /> : null}
      />
      <Row style={styles.times}>
        {times.map(([label, instant]) => (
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
