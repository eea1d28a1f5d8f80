import { useNow } from '../../../hooks';
import { positionAt, useGuideStatus, useTrip } from '../services/trip';
import type { Progress } from '../utils/stages';

const STEP_MS = 5000;

/** Null with no journey under way. */
export function useJourneyProgress(): Progress | null {
  // The whole trip, so that the screen moves on at the moment of each cue.
  const { journey } = useTrip();
  const fix = useGuideStatus(status => status.fix);
  const now = useNow(STEP_MS).getTime();

  return journey && { journey, now, position: positionAt(now, fix) };
}
