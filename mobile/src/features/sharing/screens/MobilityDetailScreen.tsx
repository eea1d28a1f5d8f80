import { stationsApi, t } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useLocation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useCarChoice } from '../hooks/useCarChoice';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { STATION_REFRESH_MS } from '../hooks/useNearbyStations';
import { useOpenReview } from '../hooks/useOpenReview';
import { useWayToStation } from '../hooks/useWayToStation';
import { readLink, useLink, useOperator } from '../services/links';
import { draftOf } from '../utils/draft';
import { MobilityDetailScreenView } from './MobilityDetailScreen.view';

export function MobilityDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'MobilityDetail'>): ReactElement {
  const openLinkFlow = useLinkFlow();
  const way = useWayToStation();
  const station = useApiQuery(
    stationsApi.read,
    { params: { id: params.stationId } },
    { pollMs: STATION_REFRESH_MS },
  );

  const operator = useOperator();
  const choice = useCarChoice(station.data?.bookable ? operator.data : null, params);
  const link = useLink(choice?.operator).data;
  const openReview = useOpenReview(choice?.operator);

  async function goToReview(): Promise<void> {
    if (!station.data || !choice) return operator.retry();

    const { selected, times, offers } = choice;
    if (selected?.price) {
      const offer = { ...selected, price: selected.price, station: station.data };
      return openReview(draftOf(choice.operator, offer, times, params.distanceKm));
    }

    const known = link === undefined ? await readLink(choice.operator) : link;
    if (known?.status !== 'linked') return void openLinkFlow();
    showToast(offers.error?.message ?? t('sharing.station.chooseFree'));
  }
  const book = useAction(goToReview, { onError: error => showToast(error.message) });

  return (
    <MobilityDetailScreenView
      station={station}
      operator={operator}
      choice={choice}
      position={useLocation().position}
      offersLink={link === null || link?.status === 'expired'}
      booking={book.pending}
      onTimes={navigation.setParams}
      onOpenStation={({ id }) =>
        navigation.push('MobilityDetail', { ...params, ...choice?.times, stationId: id })
      }
      onPlanJourney={found => way.run({ station: found })}
      onBook={book.run}
      onLink={() => openLinkFlow()}
    />
  );
}
