import { groupBy } from '../groupBy';
import type { FeedTransfer, FeedTrip } from '../gtfs';
import {
  DAY_SECONDS,
  runsOnDay,
  type Calendar,
  type Continuations,
  type Day,
  type GroupIndex,
  type RunIndex,
  type ServiceIndex,
  type Stop,
} from './layout';
import { getOrCompute } from './lists';
import type { DraftRun } from './patterns';
import { endOf } from './runs';
import type { Twin } from './twins';

const LONGEST_SEATED_WAIT_SECONDS = 600;
/** After a longer break, a vehicle is taken to start on time however late it came in. */
const LONGEST_LAYOVER_SECONDS = 2 * 3600;

interface Run extends DraftRun {
  index: RunIndex;
}

interface Link {
  from: Run;
  to: Run;
  daysLater: number;
  wait: number;
  seated: boolean;
}

export function findContinuations(
  drafts: readonly DraftRun[],
  transfers: readonly FeedTransfer[],
  stops: readonly Stop[],
  calendar: Calendar,
  twins: readonly Twin[],
): Continuations {
  const runs = drafts.map(({ feed, trip, service, start }, index): Run => ({
    feed,
    trip,
    service,
    start,
    index,
  }));
  const linksBetween = createLinker(calendar);

  const rowsFrom = groupBy(transfers, transfer => transfer.from.trip);
  const mustAlight = ({ from, to }: Link): boolean =>
    rowsFrom.get(from.trip)?.some(row => row.to.trip === to.trip && row.kind === 'notSeated') ??
    false;
  const inOnePlace = ({ from, to }: Link): boolean =>
    groupAt(from, from.trip.callCount - 1, stops) === groupAt(to, 0, stops);

  const ofBlocks: Link[] = [];
  for (const block of blocksOf(runs)) linksBetween(block, block, ofBlocks);
  for (const link of ofBlocks) link.seated &&= inOnePlace(link) && !mustAlight(link);

  const runsByTrip = groupBy<Run, FeedTrip | null>(runs, run => run.trip);
  const stated = transfers
    .filter(row => row.kind === 'seated' || row.kind === 'notSeated')
    .flatMap(({ from, to, kind }) =>
      linksBetween(runsByTrip.get(from.trip) ?? [], runsByTrip.get(to.trip) ?? []).map(link => ({
        ...link,
        seated: link.seated && kind === 'seated',
      })),
    );

  return pack(withLinksForTwins([...ofBlocks, ...stated], twins, runs));
}

/** The vehicle of a copy is that of its twin, where the two end or start at the same call. */
function withLinksForTwins(links: Link[], twins: readonly Twin[], runs: Run[]): Link[] {
  if (twins.length === 0) return links;

  const twinsOfCopy = groupBy(twins, twin => twin.copy);
  const alike = (
    { index }: Run,
    end: 'startsAlike' | 'endsAlike',
  ): Pick<Twin, 'kept' | 'daysLater'>[] => [
    { kept: index, daysLater: 0 },
    ...(twinsOfCopy.get(index) ?? []).filter(twin => twin[end]),
  ];

  return links.flatMap(link => {
    if (!twinsOfCopy.has(link.from.index) && !twinsOfCopy.has(link.to.index)) return link;

    return alike(link.from, 'endsAlike')
      .flatMap(from =>
        alike(link.to, 'startsAlike').map(to => ({
          ...link,
          from: runs[from.kept],
          to: runs[to.kept],
          daysLater: link.daysLater + to.daysLater - from.daysLater,
        })),
      )
      .filter(({ daysLater }) => daysLater >= 0);
  });
}

/** A block is of use only if it is one vehicle, which a trip of frequencies.txt is not. */
function blocksOf(runs: Run[]): Run[][] {
  const inBlocks = runs.filter(({ trip }) => trip.blockId !== '' && !trip.starts);
  return [...groupBy(inBlocks, run => run.feed).values()]
    .flatMap(ofFeed => [...groupBy(ofFeed, run => run.trip.blockId).values()])
    .filter(isOneVehicle);
}

