import {
  t,
  type CarOffer,
  type CarOffers,
  type NearbyStation,
  type RentalTimes,
} from '@halto/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../../components/common';
import { Banner, List, ListRow, showToast } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { formatDistance } from '../../../../utils';
import type { CarChoice } from '../../hooks/useCarChoice';
import { describeTimes, formatTimes } from '../../utils/carWords';
import { CallButton } from '../CallButton';
import { TimesCard } from '../TimesCard';
import { OfferCard } from './OfferCard';
import { QuickTimes } from './QuickTimes';

interface CarChooserProps {
  choice: CarChoice;
  onTimes: (times: RentalTimes) => void;
  onOpenStation: (station: NearbyStation) => void;
}

function Alternatives({
  nextFree,
  nearestStation,
  onTimes,
  onOpenStation,
}: NonNullable<CarOffers['alternatives']> & CarChooserProps): ReactElement {
  const hasAny = nextFree !== null || nearestStation !== null;

  return (
    <>
      <Banner
        tone="warning"
        icon={CalendarX}
        title={t('sharing.station.noneFree')}
        message={hasAny ? null : t('sharing.station.noneFreeText')}
      />
      {hasAny && (
        <List>
          {nextFree && (
            <ListRow
              icon={CalendarClock}
              iconColor="primary"
              title={formatTimes(nextFree)}
              subtitle={t('sharing.station.nextFree')}
              onPress={() => onTimes(nextFree)}
            />
          )}
          {nearestStation && (
            <ListRow
              icon={MapPin}
              iconColor="primary"
              title={nearestStation.name}
              subtitle={t('sharing.station.otherStation', {
                distance: formatDistance(nearestStation.distanceMetres),
              })}
              onPress={() => onOpenStation(nearestStation)}
            />
          )}
        </List>
      )}
    </>
  );
}

export function CarChooser(props: CarChooserProps): ReactElement {
  const { operator, times, offers, selected, unavailable, onSelect } = props.choice;
  const timeChoice = { times, limits: operator.limits, onChange: props.onTimes };

  function choose({ car, price, nextFree }: CarOffer): void {
    onSelect(car);
    // While new times load, the card still speaks of the former ones.
    if (price || !nextFree || offers.fetching) return;

    props.onTimes(nextFree);
    showToast(t('sharing.station.moved', { times: describeTimes(nextFree) }));
  }

  return (
    <>
      <TimesCard {...timeChoice} />
      <QuickTimes {...timeChoice} />
      <QueryState query={offers} compact>
        {({ cars, alternatives }) => (
          <>
            {alternatives && <Alternatives {...alternatives} {...props} />}
            {unavailable && !alternatives && (
              <Banner
                tone="warning"
                icon={CalendarX}
                title={t('sharing.station.chosenBusy', { car: unavailable.name })}
                message={t('sharing.station.chosenBusyText')}
              />
            )}
            <View role="radiogroup" aria-label={t('sharing.stations.cars')} style={styles.cars}>
              {cars.map(offer => (
                <OfferCard
                  key={offer.car.id}
                  offer={offer}
                  times={times}
                  selected={offer === selected}
                  onPress={() => choose(offer)}
                />
              ))}
            </View>
          </>
        )}
      </QueryState>
      {offers.error && <CallButton operator={operator.name} phone={operator.phone} />}
    </>
  );
}

const styles = StyleSheet.create({ cars: { gap: spacing.m } });
