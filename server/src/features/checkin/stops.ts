import { createHash } from 'node:crypto';
import { metresBetween, STOP_RADIUS_METRES, type CheckInStop, type Place } from '@halto/contract';
import { tariffZoneOf, type LoadedRegion } from '@halto/planner';
import { ApiError } from '../../errors';

export interface TariffStop {
  place: Place;
  /** Their places in the timetable. */
  platforms: number[];
  /** Whether any of them lies in the tariff area. */
  inArea: boolean;
}

export interface StopDirectory {
  list: { version: string; stops: CheckInStop[] };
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

  const version = createHash('sha256').update(JSON.stringify(stops)).digest('base64url');
  return {
    list: { version, stops },
    find: id => byId.get(id) ?? null,
    inArea: id => requireInArea(byId.get(id)),
  };
}

function requireInArea(stop: TariffStop | undefined): TariffStop {
  if (!stop) throw new ApiError(404, 'unknown_stop', 'This stop is not in the timetable.');
  if (stop.inArea) return stop;

  throw new ApiError(422, 'outside_tariff_area', `${stop.place.name} is outside the tariff area.`);
}
