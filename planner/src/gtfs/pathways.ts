import { metresBetween } from '@halto/contract';
import { PATHWAY_MODES, type Feed, type FeedNode, type FeedStop } from './feed';
import type { Field } from './field';
import { table, type Table } from './table';

const LONGEST_SECONDS = 3600;
const LONGEST_METRES = 3000;
const MOST_STAIRS = 1000;

export function pathwayTable(
  feed: Feed,
  nodesById: ReadonlyMap<string, FeedStop | FeedNode>,
): Table {
  const nodeOf = (field: Field): FeedStop | FeedNode =>
    field.lookUp(nodesById, 'stops.txt as a platform, entrance, node or boarding area');

  return table({
    file: 'pathways.txt',
    // A missing column costs this file's rows, and not the whole timetable.
    required: [],
    optional: [
      'from_stop_id',
      'to_stop_id',
      'pathway_mode',
      'is_bidirectional',
      'length',
      'traversal_time',
      'stair_count',
      'signposted_as',
      'reversed_signposted_as',
    ],
    read(row) {
      const pathway = {
        from: nodeOf(row.from_stop_id),
        to: nodeOf(row.to_stop_id),
        mode:
          PATHWAY_MODES[row.pathway_mode.decimal() - 1] ?? row.pathway_mode.refuse('is not 1 to 7'),
        metres: row.length.optionalDecimal(0, LONGEST_METRES),
        seconds: row.traversal_time.optionalDecimal(0, LONGEST_SECONDS) || null,
        stairCount: Math.abs(row.stair_count.optionalDecimal(-MOST_STAIRS, MOST_STAIRS) ?? 0),
        sign: row.signposted_as.name(),
      };
      const isTwoWay = row.is_bidirectional.integer(1) === 1 && pathway.mode !== 'exitGate';
      if (metresBetween(pathway.from, pathway.to) > LONGEST_METRES)
        row.to_stop_id.refuse(`is more than ${LONGEST_METRES} m from from_stop_id`);

      feed.pathways.push(pathway);
      if (isTwoWay) {
        const sign = row.reversed_signposted_as.name();
        feed.pathways.push({ ...pathway, from: pathway.to, to: pathway.from, sign });
      }
    },
  });
}
