import { instantOnClocks, t, TARIFF_DAY_END, type CheckInTrip } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, KeyValueRow, List, ListRow, Section, Text } from '../../../components/ui';
import { regionTimeZone } from '../../../store';
import { aloud, formatDay, formatMoney, formatTime } from '../../../utils';
import { styles } from '../screens/CheckInPanel.styles';
import { pastDays, type TripDay } from '../utils/tripList';
import { noteOn, routeOf, standingOf } from '../utils/tripWords';

interface Asking {
  /** Opens the chat about a trip. Left out where there is no chat. */
  onAsk?: (trip: CheckInTrip) => void;
}

const TripRow = memo(function TripRow({
  trip,
  onAsk,
}: Asking & { trip: CheckInTrip }): ReactElement {
  const times = t('checkIn.history.times', {
    from: formatTime(trip.boardedAt ?? trip.startAt),
    to: formatTime(trip.endAt ?? trip.lastSeenAt),
  });
  const fare = trip.fareCents !== null && formatMoney(trip.fareCents, trip.currency);
  const standing = standingOf(trip);
  const note = noteOn(trip);
  const number = t('checkIn.history.number', { number: trip.number });

  return (
    <ListRow
      aria-label={aloud(() => [routeOf(trip), times, fare, standing.label, note, number])}
      title={routeOf(trip)}
      subtitle={[times, note, number].filter(Boolean).join('\n')}
      onPress={onAsk && (() => onAsk(trip))}
      trailing={
        <View style={styles.fare}>
          {fare ? (
            <Text variant="strong" tabular>
              {fare}
            </Text>
          ) : null}
          <Badge {...standing} />
        </View>
      }
    />
  );
});

function Day({ tariffDay, trips, onAsk }: Asking & TripDay): ReactElement {
  const fares = trips.flatMap(trip => trip.fareCents ?? []);
  const total = fares.reduce((sum, cents) => sum + cents, 0);

  return (
    <Section title={formatDay(instantOnClocks(tariffDay, '12:00', regionTimeZone()))}>
      <List>
        {trips.map(trip => (
          <TripRow key={trip.id} trip={trip} onAsk={onAsk} />
        ))}
        {fares.length > 1 && (
          <KeyValueRow
            label={t('checkIn.history.dayFare')}
            value={formatMoney(total, trips[0].currency)}
          />
        )}
      </List>
      {trips.some(trip => trip.status === 'ended' && trip.fareCents) && (
        <Text variant="caption">{t('checkIn.history.chargedLater', { time: TARIFF_DAY_END })}</Text>
      )}
    </Section>
  );
}

export function TripHistory({ trips, onAsk }: Asking & { trips: CheckInTrip[] }): ReactElement {
  if (trips.length === 0) {
    return (
      <Section title={t('checkIn.history.title')}>
        <Text color="textSecondary">{t('checkIn.history.empty')}</Text>
      </Section>
    );
  }

  const days = pastDays(trips);
  return (
    <>
      {days.map(day => (
        <Day key={day.tariffDay} {...day} onAsk={onAsk} />
      ))}
      {onAsk && days.length > 0 && <Text variant="caption">{t('checkIn.history.tapToAsk')}</Text>}
    </>
  );
}
