import { OTHER_LANGUAGES, type Translations } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import type { Feed, FeedStop, FeedTrip } from './feed';
import { languageOf, LAST_SEQUENCE, type Field } from './field';
import { table, type Table } from './table';

interface Translated {
  translations?: Translations;
}

/** A column whose values riders read. */
interface ShownColumn {
  table: string;
  /** Null for a record whose value is never shown. */
  find(id: Field, subId: Field): Translated | null;
  values(): [record: Translated, value: string][];
}

export function translationTable(
  feed: Feed,
  stopsById: ReadonlyMap<string, FeedStop>,
  nodesById: ReadonlyMap<string, unknown>,
): Table {
  const columns = shownColumns(feed, stopsById, nodesById);
  const byValue = new Map<ShownColumn, Map<string, Translated>>();
  const languages = new Map<string, string>();

  return table({
    file: 'translations.txt',
    // A missing column costs this file's rows, and not the whole timetable.
    required: [],
    optional: [
      'table_name',
      'field_name',
      'language',
      'translation',
      'record_id',
      'record_sub_id',
      'field_value',
    ],
    read(row) {
      const column = columns.get(row.field_name.id().toLowerCase());
      if (!column) return;
      if (
        row.table_name
          .id()
          .toLowerCase()
          .replace(/\.txt$/, '') !== column.table
      )
        row.table_name.refuse('is not the table of that field_name');

      const tag = row.language.id();
      const language = getOrCompute(
        languages,
        tag,
        () => languageOf(tag) ?? row.language.refuse('is not a language code such as de'),
      );
      const text = row.translation.name() || row.translation.refuse('is empty');

      const values = getOrCompute(byValue, column, () => new Map<string, Translated>());
      if (row.record_id.isEmpty() && row.field_value.isEmpty())
        row.record_id.refuse('and field_value are both empty');
      const record = row.record_id.isEmpty()
        ? getOrCompute(values, row.field_value.name(), () => ({}))
        : column.find(row.record_id, row.record_sub_id);
      if (!record) return;

      // "de" goes before "de-CH", whichever row comes first.
      record.translations ??= {};
      if (!/[-_]/.test(tag) || !record.translations[language]) record.translations[language] = text;
    },
    finish() {
      for (const [column, values] of byValue) {
        for (const [record, value] of column.values()) {
          const general = values.get(value)?.translations;
          if (general ?? record.translations)
            record.translations = withDefaults({ ...general, ...record.translations }, value, feed);
        }
      }
    },
  });
}

/** Riders of a third language get `default_lang`, so that they read "Tokyo" and not "東京". */
function withDefaults(
  translations: Translations,
  value: string,
  { languages }: Feed,
): Translations {
  const { own, forOthers } = languages;
  const fallback = forOthers && translations[forOthers];
  return own && fallback
    ? { [own]: value, [OTHER_LANGUAGES]: fallback, ...translations }
    : translations;
}

function shownColumns(
  feed: Feed,
  stopsById: ReadonlyMap<string, FeedStop>,
  nodesById: ReadonlyMap<string, unknown>,
): Map<string, ShownColumn> {
  const { stops, routes, trips, headsigns } = feed;
  const routeColumn = (key: 'shortName' | 'longName'): ShownColumn => {
    const isShown = ({ shortName }: { shortName: string }): boolean =>
      (shortName === '') === (key === 'longName');
    return {
      table: 'routes',
      find: id => [id.lookUp(routes, 'routes.txt')].find(isShown) ?? null,
      values: () => [...routes.values()].filter(isShown).map(route => [route, route[key]]),
    };
  };

  return new Map(
    Object.entries<ShownColumn>({
      stop_name: {
        table: 'stops',
        find: id =>
          stopsById.get(id.text()) ??
          (nodesById.has(id.text()) ? null : id.refuse('is not in stops.txt')),
        values: () => stops.map(stop => [stop, stop.name]),
      },
      route_short_name: routeColumn('shortName'),
      route_long_name: routeColumn('longName'),
      trip_headsign: {
        table: 'trips',
        find: id => id.lookUp(trips, 'trips.txt'),
        values: () => Array.from(trips.values(), trip => [trip, trip.headsign]),
      },
      stop_headsign: {
        table: 'stop_times',
        find: (id, sequence) => ownHeadsign(feed, id.lookUp(trips, 'trips.txt'), sequence),
        values: () => headsigns.map(headsign => [headsign, headsign.name]),
      },
    }),
  );
}

/** Calls share their headsigns, so one that is translated by itself needs a copy. */
function ownHeadsign({ calls, headsigns }: Feed, trip: FeedTrip, sequence: Field): Translated {
  const position = calls.sequence
    .subarray(trip.firstCall, trip.firstCall + trip.callCount)
    .indexOf(sequence.integer(LAST_SEQUENCE));
  if (position < 0) sequence.refuse('is not a stop_sequence of that trip');

  const call = trip.firstCall + position;
  const { name, translations } = headsigns[calls.headsign[call]];
  if (!translations) calls.headsign[call] = headsigns.push({ name }) - 1;
  return headsigns[calls.headsign[call]];
}
