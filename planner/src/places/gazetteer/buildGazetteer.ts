import { sharedCopy } from '../../sharedArrays';
import { PointIndex } from '../../streets';
import { buildTermTable } from '../text/termTable';
import { packTexts, TextPool } from '../text/texts';
import { EntryTable } from './EntryTable';
import type { Gazetteer } from './gazetteer';
import type { MapPlaces } from './PlaceCollector';
import { stopEntries, type Network } from './stops';

/** Adds the stops where something calls to the places of a map, and indexes them all. */
export function buildGazetteer(places: MapPlaces, network: Network): Gazetteer {
  const { groups } = network;
  const served = [...groups.keys()]
    .filter(group => groups[group].callCount > 0)
    .sort((a, b) => groups[b].callCount - groups[a].callCount);
  const stops = stopEntries(
    served.map(group => groups[group]),
    network,
    places.townClues,
  );

  const pool = new TextPool(places.texts);
  const table = new EntryTable(pool, places.rows);
  for (const stop of stops.entries) table.add(stop);
  const towns = stops.towns.map(town => ({
    ...town,
    names: town.names.map(name => pool.idOf(name)),
  }));

  const { text, entry } = table.names.arrays;
  const firstName = table.names.sort(text, entry, pool.texts.length);
  const { entries, names } = table.rows();

  return {
    texts: packTexts(pool.texts),
    terms: buildTermTable(pool.texts),
    firstName: sharedCopy(Int32Array, firstName),
    names: { entry: names.entry, weight: names.weight },
    entries,
    firstPoi: places.firstPoi,
    firstStop: entries.name.length - served.length,
    stopGroups: sharedCopy(Int32Array, served),
    firstHouse: places.firstHouse,
    houses: places.houses,
    towns,
    trees: { entries: new PointIndex(entries).packed, houses: places.houseTree },
  };
}
