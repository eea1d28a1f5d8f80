import {
  t,
  type CarOperator,
  type NearbyCar,
  type NearbyCars,
  type RentalTimes,
} from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Banner, EmptyState, Screen, Text } from '../../../components/ui';
import { CallButton } from '../components/CallButton';
import { CarFilters } from '../components/finding/CarFilters';
import { FoundCar } from '../components/finding/FoundCar';
import { NearRows } from '../components/NearRows';
import { TimesCard } from '../components/TimesCard';
import type { NearPlace } from '../hooks/useNearPlace';
import { ANY_CAR, passesFilter, type CarFilter } from '../utils/carFilter';

interface FindCarScreenViewProps {
  search: Remote<{ operator: CarOperator; times: RentalTimes }>;
  place: NearPlace;
  filter: CarFilter;
  found: Remote<NearbyCars>;
  onTimes: (times: RentalTimes) => void;
  onFilter: (filter: CarFilter) => void;
  onChoose: (car: NearbyCar) => void;
}

type ResultsProps = FindCarScreenViewProps & NearbyCars & { times: RentalTimes };

function Cars({ cars, times, filter, onFilter, onChoose }: ResultsProps): ReactElement {
  const shown = cars.filter(({ car }) => passesFilter(car, filter));

  if (cars.length === 0)
    return (
      <EmptyState
        icon={CalendarX}
        title={t('sharing.find.none')}
        message={t('sharing.find.noneText')}
      />
    );
  if (shown.length === 0) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t('sharing.find.noneOfKind')}
        message={t('sharing.find.noneOfKindText')}
        action={{ label: t('sharing.find.showAll'), onPress: () => onFilter(ANY_CAR) }}
      />
    );
  }

  return (
    <>
      {shown.map(found => (
        <FoundCar
          key={`${found.station.id} ${found.car.id}`}
          found={found}
          times={times}
          onPress={() => onChoose(found)}
        />
      ))}
      <Text variant="caption">{t('sharing.find.priceNote')}</Text>
    </>
  );
}

function Results(props: ResultsProps): ReactElement {
  const { cars, complete, found, filter, onFilter } = props;

  return (
    <>
      {!complete && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('sharing.find.incomplete')}
          action={{ label: t('sharing.find.retry'), onPress: found.retry, busy: found.retrying }}
        />
      )}
      {cars.length > 0 && <CarFilters cars={cars} filter={filter} onChange={onFilter} />}
      <Cars {...props} />
    </>
  );
}

export function FindCarScreenView(props: FindCarScreenViewProps): ReactElement {
  const { search, place, found, onTimes } = props;

  if (!search.data) {
    return (
      <Screen title={t('sharing.find.title')}>
        <QueryState query={search} />
      </Screen>
    );
  }

  const { operator, times } = search.data;
  return (
    <Screen title={t('sharing.find.title')} subtitle={operator.name}>
      <TimesCard times={times} limits={operator.limits} onChange={onTimes}>
        <NearRows {...place} />
      </TimesCard>
      <QueryState query={found}>
        {answer => <Results {...props} {...answer} times={times} />}
      </QueryState>
      {found.error && <CallButton operator={operator.name} phone={operator.phone} />}
    </Screen>
  );
}
