import type { ThreadHealth } from '@halto/contract';
import {
  share,
  shareSnapshot,
  type Conditions,
  type PlaceFinder,
  type PlaceQuery,
} from '@halto/planner';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Services } from '../../feature';
import type { Outcome } from '../../threads/messages';
import { ThreadPool, type Caller } from '../../threads/ThreadPool';
import { workerEntry } from '../../workerEntry';
import type { PlannerCall, Task, WorkerRegion } from './messages';
import { toApiError } from './refusals';

// Each is a few seconds of work in the largest region.
export const MOST_WAITING_PER_WORKER = 80;
const MOST_WAITING_FOR_PLACES = 1000;

/** So far off, a thread has to build the day's schedule first. */
const FAR_DAYS = 7;

// A search makes little garbage, and with V8's own limits each thread would hoard 40 MB more.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 1000 };

/** Answers are JSON. A refusal is thrown as an ApiError. */
export interface Searches {
  journeys(call: PlannerCall, caller: Caller): Promise<string>;
  places(query: PlaceQuery, caller: Caller): Promise<string>;
  /** Lets idle threads take in the live times before a rider has to wait for it. */
  prepare(): void;
  health(): ThreadHealth[];
  close(): Promise<void>;
}

export async function startSearches(
  services: Services,
  conditions: () => Conditions,
): Promise<Searches> {
  function taskOf(call: PlannerCall): Task {
    const { now, live, carStations } = conditions();
    return { call, now: now.getTime(), live: shareSnapshot(live), carStations: share(carStations) };
  }

  const journeys = journeyPool(services, () => taskOf({ kind: 'prepare' }));
  const places = placePool(services);
  async function close(): Promise<void> {
    await Promise.all([journeys.close(), places.close()]);
  }

  await Promise.all([journeys.start(), places.start()]).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  return {
    journeys(call, { client, signal }) {
      // Phones at one address cannot be told apart, but their usual searches can from costly ones.
      const share = isCostly(call, services.clock.now()) ? `${client} costly` : client;
      return journeys.run(() => taskOf(call), { client: share, signal }).then(jsonOf);
    },
    places: (query, caller) => places.run(() => query, caller).then(jsonOf),
    prepare: () => journeys.warmUp(),
    health: () => [journeys.health(), places.health()],
    close,
  };
}

function isCostly(call: PlannerCall, now: Date): boolean {
  if (call.kind !== 'plan') return false;

  const { via, at } = call.query;
  return Boolean(via) || Math.abs(differenceInDays(at ?? now, now)) >= FAR_DAYS;
}

function journeyPool(services: Services, warmUp: () => Task): ThreadPool<Task> {
  const { timetable, streets, tariff } = services.region;
  const size = services.settings.plannerWorkers;
  const thread = {
    ...workerEntry('plannerWorker', services.workersDir),
    workerData: { timetable, streets, tariff } satisfies WorkerRegion,
    resourceLimits: HEAP_LIMITS,
  };

  const mostWaiting = MOST_WAITING_PER_WORKER * size;
  return new ThreadPool({ name: 'journeys', size, mostWaiting, thread, warmUp }, services);
}

/** Typed searches have a thread of their own, so they neither hold up boards nor wait for journeys. */
function placePool(services: Services): ThreadPool<PlaceQuery> {
  const { gazetteer, timetable, streets, name } = services.region;
  const { groups, lines } = timetable;
  const thread = {
    ...workerEntry('placesWorker', services.workersDir),
    workerData: [gazetteer, { groups, lines }, streets] satisfies ConstructorParameters<
      typeof PlaceFinder
    >,
    resourceLimits: HEAP_LIMITS,
  };

  const warmUp = (): PlaceQuery => ({ q: name });
  const mostWaiting = MOST_WAITING_FOR_PLACES;
  return new ThreadPool({ name: 'places', size: 1, mostWaiting, thread, warmUp }, services);
}

function jsonOf(outcome: Outcome): string {
  if ('json' in outcome) return outcome.json;
  throw 'refusal' in outcome ? toApiError(outcome.refusal) : outcome.fault;
}
