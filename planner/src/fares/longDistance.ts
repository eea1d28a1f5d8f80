import { RegionFileError } from '../errors';
import { groupBy } from '../groupBy';
import type { Timetable, TimetableLine } from '../timetable/layout';

/** Many feeds give every train one of these, and tell its kind only in its name. */
const UNSPECIFIC_RAIL_TYPES = [2, 100];
const LONG_DISTANCE_NAME = /^(ICE?|ECE?|EIC|EN|CNL|NJ|RJX?|TGV|FLX)($|[ -]?\d)/;
/** Beside this share of such lines, a feed's others are the same service under rarer names. */
const WHOLE_FEED_SHARE = 0.9;

/** Takes what region.json lists. With no list, the lines' names decide. */
export function markLongDistance({ lines }: Timetable, listed: readonly string[] | null): void {
  const found = listed
    ? listed.flatMap(entry => linesListedAs(entry, lines))
    : [...groupBy(lines, line => line.feed).values()].flatMap(knownByName);
  for (const line of found) line.longDistance = true;
}

function knownByName(ofFeed: TimetableLine[]): TimetableLine[] {
  const named = ofFeed.filter(
    ({ routeType, name }) =>
      UNSPECIFIC_RAIL_TYPES.includes(routeType) && LONG_DISTANCE_NAME.test(name),
  );
  return named.length >= WHOLE_FEED_SHARE * ofFeed.length ? ofFeed : named;
}

/** A misspelt entry would sell tickets that are not valid. */
function linesListedAs(entry: string, lines: TimetableLine[]): TimetableLine[] {
  const named = lines.filter(({ feed, agencyId }) => [feed, `${feed}:${agencyId}`].includes(entry));
  if (named.length === 0) {
    throw new RegionFileError(
      `region.json lists "${entry}" under longDistance, which is neither a feed nor the feed:agency_id of a line.`,
    );
  }
  return named;
}
