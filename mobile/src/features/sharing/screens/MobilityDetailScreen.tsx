import { stationsApi, type MobilityStation } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction, useApiQuery } from '../../../api';
import { showToast } from '../../../components/ui';
import { useLocation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useCarChoice, type CarChoice } from '../hooks/useCarChoice';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { STATION_REFRESH_MS } from '../hooks/useNearbyStations';
import { useWayToStation } from '../hooks/useWayToStation';
import { abandonDraft, saveDraft } from '../services/drafts';
import { readLink, useLink, useOperator } from '../services/links';
import type { CarDraft } from '../utils/draft';
import { MobilityDetailScreenView } from './MobilityDetailScreen.view';

const USUAL_DISTANCE_KM = 25;

function draftOf(
  { id, name, address, lat, lon }: MobilityStation,
  { operator, times, selected }: CarChoice,
  distanceKm = USUAL_DISTANCE_KM,
): CarDraft | undefined {
  if (!selected?.price) return undefined;

  const { car, price, busyTimes } = selected;
  const station = { id, name, address, lat, lon };
  return { operator, station, car, price, busyTimes, distanceKm, ...times };
}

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

  async function goToReview(): Promise<void> {
    if (!station.data || !choice) return operator.retry();

    const draft = draftOf(station.data, choice, params.distanceKm);
    const known = link === undefined ? await readLink(choice.operator) : link;
    const wasLinked = known?.status === 'linked';

    if (!draft && !wasLinked) return void openLinkFlow();
    if (!draft) return showToast(choice.offers.error?.message ?? 'Choose a time with a free car.');

    await saveDraft(draft);
    if (wasLinked || (await openLinkFlow({ draft })))
      navigation.navigate('ReviewCar', { draft, justLinked: !wasLinked });
    else abandonDraft(draft);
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
      onBack={navigation.goBack}
    />
  );
}
