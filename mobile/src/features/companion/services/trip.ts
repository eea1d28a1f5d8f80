import { journeysApi, t, type Journey, type Place } from '@halto/contract';
import { create } from 'zustand';
import { call, toApiError, type ApiError } from '../../../api';
import { createStoredStore, now as serverNow, type PlanTime } from '../../../store';
import {
  NO_TRAIL,
  positionAt,
  refreshedJourney,
  whereaboutsOf,
  type Trail,
  type Whereabouts,
} from '../../../whereabouts';
import type { GuidedJourney } from '../routes';

interface Trip {
  /** The companion's own copy, so that it needs no signal. */
  journey: Journey | null;
  /** What the rider searched for, besides the journey's two ends. */
  via: Place | null;
  time: PlanTime;
  trail: Trail;
  /** The ids of the cues that the rider has had. */
  given: string[];
  /** The cues that the system will show, and when by the phone's clock. */
  scheduled: { id: string; dueAt: number }[];
}

/** How the refreshes stand. None of it is stored. */
interface GuideStatus {
  /** When the server was last asked, by the phone's clock. */
  askedAt: number;
  fetching: boolean;
  error: ApiError | null;
}

const NO_TRIP: Trip = {
  journey: null,
  via: null,
  time: {},
  trail: NO_TRAIL,
  given: [],
  scheduled: [],
};

export const useTrip = createStoredStore<Trip>({
  name: 'companion',
  version: 1,
  initial: NO_TRIP,
  owner: 'phone',
  signOutWarning: ({ journey }) => journey && t('companion.signOutWarning'),
});

export const useGuideStatus = create<GuideStatus>(() => ({
  askedAt: 0,
  fetching: false,
  error: null,
}));

export function setTrip(guided: GuidedJourney | null): void {
  const {
    journey = null,
    trail = NO_TRAIL,
    search: { via = null, at, arriveBy, lastTonight } = {},
  } = guided ?? {};

  useGuideStatus.setState({ askedAt: 0, error: null });
  useTrip.setState({ ...NO_TRIP, journey, trail, via, time: { at, arriveBy, lastTonight } });
}

/** Spares the disk a write each second. */
export function remember<Key extends keyof Trip>(key: Key, value: Trip[Key]): void {
  if (JSON.stringify(value) !== JSON.stringify(useTrip.getState()[key]))
    useTrip.setState({ [key]: value });
}

/** Finds the rider on their journey, and keeps what that adds to the trail. */
export function follow(journey: Journey, now: number): Whereabouts {
  const moment = { journey, now, position: positionAt(now) };
  const whereabouts = whereaboutsOf(moment, useTrip.getState().trail);

  remember('trail', whereabouts.trail);
  return whereabouts;
}

function takeIn(fresh: Journey, known: Journey): void {
  // Until this moment the rider went by the old times, also while the app slept.
  follow(known, serverNow().getTime());
  useTrip.setState({ journey: refreshedJourney(known, fresh) });
}

export async function refreshTrip(): Promise<void> {
  const id = useTrip.getState().journey?.id;
  if (!id) return;

  useGuideStatus.setState({ askedAt: Date.now(), fetching: true });
  try {
    const fresh = await call(journeysApi.read, { params: { id } });
    const known = useTrip.getState().journey;
    if (known?.id === id) takeIn(fresh, known);
    useGuideStatus.setState({ fetching: false, error: null });
  } catch (error) {
    useGuideStatus.setState({ fetching: false, error: toApiError(error) });
  }
}
