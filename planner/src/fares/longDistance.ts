import { RegionFileError } from '../errors';
import type { Timetable } from '../timetable/layout';

/** Takes what region.json lists. A misspelt entry would sell tickets that are not valid. */
export function markLongDistance({ lines }: Timetable, listed: readonly string[]): void {
  for (const entry of listed) {
    const named = lines.filter(({ feed, agencyId }) =>
      [feed, `${feed}:${agencyId}`].includes(entry),
    );
    if (named.length === 0) {
      throw new RegionFileError(
        `region.json lists "${entry}" under longDistance, which is neither a feed nor the feed:agency_id of a line.`,
      );
    }
    for (const line of named) line.longDistance = true;
  }
}
