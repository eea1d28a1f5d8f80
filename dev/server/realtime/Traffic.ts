import type { transit_realtime as Wire } from 'gtfs-realtime-bindings';
import { DEMO_FEED_ID } from '../../demo-region/landmarks';
import type { Trip } from '../../demo-region/network/trips';
import type { TrafficState, UpcomingRun } from './controlTypes';
import { everydayIncident, NOTICES, ON_TIME, type Incident } from './incidents';
import { alertEntity, tripUpdateEntity } from './messages';
import { runsAround, timeInto, type Run } from './runs';

const ANNOUNCED_MINUTES_AHEAD = 60;
const CHANGES_MINUTES_AHEAD = 18 * 60;
const KEPT_MINUTES_AFTER = 15;
const LISTED_RUNS = 30;

/** The operator's view of the demo region's vehicles. */
export class Traffic {
  state: TrafficState = 'everyday';
  private readonly changes = new Map<Trip, Incident>();

  change(trip: Trip, incident: Incident): void {
    this.changes.set(trip, incident);
  }

  reset(): void {
    this.state = 'everyday';
    this.changes.clear();
  }

  tripUpdates(now: Date): Wire.IFeedEntity[] {
    return runsAround(now)
      .filter(run => this.isReported(run, now))
      .map(run => tripUpdateEntity(run, this.incidentOf(run.trip)));
  }

  alerts(): Wire.IFeedEntity[] {
    return this.state === 'punctual' ? [] : NOTICES.map(alertEntity);
  }

  upcomingAt(stopId: string, now: Date): UpcomingRun[] {
    const upcoming = runsAround(now).flatMap(run => {
      const { id, course } = run.trip;
      const call = course.calls.slice(0, -1).find(({ platform }) => platform.stop.id === stopId);
      if (!call) return [];

      const { delayMinutes, cancelled = false } = this.incidentOf(run.trip);
      if (timeInto(run, call.departure + delayMinutes) < now) return [];

      return {
        tripId: `${DEMO_FEED_ID}:${id}`,
        line: course.line.name,
        direction: course.headsign,
        plannedDep: timeInto(run, call.departure).toISOString(),
        delayMinutes,
        cancelled,
      };
    });
    return upcoming.sort((a, b) => a.plannedDep.localeCompare(b.plannedDep)).slice(0, LISTED_RUNS);
  }

  private incidentOf(trip: Trip): Incident {
    const usual = this.state === 'punctual' ? ON_TIME : everydayIncident(trip);
    return { ...usual, ...this.changes.get(trip) };
  }

  private isReported(run: Run, now: Date): boolean {
    const { calls, line } = run.trip.course;
    const change = this.changes.get(run.trip);
    // Taxi-buses have no tracking, so some rides show what having no live data looks like.
    if (line.kind === 'taxibus' && !change) return false;

    const from = timeInto(run, change ? -CHANGES_MINUTES_AHEAD : -ANNOUNCED_MINUTES_AHEAD);
    const minutes = calls[calls.length - 1].arrival + (change?.delayMinutes ?? 0);
    return from <= now && now <= timeInto(run, minutes + KEPT_MINUTES_AFTER);
  }
}
