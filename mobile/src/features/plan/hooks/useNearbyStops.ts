import { placesApi, t, type Place } from '@halto/contract';
import { useApiQuery } from '../../../api';
import type { LocationPermission } from '../../../device';
import { useLocation, usePlacePicker, useSentPosition } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { plainPlace } from '../../../utils';
import type { NearbyStopsProps } from '../components/NearbyStops';

const WITHOUT_POSITION: Record<LocationPermission, NearbyStopsProps['location']> = {
  undetermined: 'notAsked',
  denied: 'denied',
  whileUsing: 'searching',
  always: 'searching',
};

export function useNearbyStops(): NearbyStopsProps {
  const navigation = useAppNavigation();
  const pickPlace = usePlacePicker();
  const { permission, position, locate } = useLocation();
  const sent = useSentPosition(position);
  const stops = useApiQuery(placesApi.nearbyStops, sent && { query: sent }, {
    keepPrevious: true,
  });

  function openStop(stop: Place | null): void {
    if (stop) navigation.navigate('Departures', { stop: plainPlace(stop) });
  }

  return {
    location: position ? 'found' : WITHOUT_POSITION[permission],
    stops,
    onLocate: locate,
    onFindStop: async () =>
      openStop(await pickPlace({ title: t('map.kind.stop'), stopsOnly: true })),
    onOpenStop: openStop,
  };
}
