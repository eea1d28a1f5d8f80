import type { FeedTransfer, FeedTrip } from '../gtfs';
import {
  DAY_SECONDS,
  runsOnDay,
  type Calendar,
  type Continuations,
  type GroupIndex,
  type RunIndex,
  type Stop,
} from './layout';
import { groupBy } from '../groupBy';
import { remembered } from './lists';
import type { DraftRun } from './patterns';
import { endOf } from './runs';

const LONGEST_SEATED_WAIT_SECONDS = 600;

interface Run extends DraftRun {
  index: RunIndex;
}

interface Link {
  from: Run;
  to: Run;
  daysLater: number;
}

export function findContinuations(
  drafts: readonly DraftRun[],
  transfers: readonly FeedTransfer[],
  stops: readonly Stop[],
  calendar: Calendar,
): Continuations {
  const runs = drafts.map(({ feed, trip, service, start }, index): Run => ({
    feed,
    trip,
    service,
    start,
    index,
  }));
  const nextAmong = nextRunFinder(calendar);

  const rowsFrom = groupBy(transfers, transfer => transfer.from.trip);
  const mustAlight = ({ from, to }: Link): boolean =>
    rowsFrom.get(from.trip)?.some(row => row.to.trip === to.trip && row.kind === 'notSeated') ??
    false;
  const inOnePlace = ({ from, to }: Link): boolean =>
    groupAt(from, from.trip.callCount - 1, stops) === groupAt(to, 0, stops);

  const ofBlocks = blocksOf(runs)
    .flatMap(block => block.flatMap(run => nextAmong(run, block)))
    .filter(link => inOnePlace(link) && !mustAlight(link));

  const runsByTrip = groupBy<Run, FeedTrip | null>(runs, run => run.trip);
  const stated = transfers
    .filter(row => row.kind === 'seated')
    .flatMap(({ from, to }) =>
      (runsByTrip.get(from.trip) ?? []).flatMap(run =>
        nextAmong(run, runsByTrip.get(to.trip) ?? []),
      ),
    );

  return pack([...ofBlocks, ...stated]);
}

/** The runs of a trip in frequencies.txt are many vehicles, so its block says nothing. */
function blocksOf(runs: Run[]): Run[][] {
  const inBlocks = runs.filter(({ trip }) => trip.blockId !== '' && !trip.starts);
  return [...groupBy(inBlocks, ({ feed, trip }) => `${feed.id}:${trip.blockId}`).values()];
}

function groupAt({ feed, trip }: Run, position: number, stops: readonly Stop[]): GroupIndex {
  return stops[feed.stopIndexes[feed.calls.stop[trip.firstCall + position]]].group;
}

/** Finds those candidates that are, on at least one day, the first to leave soon after a run ends. */
function nextRunFinder(calendar: Calendar): (from: Run, candidates: Run[]) => Link[] {
  const answers = new Map<string, boolean>();
  const days = Array.from({ length: calendar.dayCount }, (_, offset) => calendar.firstDay + offset);
  const holdsOn = ({ from, to, daysLater }: Link, day: number): boolean =>
    runsOnDay(calendar, from.service, day) && runsOnDay(calendar, to.service, day + daysLater);

  return (from, candidates) => {
    const links = linksInTime(from, candidates);
    let services = `${from.service}`;

    return links.filter(link => {
      services += ` ${link.to.service}+${link.daysLater}`;
      return remembered(answers, services, () =>
        days.some(day => links.find(other => holdsOn(other, day)) === link),
      );
    });
  };
}

function linksInTime(from: Run, candidates: Run[]): Link[] {
  const end = endOf(from);
  const links: (Link & { wait: number })[] = [];

  for (const to of candidates) {
    const daysLater = to.start < end ? 1 : 0;
    const wait = to.start + daysLater * DAY_SECONDS - end;
    // Two runs that take no time must not continue as each other for ever.
    const movesOn = end + wait > from.start;
    if (wait >= 0 && wait <= LONGEST_SEATED_WAIT_SECONDS && movesOn)
      links.push({ from, to, daysLater, wait });
  }
  return links.sort((a, b) => a.wait - b.wait);
}

function pack(links: Link[]): Continuations {
  const distinct = links
    .sort((a, b) => a.from.index - b.from.index || a.to.index - b.to.index)
    .filter(
      ({ from, to }, at) => at === 0 || from !== links[at - 1].from || to !== links[at - 1].to,
    );

  return {
    from: Int32Array.from(distinct, link => link.from.index),
    to: Int32Array.from(distinct, link => link.to.index),
    daysLater: Uint8Array.from(distinct, link => link.daysLater),
  };
}
