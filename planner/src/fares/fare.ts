import type { Fare, ZoneSpan } from '@halto/contract';
import { shownName, type StopIndex, type Timetable } from '../timetable/layout';
import { tariffZoneOf } from './area';
import { priceLevel } from './prices';
import { standardProducts, type Tariff } from './tariff';

/** Takes the zone of each stop on the way. Null with no stop, or one outside the tariff area. */
export function zonesTouched(
  tariff: Tariff,
  stopZones: readonly (string | null)[],
): ZoneSpan | null {
  const zones: string[] = [];
  let last: string | null = null;

  for (const stopZone of stopZones) {
    const zone = tariffZoneOf(tariff, stopZone);
    if (zone === null) return null;

    if (!zones.includes(zone)) zones.push(zone);
    last = zone;
  }
  return last === null ? null : { tariffZoneFrom: zones[0], tariffZoneTo: last, zones };
}

/** The cheapest standard ticket. Each ride is its stops, from boarding to alighting. */
export function fareFor(
  tariff: Tariff | null,
  timetable: Timetable,
  rides: readonly (readonly StopIndex[])[],
): Fare | null {
  if (!tariff) return null;

  const span = zonesTouched(
    tariff,
    rides.flatMap(ride => ride.map(stop => timetable.stops[stop].zone)),
  );
  if (!span) return null;

  const { tariffZoneFrom, tariffZoneTo, zones } = span;
  const fares = standardProducts(tariff).map(product => ({
    tariffZoneFrom,
    tariffZoneTo,
    productName: shownName(product),
    currency: tariff.currency,
    validity: product.validity,
    ...priceLevel(product, zones.length),
  }));
  return fares.sort((a, b) => a.priceCents - b.priceCents).at(0) ?? null;
}