/** Some feeds give a whole line one block_id, and its runs are under way side by side. */
function isOneVehicle(block: Run[]): boolean {
  const sorted = block.toSorted((a, b) => a.service - b.service || a.start - b.start);
  return sorted
    .slice(1)
    .every(
      (run, before) => run.service !== sorted[before].service || run.start >= endOf(sorted[before]),
    );
}

function groupAt({ feed, trip }: Run, position: number, stops: readonly Stop[]): GroupIndex {
  return stops[feed.stopIndexes[feed.calls.stop[trip.firstCall + position]]].group;
}

/** Links each arriving run to those that are, on at least one day, the first to leave after it. */
function createLinker(
  calendar: Calendar,
): (arriving: Run[], leaving: Run[], links?: Link[]) => Link[] {
  const firstOnSomeDay = createDayFilter(calendar);
  const slotOf = (time: number): number =>
    Math.floor((time % DAY_SECONDS) / LONGEST_LAYOVER_SECONDS);

  return (arriving, leaving, links = []) => {
    const slots = groupBy(leaving, run => slotOf(run.start));

    for (const from of arriving) {
      const end = endOf(from);
      const candidates = (slots.get(slotOf(end)) ?? []).concat(
        slots.get(slotOf(end + LONGEST_LAYOVER_SECONDS)) ?? [],
      );
      links.push(...firstOnSomeDay(from, linksInTime(from, candidates)));
    }
    return links;
  };
}

/** Each link takes its days from those still open. Runs share services, so answers are kept. */
function createDayFilter(calendar: Calendar): (from: Run, links: Link[]) => Link[] {
  const allDays = Array.from(
    { length: calendar.dayCount },
    (_, offset) => calendar.firstDay + offset,
  );
  const daysByService = new Map<ServiceIndex, Day[]>();
  const remainders = new Map<Day[], Map<number, Day[]>>();

  function without(open: Day[], { to, daysLater }: Link): Day[] {
    return getOrCompute(
      getOrCompute(remainders, open, () => new Map()),
      2 * to.service + daysLater,
      () => {
        const rest = open.filter(day => !runsOnDay(calendar, to.service, day + daysLater));
        return rest.length < open.length ? rest : open;
      },
    );
  }

  return ({ service }, links) => {
    let open = getOrCompute(daysByService, service, () =>
      allDays.filter(day => runsOnDay(calendar, service, day)),
    );

    return links.filter(link => {
      const before = open;
      if (open.length > 0) open = without(open, link);
      return open !== before;
    });
  };
}

function linksInTime(from: Run, candidates: Run[]): Link[] {
  const end = endOf(from);
  const links: Link[] = [];

  for (const to of candidates) {
    const daysLater = to.start < end ? 1 : 0;
    const wait = to.start + daysLater * DAY_SECONDS - end;
    // Two runs that take no time must not continue as each other for ever.
    const movesOn = end + wait > from.start;
    if (wait >= 0 && wait <= LONGEST_LAYOVER_SECONDS && movesOn)
      links.push({ from, to, daysLater, wait, seated: wait <= LONGEST_SEATED_WAIT_SECONDS });
  }
  return links.sort((a, b) => a.wait - b.wait);
}

function pack(links: Link[]): Continuations {
  const distinct = links
    .sort(
      (a, b) =>
        a.from.index - b.from.index ||
        a.wait - b.wait ||
        a.to.index - b.to.index ||
        Number(b.seated) - Number(a.seated),
    )
    .filter(
      ({ from, to }, at) => at === 0 || from !== links[at - 1].from || to !== links[at - 1].to,
    );

  return {
    from: new Int32Array(distinct.map(link => link.from.index)),
    to: new Int32Array(distinct.map(link => link.to.index)),
    daysLater: new Uint8Array(distinct.map(link => link.daysLater)),
    seated: new Uint8Array(distinct.map(link => Number(link.seated))),
  };
}
