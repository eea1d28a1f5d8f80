import { metresBetween, WALK_SPEED_FACTORS } from '@halto/contract';
import { expectedRuns } from './liveTown';

const floorMinute = (time: number) => 60 * Math.floor(time / 60);
const ceilMinute = (time: number) => 60 * Math.ceil(time / 60);

/**
 * Every way to get from one place to another in a random town, found by trying them all. `points`
 * has the position of each stop and place by its id. With `aboard`, they start on that vehicle.
 */
export function everyJourney(town, points, options) {
  const { from, to, via, maxTransfers, modes, stepFree, walkSpeed, isLive, bookableFrom } = options;
  const { aboard } = options;
  const { rules } = town;
  const runs = isLive ? expectedRuns(town) : town.runs.filter(run => !run.isAdded);
  const isViaPoint = via?.includes(',');
  const journeys = [];

  const metres = (a, b) => Math.round(1.3 * metresBetween(points[a], points[b]));
  const walk = (a, b, speed = walkSpeed) =>
    Math.ceil(metres(a, b) / (1.25 * WALK_SPEED_FACTORS[speed]));
  const streetSeconds = (a, b) => (metres(a, b) <= 1500 ? ceilMinute(walk(a, b)) : Infinity);
  const overVia = (a, b) => (isViaPoint ? streetSeconds(a, via) + streetSeconds(via, b) : Infinity);
  const isLost = (run, position) =>
    isLive && (run.isCancelled || Boolean(run.calls[position]?.isLost));
  const modeAt = (run, { book, noBoarding }) =>
    book && !noBoarding ? 'taxibus' : run.line === 'rail' ? 'rail' : 'bus';
  const suits = (run, call) => modes.includes(modeAt(run, call)) && !(stepFree && run.hasSteps);

  const boardings = runs
    .flatMap(run =>
      run.calls.map((call, position) => ({
        run,
        call,
        position,
        leaves: call.departure,
      })),
    )
    .filter(
      ({ run, call, leaves }) =>
        !call.noBoarding && suits(run, call) && (!call.book || leaves >= bookableFrom),
    );

  function changeSeconds(off, offStop, onto, ontoStop) {
    const fits = (side, run, stop) =>
      side.stop === stop && ['', run.line].includes(side.line) && ['', run.id].includes(side.trip);
    const [rule] = rules
      .filter(rule => fits(rule.from, off, offStop) && fits(rule.to, onto, ontoStop))
      .sort((a, b) => b.rank - a.rank);
    const isNear = metres(offStop, ontoStop) <= 600;

    if (!rule) return isNear ? Math.max(120, walk(offStop, ontoStop) + 60) : Infinity;
    if (rule.type !== 2) return rule.type === 1 ? 0 : Infinity;
    return (
      rule.seconds +
      (isNear ? Math.max(0, walk(offStop, ontoStop) - walk(offStop, ontoStop, 'normal')) : 0)
    );
  }

  function board({ run, position }, past) {
    ride(run, position, { ...past, cancelled: past.cancelled || isLost(run, position) });
  }

  function ride(run, entry, past) {
    for (let exit = entry + 1; exit < run.calls.length; exit++) {
      const stops = run.calls.slice(entry, exit + 1).map(call => call.stop);
      const time = run.calls[exit].arrival;
      const now = {
        ...past,
        passed: past.passed || stops.includes(via),
        rides: [...past.rides, `${run.id} ${stops[0]} ${stops.at(-1)}`],
      };
      const off = aboard && past.transfers === 0 ? aboard.getsOffAt(run, exit) : time;
      if (!run.calls[exit].noAlighting && off < Infinity)
        alight(run, stops.at(-1), off, { ...now, cancelled: now.cancelled || isLost(run, exit) });

      const next = exit === run.calls.length - 1 && runs.find(other => other.id === run.next);
      if (!next || !suits(next, next.calls[0]) || modeAt(next, next.calls[0]) === 'taxibus')
        continue;
      if (run.calls[exit].isCutOff && !run.isCancelled) continue;
      if (next.calls[0].departure >= time)
        ride(next, 0, { ...now, cancelled: now.cancelled || isLost(next, -1) });
    }
  }

  function alight(run, stop, time, past) {
    const end = ceilMinute(time) + (past.passed ? streetSeconds(stop, to) : overVia(stop, to));
    if (end < Infinity) journeys.push({ ...past, end });
    if (past.transfers === maxTransfers) return;

    const now = { ...past, transfers: past.transfers + 1 };
    for (const next of boardings) {
      if (next.leaves < time || next.call.stop[0] !== stop[0]) continue;
      if (next.leaves >= time + changeSeconds(run, stop, next.run, next.call.stop))
        board(next, now);
      if (!past.passed && next.leaves >= time + overVia(stop, next.call.stop) + 60)
        board(next, { ...now, passed: true });
    }
  }

  if (aboard) {
    ride(aboard.run, aboard.position, { start: 0, transfers: 0, rides: [], passed: !via });
    return journeys;
  }

  for (const first of boardings) {
    const ways = [
      [streetSeconds(from, first.call.stop), !via],
      [overVia(from, first.call.stop), true],
    ];
    for (const [seconds, passed] of ways) {
      if (seconds < Infinity)
        board(first, {
          start: floorMinute(first.leaves) - seconds,
          transfers: 0,
          rides: [],
          passed,
          cancelled: false,
        });
    }
  }
  return journeys;
}

/** The best of those that work, and those that would be best if nothing were cancelled. */
export function journeysToShow(journeys, arriveBy: boolean) {
  const isBeaten = (journey, rival) => {
    const [later, sooner] = [rival.start - journey.start, journey.end - rival.end];
    const extraTransfers = rival.transfers - journey.transfers;

    if (later < 0 || sooner < 0) return false;
    if (extraTransfers > 0) return (arriveBy ? later : sooner) > extraTransfers * 90 * 60;
    return later > 0 || sooner > 0 || extraTransfers < 0;
  };
  const bestOf = all => {
    const rivals = [
      ...new Map(all.map(one => [`${one.start} ${one.end} ${one.transfers}`, one])).values(),
    ];
    return all.filter(journey => !rivals.some(rival => isBeaten(journey, rival)));
  };

  const working = bestOf(journeys.filter(journey => !journey.cancelled));
  const hasTwin = journey =>
    working.some(({ start, end }) => start === journey.start && end === journey.end);
  return [...working, ...bestOf(journeys).filter(journey => !hasTwin(journey))];
}
