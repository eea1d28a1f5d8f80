import { t, type CarBooking } from '@halto/contract';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, List, Screen, Section } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { formatInRegion } from '../../../utils';
import { BookingRow } from '../components/booking/BookingRow';
import { groupBookings } from '../utils/bookingStatus';
import { styles } from './PastCarBookingsScreen.styles';

const PAGE_SIZE = 20;

interface PastCarBookingsScreenViewProps {
  bookings: CarBooking[];
  onOpen: (booking: CarBooking) => void;
}

function monthOf({ pickUpAt }: CarBooking): string {
  return formatInRegion(pickUpAt, 'month');
}

export function PastCarBookingsScreenView({
  bookings,
  onOpen,
}: PastCarBookingsScreenViewProps): ReactElement {
  const now = useNow();
  const [count, setCount] = useState(PAGE_SIZE);
  const { past } = groupBookings(bookings, now);
  const shown = past.slice(0, count).map(booking => ({ booking, month: monthOf(booking) }));
  const months = [...new Set(shown.map(({ month }) => month))];

  return (
    <Screen title={t('sharing.past.title')}>
      {months.map(title => (
        <Section key={title} title={title}>
          <List>
            {shown
              .filter(({ month }) => month === title)
              .map(({ booking }) => (
                <BookingRow key={booking.id} booking={booking} now={now} onOpen={onOpen} />
              ))}
          </List>
        </Section>
      ))}
      {past.length > count && (
        <Button
          label={t('sharing.past.more')}
          variant="link"
          onPress={() => setCount(count + PAGE_SIZE)}
          style={styles.more}
        />
      )}
      {past.length === 0 && (
        <EmptyState
          icon={History}
          title={t('sharing.past.none')}
          message={t('sharing.past.noneText')}
        />
      )}
    </Screen>
  );
}
