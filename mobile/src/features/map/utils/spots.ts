import {
  t,
  type ListedPlace,
  type MobilityKind,
  type MobilityStation,
  type Place,
} from '@halto/contract';
import type { MapPin } from '../../../device';
import { aloud, placeName } from '../../../utils';
import { describeAvailability } from '../../sharing';

export type Layer = 'stop' | MobilityKind;

export const LAYERS: readonly Layer[] = ['stop', 'carshare', 'bike'];

/** What a layer is made of. */
export type LayerSpot = ListedPlace | MobilityStation;

/** Anything that the rider can choose on the map. */
export type Spot = Place | MobilityStation;

export function isStation(spot: Spot): spot is MobilityStation {
  return 'operator' in spot;
}

export function pinOf(spot: Spot): MapPin {
  const { lat, lon, name } = spot;
  // Timetables and sharing feeds choose their ids apart.
  const pin = { id: `${spot.kind} ${spot.id}`, lat, lon };

  if (isStation(spot)) {
    const label = aloud(() => [name, t(`map.kind.${spot.kind}`), describeAvailability(spot).label]);
    return { ...pin, kind: spot.kind, label };
  }
  return spot.kind === 'stop'
    ? { ...pin, kind: 'stop', label: aloud(() => [name, t('map.kind.stop')]) }
    : { ...pin, kind: 'destination', label: placeName(spot) };
}
