import { metresBetween } from '@halto/contract';
import { groupBy } from '../groupBy';
import {
  NONE,
  type LineIndex,
  type PatternIndex,
  type Position,
  type Timetable,
  type TimetableLine,
} from './layout';
import { getOrCompute } from './lists';

export type Network = Pick<Timetable, 'stops' | 'lines' | 'patterns' | 'runs'>;

/** Two feeds' patterns of one line, where the kept one has all the calls of the copy. */
export interface TwinPatterns {
  copy: PatternIndex;
  kept: PatternIndex;
  /** For each call of the copy, its position along the kept pattern. */
  positions: Position[];
}

/** How far apart two feeds may place one stop, if they do not give it one name. */
const SAME_STOP_METRES = { train: 300, other: 100 };

/** In an order in which a pattern is a copy before it is kept, and is offered its best twin first. */
export function findTwinPatterns(network: Network): TwinPatterns[] {
  const { lines, patterns } = network;
  const patternsByLine = groupBy(patterns.line.keys(), pattern => patterns.line[pattern]);
  const namesakes = namesakesOf(lines);

  const ranked = byWorth(
    network,
    [...namesakes.keys()].flatMap(line => patternsByLine.get(line) ?? []),
  );
  const ranks = new Map(ranked.map((pattern, rank) => [pattern, rank]));
  const rankOf = (pattern: PatternIndex): number => ranks.get(pattern) ?? NONE;

  return ranked.flatMap(copy =>
    [...(namesakes.get(patterns.line[copy]) ?? [])]
      .flatMap(line => patternsByLine.get(line) ?? [])
      .filter(kept => rankOf(kept) < rankOf(copy))
      .sort((a, b) => rankOf(a) - rankOf(b))
      .flatMap(kept => {
        const positions = align(network, copy, kept);
        return positions ? { copy, kept, positions } : [];
      }),
  );
}

/** The lines of other feeds that may be the same line: "S1" is "S 1", and "7" is "Bus 7". */
function namesakesOf(lines: TimetableLine[]): Map<LineIndex, Set<LineIndex>> {
  const words = lines.map(
    ({ name }): string[] => name.toLowerCase().match(/\p{L}+|[1-9]\d*/gu) ?? [name],
  );
  const uses = words.flatMap((own, line) => own.map(word => ({ word, line })));
  const usesOfWord = groupBy(uses, use => use.word);
  const namesakes = new Map<LineIndex, Set<LineIndex>>();

  for (const [line, { feed, mode }] of lines.entries()) {
    for (const { line: other } of usesOfWord.get(words[line].at(-1) ?? '') ?? []) {
      if (lines[other].feed === feed || (lines[other].mode === 'rail') !== (mode === 'rail'))
        continue;
      if (!words[line].every(word => words[other].includes(word))) continue;

      getOrCompute(namesakes, line, () => new Set()).add(other);
      getOrCompute(namesakes, other, () => new Set()).add(line);
    }
  }
  return namesakes;
}

function stopsOf({ patterns }: Network, pattern: PatternIndex): Int32Array {
  return patterns.stop.subarray(patterns.firstCall[pattern], patterns.firstCall[pattern + 1]);
}

/** The longest first, then the one that tells riders most, then that of the more local feed. */
function byWorth(network: Network, candidates: PatternIndex[]): PatternIndex[] {
  const { lines, patterns, runs, stops } = network;
  const linesByFeed = groupBy(lines, line => line.feed);

  return candidates
    .map(pattern => {
      const [run, call] = [patterns.firstRun[pattern], patterns.firstCall[pattern]];
      const { platform, zone, stepFree } = stops[patterns.stop[call]];
      const facts = [
        platform,
        zone,
        stepFree !== null,
        patterns.rules[call],
        runs.shape[run] !== NONE,
      ];

      return {
        pattern,
        length: stopsOf(network, pattern).length,
        detail: facts.filter(Boolean).length,
        feedSize: linesByFeed.get(lines[patterns.line[pattern]].feed)?.length ?? 0,
      };
    })
    .sort(
      (a, b) =>
        b.length - a.length ||
        b.detail - a.detail ||
        a.feedSize - b.feedSize ||
        a.pattern - b.pattern,
    )
    .map(({ pattern }) => pattern);
}

function align(network: Network, copy: PatternIndex, kept: PatternIndex): Position[] | null {
  const { lines, patterns, stops } = network;
  const mostMetres =
    SAME_STOP_METRES[lines[patterns.line[kept]].vehicle === 'train' ? 'train' : 'other'];
  const along = stopsOf(network, kept);
  const positions: Position[] = [];
  let position = 0;

  for (const stop of stopsOf(network, copy)) {
    const metresTo = (at: Position): number =>
      stops[along[at]].group === stops[stop].group
        ? 0
        : metresBetween(stops[along[at]], stops[stop]);

    while (position < along.length && metresTo(position) > mostMetres) position++;
    while (position + 1 < along.length && metresTo(position + 1) < metresTo(position)) position++;
    if (position >= along.length) return null;
    positions.push(position++);
  }
  return positions;
}
