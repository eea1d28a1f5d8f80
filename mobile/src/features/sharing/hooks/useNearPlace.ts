import { t, type Place } from '@halto/contract';
import { useState } from 'react';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useSentPosition } from '../../../hooks/useSentPosition';
import { useRegion } from '../../../store';
import { isMyLocation, myLocation, placeAt } from '../../../utils';
import { useSteadyPosition } from './useSteadyPosition';

export interface NearPlace {
  near: Place | null;
  /** Set when `near` is the rider's own choice. */
  chosen?: Place;
  /** Set when `near` is the region's centre, under the region's name. */
  isCentre?: boolean;
  onChoosePlace: () => void;
  /** Given while the rider has not been asked for their position. */
  onLocate?: () => void;
}

/** The place that the rider chose, or else their position, or else the region's centre. */
export function useNearPlace(initial?: Place, stepMetres = 0): NearPlace {
  const region = useRegion();
  const pickPlace = usePlacePicker();
  const { permission, locate, ...location } = useLocation();
  const position = useSteadyPosition(useSentPosition(location.position), stepMetres);
  const [chosen, setChosen] = useState(initial);

  async function choosePlace(): Promise<void> {
    const place = await pickPlace({ title: t('sharing.near.title') });
    if (place) setChosen(isMyLocation(place) ? undefined : place);
  }

  const centre = region && placeAt(region.centre, region.name);
  return {
    near: chosen ?? (position ? myLocation(position) : centre),
    chosen,
    isCentre: !chosen && !position,
    onChoosePlace: choosePlace,
    onLocate: permission === 'undetermined' && !chosen ? locate : undefined,
  };
}
