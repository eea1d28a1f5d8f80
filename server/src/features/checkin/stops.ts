import { createHash } from 'node:crypto';
import type { CheckInStop, Place } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import { ApiError } from '../../errors';

export interface TariffStop {
  place: Place;
  /** Those of its platforms. None outside the tariff area. */
  zones: string[];
}

export interface StopDirectory {
  list: { version: string; stops: CheckInStop[] };
  /** Takes the id of a stop or of one of its platforms. */
  find(id: string): TariffStop | null;
  /** Refuses a stop that is unknown or outside the tariff area. */
  inArea(id: string): TariffStop;
}

const toTheMetre = (degrees: number): number => Number(degrees.toFixed(5));

export function createStopDirectory({ timetable, tariff }: LoadedRegion): StopDirectory {
  const area = new Set(tariff?.zones);
  const byId = new Map<string, TariffStop>();
  const stops: CheckInStop[] = [];

  for (const { id, name, lat, lon, stops: members } of timetable.groups) {
    const platforms = members.map(member => timetable.stops[member]);
    const zones = [
      ...new Set(platforms.flatMap(({ zone }) => (zone && area.has(zone) ? zone : []))),
    ];
    const stop: TariffStop = { place: { id, kind: 'stop', name, lat, lon }, zones };

    for (const alias of [id, ...platforms.map(platform => platform.id)]) byId.set(alias, stop);
    stops.push({ id, name, lat: toTheMetre(lat), lon: toTheMetre(lon), inArea: zones.length > 0 });
  }

  const version = createHash('sha256').update(JSON.stringify(stops)).digest('base64url');
  return {
    list: { version, stops },
    find: id => byId.get(id) ?? null,
    inArea: id => requireInArea(byId.get(id)),
  };
}

function requireInArea(stop: TariffStop | undefined): TariffStop {
  if (!stop) throw new ApiError(404, 'unknown_stop', 'This stop is not in the timetable.');
  if (stop.zones.length > 0) return stop;

  throw new ApiError(422, 'outside_tariff_area', `${stop.place.name} is outside the tariff area.`);
}
