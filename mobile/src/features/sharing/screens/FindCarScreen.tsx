import { carOffersApi, fitRentalTimes, type RentalTimes } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { useAction, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useNearPlace } from '../hooks/useNearPlace';
import { useOpenReview } from '../hooks/useOpenReview';
import { useOperator } from '../services/links';
import { ANY_CAR } from '../utils/carFilter';
import { draftOf } from '../utils/draft';
import { FindCarScreenView } from './FindCarScreen.view';

/** Each search asks the operator about many stations, so a stroll must not set off a new one. */
const SEARCH_AGAIN_METRES = 500;

export function FindCarScreen({ route }: ScreenProps<'FindCar'>): ReactElement {
  const now = useNow();
  const operator = useOperator();
  const place = useNearPlace(route.params.near, SEARCH_AGAIN_METRES);
  const [wanted, setWanted] = useState<Partial<RentalTimes>>({ pickUpAt: now.toISOString() });
  const [filter, setFilter] = useState(ANY_CAR);

  const { near } = place;
  const search = operator.data && {
    operator: operator.data,
    times: fitRentalTimes(wanted, operator.data.limits, now),
  };
  const found = useApiQuery(
    carOffersApi.nearby,
    search && near ? { query: { lat: near.lat, lon: near.lon, ...search.times } } : null,
  );
  const review = useAction(useOpenReview(operator.data), {
    onError: error => showToast(error.message),
  });

  return (
    <FindCarScreenView
      search={{ ...operator, data: search ?? undefined }}
      place={place}
      filter={filter}
      found={found}
      onTimes={setWanted}
      onFilter={setFilter}
      onChoose={car => search && review.run(draftOf(search.operator, car, search.times))}
    />
  );
}
