import type { Journey } from '@halto/contract';
import {
  barriersAt,
  dayAt,
  directRides,
  floorMinute,
  FORWARD,
  HOUR,
  type DirectRide,
  type RaptorRequest,
  type Ride,
} from '../../search';
import { canChange } from '../canChange';
import { transitJourney } from '../legs/journeys';
import { shownSeconds, streetLegsBefore } from '../legs/streetLegs';
import type { PlanningContext } from '../request';
import {
  alightingCall,
  arrivesAt,
  boardingCall,
  boardsTwice,
  leavesAt,
  platformsAt,
} from '../rideCalls';
import { isViaAhead, type Itinerary } from './itinerary';
import { openAtRide, type LegName } from './openJourney';
import { WayOnSearch } from './WayOnSearch';
import { worthShowing } from './worthShowing';

const SHOWN = { before: 1, after: 3 };
const LOOKS_BACK = 3 * HOUR;
const LOOKS_AHEAD = 21 * HOUR;
/** From this many departures in a row the destination may be out of reach before we give up. */
const MOST_DEAD_ENDS = 3;

/** The journey with one of its rides swapped for the departure before it, and for the next three. */
export function planAlternatives(context: PlanningContext, name: LegName, at?: string): Journey[] {
  const { itinerary, index } = openAtRide(context, name);
  return new RideSwapper(
    context,
    itinerary,
    index,
    new Date(at ?? context.now).getTime() / 1000,
  ).journeys();
}

class RideSwapper {
  private readonly search: WayOnSearch;
  private readonly request: RaptorRequest;
  private readonly planned: DirectRide;

  constructor(
    private readonly context: PlanningContext,
    private readonly itinerary: Itinerary,
    private readonly index: number,
    private readonly now: number,
  ) {
    const ride = itinerary.rides[index];
    this.planned = {
      ride,
      leaves: leavesAt(boardingCall(context, ride)),
      arrives: arrivesAt(alightingCall(context, ride)),
    };
    this.search = new WayOnSearch(context, itinerary, index);
    this.request = this.search.request;
  }

  journeys(): Journey[] {
    const others = this.mustStaySeated() ? [] : this.otherDepartures();
    const before = others.filter(other => other.leaves < this.planned.leaves);

    return [
      ...this.firstThatWork(before.toReversed(), SHOWN.before),
      ...this.firstThatWork(others.slice(before.length), SHOWN.after),
    ]
      .map(swapped => transitJourney(this.context, swapped.ends, swapped, 'summary'))
      .filter(journey => !journey.cancelled && journey.transfers <= this.request.maxTransfers);
  }

  private mustStaySeated(): boolean {
    const { context, itinerary, index, planned, request } = this;
    if (!planned.ride.seated) return false;

    const off = itinerary.rides[index - 1];
    const { alighting } = barriersAt(
      context.timetable,
      off.run,
      off.alight,
      alightingCall(context, off),
    );
    return (alighting & request.avoid) !== 0;
  }

  private otherDepartures(): DirectRide[] {
    const { context, planned } = this;
    const { timetable, router, live } = context;

    const from = Math.max(this.now, planned.leaves - LOOKS_BACK);
    const until = planned.leaves + LOOKS_AHEAD;
    if (from > until) return [];

    const schedule = router.schedules.scheduleFor(
      live.overlay,
      dayAt(timetable.timeZone, from, FORWARD),
      FORWARD,
    );
    const all = directRides(schedule, {
      ...this.request,
      fromStops: platformsAt(context, boardingCall(context, planned.ride)),
      toStops: platformsAt(context, alightingCall(context, planned.ride)),
      from,
      until,
    });

    // Such as a ring line the long way round.
    const isDetour = ({ leaves, arrives }: DirectRide): boolean =>
      arrives - leaves > 2 * (planned.arrives - planned.leaves) &&
      all.some(other => other.leaves >= leaves && other.arrives < arrives);
    return all.filter(other => !isDetour(other) && !boardsTwice([other.ride, planned.ride]));
  }

  private firstThatWork(departures: readonly DirectRide[], count: number): Itinerary[] {
    const found: Itinerary[] = [];
    let deadEnds = 0;

    for (const departure of departures) {
      if (!this.keepsVia(departure.ride) || !this.canReach(departure)) continue;

      const swapped = this.withRestPlanned(departure);
      if (swapped) found.push(swapped);
      deadEnds = swapped ? 0 : deadEnds + 1;
      if (found.length === count || deadEnds === MOST_DEAD_ENDS) break;
    }
    return found;
  }

  private swapped(ride: Ride): Itinerary {
    return { ...this.itinerary, rides: this.itinerary.rides.with(this.index, ride) };
  }

  private keepsVia(ride: Ride): boolean {
    const { context, itinerary, index } = this;
    return (
      isViaAhead(context, itinerary, index + 1) ||
      !isViaAhead(context, this.swapped(ride), index + 1)
    );
  }

  private canReach({ ride, leaves }: DirectRide): boolean {
    const { context, itinerary, index } = this;
    const streetSeconds = (to: Ride): number =>
      shownSeconds(streetLegsBefore(context, itinerary.ends, this.swapped(to), index));

    if (index === 0) {
      // By the clock, a rider whose time to leave has passed is on the way.
      const setsOff = floorMinute(this.planned.leaves) - streetSeconds(this.planned.ride);
      return Math.min(this.now, setsOff) + streetSeconds(ride) <= leaves;
    }

    return (
      !boardsTwice([...itinerary.rides.slice(0, index), ride]) &&
      canChange(context, this.request.transferTimes, this.swapped(ride), index)
    );
  }

  /** The rider gets off at the same stop, unless staying on saves a transfer and loses no time. */
  private withRestPlanned({ ride, arrives }: DirectRide): Itinerary | undefined {
    const { itinerary, index, search } = this;
    if (index === itinerary.rides.length - 1) return this.swapped(ride);

    const progress = { now: arrives, lateSeconds: 0 };
    const gettingOff = worthShowing(search.after(ride, progress)).at(0);
    if (!gettingOff) return search.aboard(ride, progress).at(-1);

    const fewerTransfers = gettingOff.transfers - 1;
    const stayingOn = search.aboard(ride, progress, fewerTransfers).at(-1);
    const isBetter =
      stayingOn && stayingOn.end <= gettingOff.end && stayingOn.transfers <= fewerTransfers;
    return isBetter ? stayingOn : gettingOff;
  }
}
