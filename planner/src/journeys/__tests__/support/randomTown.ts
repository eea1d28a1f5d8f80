import fc from 'fast-check';
import { timeAt } from '../../../__tests__/support';
import {
  cancelled,
  delayed,
  NEW,
  noService,
  SKIPPED,
  update,
} from '../../../live/__tests__/messages';

/** Four villages, too far apart to walk. Within one, only some stops are near enough to change. */
const STOPS = [
  { id: 'A1', x: 0 },
  { id: 'A2', x: 200 },
  { id: 'B1', x: 20_000 },
  { id: 'B2', x: 20_030 },
  { id: 'B3', x: 20_480 },
  { id: 'C1', x: 40_000 },
  { id: 'D1', x: 60_000 },
  { id: 'D2', x: 60_300 },
];

const sometimes = (oneIn: number) => fc.nat(oneIn - 1).map(draw => draw === 1);
const lineId = fc.constantFrom('bus1', 'bus2', 'rail');

/** For each of a town's courses, the villages through which it may lead. */
const COURSES = [
  ['AB', 'AAB', 'ABB'],
  ['AB', 'ABC', 'ABA'],
  ['BC', 'BBC', 'BCB'],
  ['CD', 'CDD', 'CBD'],
  ['BD', 'BCD', 'BBDD'],
  ['AD', 'ABCD', 'AC', 'DB'],
  ['CB', 'BB', 'DCB', 'BA'],
  ['AB', 'BC', 'CD', 'BD'],
];

const callIn = (village: string) =>
  fc.record({
    stop: fc.constantFrom(...STOPS.map(stop => stop.id).filter(id => id.startsWith(village))),
    noBoarding: sometimes(15),
    noAlighting: sometimes(15),
    book: sometimes(15),
  });

const courseThrough = (choices: string[]) =>
  fc.record({
    line: lineId,
    calls: fc.oneof(...choices.map(villages => fc.tuple(...[...villages].map(callIn)))),
  });

const draftRun = fc.record({
  course: fc.nat(COURSES.length - 1),
  start: fc.nat(240).map(step => 20 * step),
  hoursLater: fc.constantFrom(0, 0, 0, 0, 0, 0, 2, 5),
  gaps: fc.array(
    fc.nat(12).map(step => 20 * step),
    { minLength: 8, maxLength: 8 },
  ),
  hasSteps: sometimes(8),
  continues: sometimes(4),
  delay: fc.oneof(fc.constantFrom(0, null), fc.integer({ min: -120, max: 900 })),
  isCancelled: sometimes(12),
  skips: fc.nat(30),
  isAdded: sometimes(5),
});

const ruleSide = fc.record({
  run: fc.nat(30),
  position: fc.nat(3),
  names: fc.constantFrom('stop', 'stop', 'line', 'trip'),
});
const draftRule = fc.record({
  from: ruleSide,
  to: ruleSide,
  type: fc.constantFrom(1, 2, 3),
  seconds: fc.nat(10).map(minutes => 60 * minutes),
});

const draftClosure = fc.record({
  about: ruleSide,
  isAtStop: fc.boolean(),
  from: fc.nat(270).map(step => 23 * 3600 + 20 * step),
  seconds: fc.constantFrom(20, 600, 1800),
});

/** Runs of one service day, around its midnight. Times are seconds into that day. */
export const randomTown = fc
  .noBias(
    fc.record({
      courses: fc.tuple(...COURSES.map(courseThrough)),
      runs: fc.array(draftRun, { minLength: 12, maxLength: 40, size: 'max' }),
      rules: fc.array(draftRule, { maxLength: 30, size: 'max' }),
      closures: fc.array(draftClosure, { maxLength: 4 }),
    }),
  )
  .map(draft => {
    const runs = runsOf(draft);
    return { runs, rules: rulesOf(draft.rules, runs), closures: closuresOf(draft.closures, runs) };
  });

function runsOf({ courses, runs: drafts }) {
  const runs = [];

  for (const [index, { start, hoursLater, gaps, ...draft }] of drafts.entries()) {
    const { line, calls: stops } = courses[draft.course];
    const before =
      draft.continues &&
      !draft.isAdded &&
      runs.find(run => !run.next && !run.isAdded && run.calls.at(-1).stop === stops[0].stop);
    let time = before ? before.calls.at(-1).arrival + gaps[0] : (23 + hoursLater) * 3600 + start;

    const calls = stops.map((call, position) => {
      const arrival = (time += position > 0 ? 20 + 3 * gaps[2 * position] : 0);
      const waits = position > 0 && position < stops.length - 1;
      return { ...call, arrival, departure: (time += waits ? gaps[2 * position + 1] / 4 : 0) };
    });
    runs.push({
      ...draft,
      isCancelled: draft.isCancelled && !draft.isAdded,
      id: `t${index}`,
      line,
      calls,
      next: null,
    });
    if (before) before.next = `t${index}`;
  }
  return runs;
}

