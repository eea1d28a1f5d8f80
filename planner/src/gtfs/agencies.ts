import { RegionFileError } from '../errors';
import type { Credit, Feed } from './feed';
import { languageOf, type Field } from './field';
import { table, type Table } from './table';

export function agencyTable(feed: Feed): Table {
  return table({
    file: 'agency.txt',
    required: ['agency_name', 'agency_timezone'],
    optional: ['agency_id', 'agency_url'],
    read(row) {
      feed.agencies.push({
        id: row.agency_id.text(),
        timeZone: timeZoneOf(row.agency_timezone),
        ...creditOf(row.agency_name, row.agency_url),
      });
    },
    finish() {
      if (feed.agencies.length > 0) return;
      throw new RegionFileError(
        'agency.txt has no row whose agency_timezone is a time zone such as Europe/Berlin.',
      );
    },
  });
}

export function publisherTables(feed: Feed): Table[] {
  return [
    table({
      file: 'feed_info.txt',
      required: [],
      optional: ['feed_publisher_name', 'feed_publisher_url', 'feed_lang', 'default_lang'],
      read(row) {
        feed.publishers.push(creditOf(row.feed_publisher_name, row.feed_publisher_url));
        feed.languages = {
          own: languageOf(row.feed_lang.text()),
          forOthers: languageOf(row.default_lang.text()),
        };
      },
    }),
    table({
      file: 'attributions.txt',
      required: [],
      optional: ['organization_name', 'attribution_url'],
      read: row => feed.publishers.push(creditOf(row.organization_name, row.attribution_url)),
    }),
  ];
}

/** The app opens a credit's address, so only web addresses pass. */
function creditOf(name: Field, url: Field): Credit {
  return { name: name.name(), url: /^https?:\/\/\S+$/i.test(url.text()) ? url.text() : null };
}

/** The zone's main name, since phones do not know aliases such as US/Pacific. */
function timeZoneOf(field: Field): string {
  const timeZone = field.id();
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return field.refuse('is not a time zone such as Europe/Berlin');
  }
}
