import { instantOnClocks, TARIFF_DAY_END, type CheckInTrip } from '@halto/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, KeyValueRow, List, ListRow, Section, Text } from '../../../components/ui';
import { regionTimeZone } from '../../../store';
import { formatDay, formatMoney, formatTime, spoken } from '../../../utils';
import { styles } from '../screens/CheckInPanel.styles';
import { pastDays, type TripDay } from '../utils/tripList';
import { noteOn, routeOf, standingOf } from '../utils/tripWords';

const TripRow = memo(function TripRow({ trip }: { trip: CheckInTrip }): ReactElement {
  const times = `${formatTime(trip.startAt)} to ${formatTime(trip.endAt ?? trip.lastSeenAt)}`;
  const fare = trip.fareCents !== null && formatMoney(trip.fareCents, trip.currency);
  const standing = standingOf(trip);
  const note = noteOn(trip);

  return (
    <ListRow
      aria-label={spoken(routeOf(trip), times, fare, standing.label, note)}
      title={routeOf(trip)}
      subtitle={note ? `${times}\n${note}` : times}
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

function Day({ tariffDay, trips }: TripDay): ReactElement {
  const fares = trips.flatMap(trip => trip.fareCents ?? []);
  const total = fares.reduce((sum, cents) => sum + cents, 0);

  return (
    <Section title={formatDay(instantOnClocks(tariffDay, '12:00', regionTimeZone()))}>
      <List>
        {trips.map(trip => (
          <TripRow key={trip.id} trip={trip} />
        ))}
        {fares.length > 1 && (
          <KeyValueRow label="The day’s fare" value={formatMoney(total, trips[0].currency)} />
        )}
      </List>
      {trips.some(trip => trip.status === 'ended' && trip.fareCents) && (
        <Text variant="caption">
          Charged in one payment after the day ends at {TARIFF_DAY_END}.
        </Text>
      )}
    </Section>
  );
}

export function TripHistory({ trips }: { trips: CheckInTrip[] }): ReactElement {
  if (trips.length === 0) {
    return (
      <Section title="Your trips">
        <Text color="textSecondary">None yet. Each trip appears here with its fare.</Text>
      </Section>
    );
  }

  return (
    <>
      {pastDays(trips).map(day => (
        <Day key={day.tariffDay} {...day} />
      ))}
    </>
  );
}
