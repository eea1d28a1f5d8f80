import { min } from 'date-fns';
import { z } from 'zod';
import {
  count,
  flag,
  id,
  instant,
  latitude,
  longitude,
  metres,
  offerUrl,
  optional,
  text,
} from './fields';

/** Its message is fit for /health. */
export class GbfsError extends Error {}

/** Feeds put what has no position at 0, 0. */
function hasPosition({ lat, lon }: { lat: number | null; lon: number | null }): boolean {
  return lat !== null && lon !== null && (lat !== 0 || lon !== 0);
}

const rowSchemas = {
  gbfs: z.object({ name: z.string(), url: z.url({ protocol: /^https?$/ }) }),

  system_information: z.object({ name: text }),

  station_information: z
    .object({
      station_id: id,
      name: text,
      address: optional(text),
      lat: latitude,
      lon: longitude,
      rental_uris: offerUrl,
    })
    .refine(hasPosition),

  station_status: z.object({
    station_id: id,
    num_vehicles_available: count,
    num_bikes_available: count,
    vehicle_types_available: optional(z.array(z.object({ vehicle_type_id: id, count }))),
    is_installed: flag,
    is_renting: flag,
    last_reported: optional(instant),
  }),

  vehicle_status: z
    .object({
      vehicle_id: optional(id),
      bike_id: optional(id),
      vehicle_type_id: optional(id),
      station_id: optional(id),
      lat: optional(latitude),
      lon: optional(longitude),
      is_reserved: flag,
      is_disabled: flag,
      last_reported: optional(instant),
      rental_uris: offerUrl,
    })
    .refine(row => (row.vehicle_id ?? row.bike_id) && (row.station_id || hasPosition(row))),

  vehicle_types: z.object({
    vehicle_type_id: id,
    form_factor: optional(z.string()),
    propulsion_type: optional(z.string()),
    name: optional(text),
    make: optional(text),
    model: optional(text),
    rider_capacity: count,
    max_range_meters: metres,
    vehicle_accessories: optional(z.array(z.string())),
  }),

  vehicle_availability: z.object({
    vehicle_id: id,
    vehicle_type_id: optional(id),
    station_id: id,
    availabilities: z.array(z.object({ from: instant, until: instant.nullish() })),
  }),
};

export type FileName = keyof typeof rowSchemas;
export type Row<Name extends FileName> = z.output<(typeof rowSchemas)[Name]>;

/** The files that gbfs.json, the index, may point to. */
export const LISTED_FILES = (Object.keys(rowSchemas) as FileName[]).filter(name => name !== 'gbfs');

export interface GbfsFile<Name extends FileName = FileName> {
  rows: Row<Name>[];
  skippedRows: number;
  ttlSeconds: number;
  updatedAt: Date;
}

export type GbfsFiles = { [Name in FileName]?: GbfsFile<Name> };

const envelopeSchema = z.object({
  last_updated: optional(instant),
  ttl: count,
  data: z.record(z.string(), z.unknown()),
});

const indexSchema = z.object({ feeds: z.array(z.unknown()).min(1) });

function rowsIn(name: FileName, data: Record<string, unknown>): unknown {
  switch (name) {
    case 'gbfs':
      // 3.0 has one list, 2.x one for each language.
      return [data, data.en, ...Object.values(data)]
        .map(index => indexSchema.safeParse(index).data?.feeds)
        .find(Boolean);
    case 'system_information':
      return [data];
    case 'station_information':
    case 'station_status':
      return data.stations;
    case 'vehicle_status':
    case 'vehicle_availability':
      return data.vehicles ?? data.bikes;
    case 'vehicle_types':
      return data.vehicle_types;
  }
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new GbfsError('It is not JSON.');
  }
}

/** A bad row is skipped and counted. A file with nothing but bad rows is refused. */
export function readGbfsFile<Name extends FileName>(
  name: Name,
  bytes: Uint8Array,
  fetchedAt: Date,
): GbfsFile<Name> {
  const envelope = envelopeSchema.safeParse(parseJson(bytes)).data;
  const given = envelope && rowsIn(name, envelope.data);
  if (!envelope || !Array.isArray(given)) throw new GbfsError('It is not laid out as GBFS.');

  const rows = given.flatMap(row => rowSchemas[name].safeParse(row).data ?? []) as Row<Name>[];
  if (rows.length === 0 && given.length > 0) throw new GbfsError('None of its rows can be read.');

  return {
    rows,
    skippedRows: given.length - rows.length,
    ttlSeconds: envelope.ttl ?? 0,
    updatedAt: min([envelope.last_updated ?? fetchedAt, fetchedAt]),
  };
}
