import { isOpenCarBooking, t, type CarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { Badge, Summary, Text, Touchable } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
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
  const styles = useStyles();
  const { car, station, finalCost } = booking;
  const { title, tone } = describeBookingStatus(booking, now);
  const news =
    isOpenCarBooking(booking, now) &&
    booking.operatorChanges.length > 0 &&
    t('sharing.list.changed', { operator: booking.operator });
  const details = [formatTimes(booking), station.name];
  const cost = finalCost && formatMoney(finalCost.cents, finalCost.currency);

  return (
    <Touchable onPress={() => onOpen(booking)} pressedStyle={styles.pressed}>
      <Summary sentence={aloud(() => [car.name, title, news, ...details, cost])} style={styles.row}>
        <CarHeading
          name={car.name}
          details={details}
          note={cost}
          mark={<Badge label={title} tone={tone} />}
        >
          {news ? (
            <Text variant="captionStrong" color="warning">
              {news}
            </Text>
          ) : null}
        </CarHeading>
      </Summary>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.m },
  pressed: { backgroundColor: colors.muted },
}));
