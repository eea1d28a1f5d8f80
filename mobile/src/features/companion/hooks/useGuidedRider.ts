import { useNow } from '../../../hooks';
import { positionAt, useFix, whereaboutsOf, type Whereabouts } from '../../../whereabouts';
import { useTrip } from '../services/trip';

const STEP_MS = 5000;

/** Null with no journey under way. */
export function useGuidedRider(): Whereabouts | null {
  // The whole trip and each position, so that the screen moves on at the moment of each cue.
  const { journey, trail } = useTrip();
  useFix();
  const now = useNow(STEP_MS).getTime();

  return journey && whereaboutsOf({ journey, now, position: positionAt(now) }, trail);
}
