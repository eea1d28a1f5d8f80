import { journeysApi, type Journey, type Place, type Point } from '@halto/contract';
import { create } from 'zustand';
import { call, toApiError, type ApiError } from '../../../api';
import type { Position } from '../../../device';
import { createStoredStore, toServerTime } from '../../../store';
import { refreshedJourney } from '../utils/refreshed';

interface Trip {
  /** The companion's own copy, so that it needs no signal. */
  journey: Journey | null;
  /** The place that the rider asked to pass, for a new search. */
  via: Place | null;
  /** The ids of the cues that the rider has had. */
  given: string[];
  /** The cues that the system will show, and when by the phone's clock. */
  scheduled: { id: string; dueAt: number }[];
}

/** How the position and the refreshes stand. None of it is stored. */
interface GuideStatus {
  /** The last good position, timed by the server's clock. */
  fix: (Point & { at: number }) | null;
  /** When the server was last asked, by the phone's clock. */
  askedAt: number;
  fetching: boolean;
  error: ApiError | null;
}

const NO_TRIP: Trip = { journey: null, via: null, given: [], scheduled: [] };
const WORST_ACCURACY_METRES = 50;
const FIX_LASTS_MS = 30_000;

export const useTrip = createStoredStore<Trip>({
  name: 'companion',
  version: 1,
  initial: NO_TRIP,
  owner: 'phone',
});

export const useGuideStatus = create<GuideStatus>(() => ({
  fix: null,
  askedAt: 0,
  fetching: false,
  error: null,
}));

export function setTrip(journey: Journey | null, via: Place | null = null): void {
  useGuideStatus.setState({ askedAt: 0, error: null });
  useTrip.setState({ ...NO_TRIP, journey, via });
}

export async function refreshTrip(): Promise<void> {
  const id = useTrip.getState().journey?.id;
  if (!id) return;

  useGuideStatus.setState({ askedAt: Date.now(), fetching: true });
  try {
    const fresh = await call(journeysApi.read, { params: { id } });
    const known = useTrip.getState().journey;
    if (known?.id === id) useTrip.setState({ journey: refreshedJourney(known, fresh) });
    useGuideStatus.setState({ fetching: false, error: null });
  } catch (error) {
    useGuideStatus.setState({ fetching: false, error: toApiError(error) });
  }
}

export function noteFix({ lat, lon, accuracyMetres, timestamp }: Position): void {
  if (accuracyMetres > WORST_ACCURACY_METRES) return;
  useGuideStatus.setState({ fix: { lat, lon, at: toServerTime(timestamp).getTime() } });
}

export function positionAt(now: number, fix: GuideStatus['fix']): Point | null {
  return fix && Math.abs(now - fix.at) <= FIX_LASTS_MS ? fix : null;
}
