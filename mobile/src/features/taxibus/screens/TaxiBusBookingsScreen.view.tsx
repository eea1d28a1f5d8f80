import { isOpenTaxiBusBooking, t, type TaxiBusBooking } from '@halto/contract';
import { compareAsc } from 'date-fns/compareAsc';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import {
  Badge,
  EmptyState,
  List,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { useNow } from '../../../hooks';
import { dotted, formatDayTime } from '../../../utils';
import { STATUS_LOOKS } from '../utils/statusWords';
import { styles } from './TaxiBusBookingsScreen.styles';

interface TaxiBusBookingsScreenViewProps {
  list: Remote<{ bookings: TaxiBusBooking[] }>;
  onOpen: (booking: TaxiBusBooking) => void;
  onPlan: () => void;
}

interface GroupProps extends Pick<TaxiBusBookingsScreenViewProps, 'onOpen'> {
  title: string;
  bookings: TaxiBusBooking[];
}

function Group({ title, bookings, onOpen }: GroupProps): ReactElement | null {
  if (bookings.length === 0) return null;

  return (
    <Section title={title}>
      <List>
        {bookings.map(booking => (
          <ListRow
            key={booking.id}
            title={t('common.fromTo', { from: booking.pickupStop, to: booking.dropOffStop })}
            subtitle={
              <Row wrap style={styles.facts}>
                <Badge
                  {...STATUS_LOOKS[booking.status]}
                  label={t(`taxiBus.status.${booking.status}`)}
                />
                <Text variant="caption">
                  {dotted(formatDayTime(booking.pickupAt), booking.line)}
                </Text>
              </Row>
            }
            onPress={() => onOpen(booking)}
          />
        ))}
      </List>
    </Section>
  );
}

export function TaxiBusBookingsScreenView(props: TaxiBusBookingsScreenViewProps): ReactElement {
  const { list, onOpen, onPlan } = props;
  const now = useNow();

  const bookings = list.data?.bookings ?? [];
  const past = bookings.filter(booking => new Date(booking.pickupAt) <= now);
  const coming = bookings
    .filter(booking => !past.includes(booking))
    .sort((one, other) => compareAsc(one.pickupAt, other.pickupAt));
  const canAge = bookings.some(booking => isOpenTaxiBusBooking(booking, now));

  return (
    <Screen title={t('taxiBus.list.title')}>
      <QueryState query={list} asOf={canAge ? list.updatedAt : null} />
      <Group title={t('taxiBus.list.coming')} bookings={coming} onOpen={onOpen} />
      <Group title={t('taxiBus.list.past')} bookings={past} onOpen={onOpen} />
      {list.data?.bookings.length === 0 && (
        <EmptyState
          icon={CarTaxiFront}
          title={t('taxiBus.list.none')}
          message={t('taxiBus.list.howToBook')}
          action={{ label: t('taxiBus.list.plan'), onPress: onPlan }}
        />
      )}
    </Screen>
  );
}
