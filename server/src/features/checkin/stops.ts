import { createHash } from 'node:crypto';
import {
  currentLanguage,
  metresBetween,
  STOP_RADIUS_METRES,
  t,
  type CheckInStop,
  type Language,
  type Place,
} from '@halto/contract';
import { shownName, tariffZoneOf, type LoadedRegion } from '@halto/planner';
import { ApiError } from '../../errors';

export interface TariffStop {
  place: Place;
  /** Their places in the timetable. */
  platforms: number[];
  /** Whether any of them lies in the tariff area. */
  inArea: boolean;
}

interface StopList {
  version: string;
  stops: CheckInStop[];
}

export interface StopDirectory {
  /** In the rider's language. */
  list(): StopList;
  /** Trips are stored under the feed's own names, and this gives the rider's. */
  translated<Stop extends Pick<Place, 'id' | 'name'>>(stop: Stop): Stop;
  /** Takes the id of a stop or of one of its platforms. */
  find(id: string): TariffStop | null;
  /** Refuses a stop that is unknown or outside the tariff area. */
  inArea(id: string): TariffStop;
}

const HALF_A_TRAIN_METRES = 100;

const toTheMetre = (degrees: number): number => Number(degrees.toFixed(5));

export function createStopDirectory({ timetable, tariff }: LoadedRegion): StopDirectory {
  const byId = new Map<string, TariffStop>();
  const stops: CheckInStop[] = [];

  for (const group of timetable.groups) {
    const { id, name, lat, lon } = group;
    const platforms = group.stops.map(member => timetable.stops[member]);
    const inArea = platforms.some(({ zone }) => tariff && tariffZoneOf(tariff, zone) !== null);
    const stop: TariffStop = {
      place: { id, kind: 'stop', name, lat, lon },
      platforms: group.stops,
      inArea,
    };

    const hasTrains = group.lines.some(line => timetable.lines[line].mode === 'rail');
    const spread = Math.max(0, ...platforms.map(platform => metresBetween(group, platform)));
    const extra = Math.round(
      Math.max(spread - STOP_RADIUS_METRES / 2, hasTrains ? HALF_A_TRAIN_METRES : 0),
    );

    for (const alias of [id, ...platforms.map(platform => platform.id)]) byId.set(alias, stop);
    stops.push({
      id,
      name,
      lat: toTheMetre(lat),
      lon: toTheMetre(lon),
      inArea,
      ...(extra > 0 && { radiusMetres: STOP_RADIUS_METRES + extra }),
    });
  }

  const groups = new Map(timetable.groups.map(group => [group.id, group]));
  const translated: StopDirectory['translated'] = stop => {
    const group = groups.get(stop.id);
    return group?.name === stop.name ? { ...stop, name: shownName(group) } : stop;
  };

  const lists: Partial<Record<Language, StopList>> = {};
  return {
    list: () => (lists[currentLanguage()] ??= withVersion(stops.map(translated))),
    translated,
    find: id => byId.get(id) ?? null,
    inArea(id) {
      const stop = byId.get(id);
      if (!stop) throw new ApiError(404, 'unknown_stop', t('checkIn.refusal.unknownStop'));
      if (stop.inArea) return stop;

      const message = t('checkIn.refusal.outsideArea', { stop: translated(stop.place).name });
      throw new ApiError(422, 'outside_tariff_area', message);
    },
  };
}

function withVersion(stops: CheckInStop[]): StopList {
  return { version: createHash('sha256').update(JSON.stringify(stops)).digest('base64url'), stops };
}
