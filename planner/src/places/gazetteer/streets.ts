import { metresBetween, type Point } from '@halto/contract';
import { groupBy } from '../../groupBy';
import type { MapFeature, MapWay } from '../../osm';
import { sharedCopy } from '../../sharedArrays';
import { naturalOrder } from '../text/words';
import type { AliasReader } from './aliases';
import type { Gazetteer, Street } from './gazetteer';
import { mostCentral, positionColumns } from './points';
import type { TownLocator } from './towns';

/** A spot that bears a street's name: a node of one of its ways, or one of its houses. */
interface Trace extends Point {
  street: string;
  aliases: string[];
  houseNumber?: string;
  town?: string;
}

/** Traces that lie together. */
interface Patch {
  traces: Trace[];
  town: string | null;
}

const PATCHES_PER_DEGREE = 500;
/** Parts of one name are one street up to this gap, or a wider one within one town. */
const GAP_METRES = { anywhere: 600, inOneTown: 1500 };

export function collectStreets(
  namedWays: readonly MapWay[],
  features: readonly MapFeature[],
  towns: TownLocator,
  aliasesOf: AliasReader,
): Pick<Gazetteer, 'streets' | 'houses'> {
  const all = [
    ...features.flatMap(houseTraces),
    ...namedWays.flatMap(way => wayTraces(way, aliasesOf)),
  ];
  const streets: Street[] = [];
  const houses: (Point & { number: string; street: number })[] = [];

  for (const [name, namesakes] of groupBy(all, trace => trace.street)) {
    for (const { traces, town } of joinPatches(patchesOf(namesakes, towns))) {
      const { '': onWay, ...byNumber } = Object.fromEntries(
        groupBy(traces, trace => trace.houseNumber ?? ''),
      );
      const numbers = Object.keys(byNumber).sort(naturalOrder);
      const aliases = [...new Set(traces.flatMap(trace => trace.aliases))];

      const street = streets.length;
      streets.push({
        name,
        aliases,
        town,
        ...mostCentral(onWay ?? traces),
        firstHouse: houses.length,
        houseCount: numbers.length,
      });
      for (const number of numbers)
        houses.push({ number, street, ...mostCentral(byNumber[number]) });
    }
  }

  const street = sharedCopy(
    Int32Array,
    houses.map(house => house.street),
  );
  return {
    streets,
    houses: { number: houses.map(house => house.number), street, ...positionColumns(houses) },
  };
}

function wayTraces({ tags, nodes }: MapWay, aliasesOf: AliasReader): Trace[] {
  const aliases = aliasesOf(tags);
  return nodes.map(({ lat, lon }) => ({ street: tags.name ?? '', aliases, lat, lon }));
}

function houseTraces({ tags, lat, lon }: MapFeature): Trace[] {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return [];

  const numbers = (tags['addr:housenumber'] ?? '')
    .split(/[;,]/)
    .filter(number => /\d/.test(number));
  return numbers.map(number => ({
    street,
    aliases: [],
    houseNumber: number.trim(),
    town: tags['addr:city'],
    lat,
    lon,
  }));
}

function patchesOf(traces: readonly Trace[], towns: TownLocator): Patch[] {
  const cell = ({ lat, lon }: Point): string =>
    `${Math.floor(lat * PATCHES_PER_DEGREE)} ${Math.floor(lon * PATCHES_PER_DEGREE)}`;

  return [...groupBy(traces, trace => `${cell(trace)} ${trace.town}`).values()].map(together => ({
    traces: together,
    town: towns.townAt(together[0]),
  }));
}

function joinPatches(patches: Patch[]): Patch[] {
  const left = new Set(patches);
  const joined: Patch[] = [];

  for (const first of left) {
    const members = [first];
    let { town } = first;
    left.delete(first);

    for (const member of members) {
      for (const other of left) {
        if (town && other.town && town !== other.town) continue;
        const gapMetres =
          other.town && other.town === member.town ? GAP_METRES.inOneTown : GAP_METRES.anywhere;
        if (metresBetween(member.traces[0], other.traces[0]) > gapMetres) continue;

        town ??= other.town;
        members.push(other);
        left.delete(other);
      }
    }
    joined.push({ town, traces: members.flatMap(member => member.traces) });
  }
  return joined;
}
