import { rentalsOverlap, type BusyTime, type RentalTimes } from '@halto/contract';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { formatInRegion, formatTime } from '../../../utils';

/** A part of the strip, in shares of its width. */
export interface Stretch {
  from: number;
  until: number;
}

interface Strip {
  labels: string[];
  /** The rest is past, or further off than the operator was asked about. */
  known: Stretch;
  busy: Stretch[];
  chosen: Stretch;
}

const STEPS = 4;
const HOURLY_STEPS = [4, 6, 12].map(hours => hours * millisecondsInHour);

/** Leaves a step to spare, since the strip starts on a round hour. */
function stepFor(length: number): number {
  const least = length / (STEPS - 1);
  const days = Math.ceil(least / millisecondsInDay);
  return HOURLY_STEPS.find(step => step >= least) ?? days * millisecondsInDay;
}

function floorOnClocks(time: number, unit: number): number {
  const [hours, minutes] = formatTime(new Date(time)).split(':').map(Number);
  const sinceMidnight = (hours * 60 + minutes) * millisecondsInMinute;
  return time - (time % millisecondsInMinute) - (sinceMidnight % unit);
}

function labelAt(time: number, step: number, index: number): string {
  // Five dates do not fit on a small phone.
  if (step >= millisecondsInDay && index % 2 === 1) return '';
  // Noon names the right day even when the clocks change on the way.
  if (step >= millisecondsInDay)
    return formatInRegion(new Date(time + millisecondsInDay / 2), 'day');

  const hour = formatTime(new Date(time)).slice(0, 2);
  if (hour !== '00') return hour;
  return index === STEPS ? '24' : formatInRegion(new Date(time), 'weekday');
}

/** Lays out a car's hours around the chosen times. `asked` is the search that gave `busyTimes`. */
export function layOutStrip(
  { times, asked, busyTimes }: { times: RentalTimes; asked: RentalTimes; busyTimes: BusyTime[] },
  now: Date,
): Strip {
  const [pickUp, back] = [Date.parse(times.pickUpAt), Date.parse(times.returnAt)];
  const step = stepFor(back - pickUp);
  const unit = Math.min(step, millisecondsInDay);

  const present = Math.min(now.getTime(), pickUp);
  const centred = (pickUp + back - STEPS * step + unit) / 2;
  const start = floorOnClocks(Math.max(centred, present), unit);

  const share = (time: number): number => Math.min(1, Math.max(0, (time - start) / (STEPS * step)));
  const stretch = (from: number, until: number): Stretch => ({
    from: share(from),
    until: share(until),
  });

  return {
    labels: Array.from({ length: STEPS + 1 }, (_, index) =>
      labelAt(start + index * step, step, index),
    ),
    known: stretch(
      Math.max(present, Date.parse(asked.pickUpAt) - millisecondsInDay),
      Date.parse(asked.returnAt) + millisecondsInDay,
    ),
    busy: busyTimes
      .map(({ from, until }) => stretch(Date.parse(from), Date.parse(until)))
      .filter(({ from, until }) => from < until),
    chosen: stretch(pickUp, back),
  };
}

export function firstClash(busyTimes: BusyTime[], times: RentalTimes): BusyTime | undefined {
  return busyTimes.find(({ from, until }) =>
    rentalsOverlap(times, { pickUpAt: from, returnAt: until }),
  );
}

/** The operator lists a rider's own booking as busy, like anyone else's. */
export function withoutOwnTimes(busyTimes: BusyTime[], own: RentalTimes): BusyTime[] {
  return busyTimes.flatMap(busy => {
    if (!firstClash([busy], own)) return busy;

    const rests = [
      { from: busy.from, until: own.pickUpAt },
      { from: own.returnAt, until: busy.until },
    ];
    return rests.filter(({ from, until }) => Date.parse(from) < Date.parse(until));
  });
}