function sideOf({ run: index, position, names }, runs) {
  const { id, line, calls } = runs[index % runs.length];
  return {
    stop: calls[position % calls.length].stop,
    line: names === 'line' ? line : '',
    trip: names === 'trip' ? id : '',
  };
}

function closuresOf(drafts, runs) {
  return drafts.map(({ about, isAtStop, from, seconds }) => {
    const { stop, line, trip } = sideOf(about, runs);
    return {
      line,
      trip,
      stop: isAtStop || about.names === 'stop' ? stop : '',
      from,
      until: from + seconds,
    };
  });
}

function rulesOf(drafts, runs) {
  const isPlanned = ({ trip }) => !runs.some(run => run.id === trip && run.isAdded);
  const weightOf = side => (side.trip ? 3 : side.line ? 1 : 0);

  const rules = drafts
    .map(rule => ({ ...rule, from: sideOf(rule.from, runs), to: sideOf(rule.to, runs) }))
    .filter(({ from, to }) => from.stop[0] === to.stop[0] && isPlanned(from) && isPlanned(to))
    .map(rule => ({ ...rule, rank: weightOf(rule.from) + weightOf(rule.to) }));

  // GTFS leaves open which of two equally precise rows applies.
  return [
    ...new Map(
      rules.map(rule => [`${rule.from.stop} ${rule.to.stop} ${rule.rank}`, rule]),
    ).values(),
  ];
}

export function feedLinesOf({ runs, rules }) {
  const clock = (time: number) =>
    [time / 3600, (time / 60) % 60, time % 60]
      .map(part => `${Math.floor(part)}`.padStart(2, '0'))
      .join(':');
  const callText = ({ stop, arrival, departure, noBoarding, noAlighting, book }) =>
    `${stop} ${clock(arrival)}/${clock(departure)} pickup_type=${noBoarding ? 1 : book ? 2 : 0} drop_off_type=${Number(noAlighting)}`;
  const sideText = (end: string, { stop, line, trip }) =>
    `${end}_stop_id=${stop} ${end}_route_id=${line} ${end}_trip_id=${trip}`;

  return [
    'calendar service_id=once start_date=20270310 end_date=20270310',
    'route bus1',
    'route bus2',
    'route rail route_type=2',
    `empty: ${STOPS.map(({ id }) => `${id} 08:00 pickup_type=1 drop_off_type=1`).join(', ')}`,
    'elsewhere: X 08:00, Y 09:00',
    ...STOPS.map(({ id, x }) => `stop ${id} x=${x} y=0`),
    ...runs
      .filter(run => !run.isAdded)
      .map(
        run =>
          `${run.id} route_id=${run.line} service_id=once wheelchair_accessible=${run.hasSteps ? 2 : 1}: ${run.calls.map(callText).join(', ')}`,
      ),
    ...runs
      .filter(run => run.next)
      .map(run => `transfers from_trip_id=${run.id} to_trip_id=${run.next} transfer_type=4`),
    ...rules.map(
      rule =>
        `transfers ${sideText('from', rule.from)} ${sideText('to', rule.to)} transfer_type=${rule.type} min_transfer_time=${rule.seconds}`,
    ),
  ];
}

const MIDNIGHT = timeAt('00:00');

function addedEntity({ id, line, calls, delay, skips, hasSteps }) {
  const eventAt = (time: number) => ({ scheduledTime: MIDNIGHT + time, delay });
  const stopTimeUpdate = calls.map((call, position) => ({
    stopId: call.stop,
    arrival: eventAt(call.arrival),
    departure: eventAt(call.departure),
    scheduleRelationship: position === skips ? SKIPPED : 0,
    stopTimeProperties: {
      pickupType: call.noBoarding ? 1 : call.book ? 2 : 0,
      dropOffType: Number(call.noAlighting),
    },
  }));

  const trip = { tripId: id, routeId: line, scheduleRelationship: NEW };
  return {
    tripUpdate: { trip, stopTimeUpdate, vehicle: { wheelchairAccessible: hasSteps ? 3 : 2 } },
  };
}

function updateEntity({ id, calls, delay, isCancelled, skips }) {
  const trip = { tripId: id, startDate: '20270310' };
  if (isCancelled) return update({ ...cancelled(id).tripUpdate.trip, ...trip });
  if (skips >= calls.length) return delay === null ? [] : delayed(trip, delay);
  return update(trip, [{ stopSequence: skips + 1, scheduleRelationship: SKIPPED }], delay);
}

function closureEntity({ stop, line, trip, from, until }) {
  const about = { stopId: stop, routeId: line, trip: { tripId: trip } };
  return noService([about], { start: MIDNIGHT + from, end: MIDNIGHT + until });
}

export function liveEntitiesOf({ runs, closures }) {
  return [
    ...runs.flatMap(run => (run.isAdded ? addedEntity(run) : updateEntity(run))),
    ...closures.map(closureEntity),
  ];
}
