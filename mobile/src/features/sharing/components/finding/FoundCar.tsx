import {
  rentalMinutes,
  t,
  timePriceCents,
  type NearbyCar,
  type RentalTimes,
} from '@halto/contract';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Summary, Text, Touchable } from '../../../../components/ui';
import { usePreferences } from '../../../../store';
import { sizes, spacing } from '../../../../theme/tokens';
import { aloud, formatDistance, formatDuration, formatMoney } from '../../../../utils';
import { describeCar } from '../../utils/carWords';
import { describeKmRate } from '../../utils/priceWords';
import { walkMinutesTo } from '../../utils/stationWords';
import { CarHeading } from '../CarHeading';

interface FoundCarProps {
  found: NearbyCar;
  times: RentalTimes;
  onPress: () => void;
}

export function FoundCar({
  found: { car, price, station },
  times,
  onPress,
}: FoundCarProps): ReactElement {
  const minutes = rentalMinutes(times);

  const cost = formatMoney(timePriceCents(price, minutes), price.currency);
  const kmRate = describeKmRate(price, minutes);

  const walk = walkMinutesTo(station, usePreferences().walkSpeed);
  const describeWay = (): string =>
    walk
      ? t('sharing.find.walk', { duration: formatDuration(walk), station: station.name })
      : t('sharing.find.distance', {
          distance: formatDistance(station.distanceMetres),
          station: station.name,
        });

  return (
    <Touchable onPress={onPress}>
      <Card>
        <Summary
          sentence={aloud(() => [car.name, ...describeCar(car), cost, kmRate, describeWay()])}
        >
          <CarHeading
            name={car.name}
            details={describeCar(car)}
            note={kmRate}
            mark={<Text variant="heading">{cost}</Text>}
          >
            <Row gap="xs" style={styles.way}>
              <Icon source={walk ? Footprints : MapPin} size={sizes.smallIcon} />
              <Text variant="caption" color="text" style={styles.words}>
                {describeWay()}
              </Text>
            </Row>
          </CarHeading>
        </Summary>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ way: { marginTop: spacing.xs }, words: { flex: 1 } });
