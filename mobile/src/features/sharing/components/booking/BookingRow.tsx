import { isOpenCarBooking, t, type CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, OptionalText, Summary, Touchable } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { aloud, formatMoney } from '../../../../utils';
import { formatTimes } from '../../utils/carWords';
import { describeBookingStatus } from '../../utils/bookingStatus';
import { CarHeading } from '../CarHeading';

interface BookingRowProps {
  booking: CarBooking;
  now: Date;
  onOpen: (booking: CarBooking) => void;
}

export function BookingRow({ booking, now, onOpen }: BookingRowProps): ReactElement {
  const { car, station, finalCost } = booking;
  const { title, tone } = describeBookingStatus(booking, now);
  const news =
    isOpenCarBooking(booking, now) &&
    booking.operatorChanges.length > 0 &&
    t('sharing.list.changed', { operator: booking.operator });
  const details = [formatTimes(booking), station.name];
  const cost = finalCost && formatMoney(finalCost.cents, finalCost.currency);

  return (
    <Touchable onPress={() => onOpen(booking)} pressedColor="muted">
      <Summary sentence={aloud(() => [car.name, title, news, ...details, cost])} style={styles.row}>
        <CarHeading
          name={car.name}
          details={details}
          note={cost}
          mark={<Badge label={title} tone={tone} />}
        >
          <OptionalText variant="captionStrong" color="warning">
            {news}
          </OptionalText>
        </CarHeading>
      </Summary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.m },
});
