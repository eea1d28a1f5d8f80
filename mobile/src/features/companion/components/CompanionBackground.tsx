import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useOnResume } from '../../../hooks';
import { onAccountForgotten } from '../../../store';
import { advance, setUpGuide, resumeGuiding, stopGuiding } from '../services/guide';
import { useTrip } from '../services/trip';

const TICK_MS = 1000;

export function CompanionBackground(): null {
  const device = useDevice();
  const isUnderWay = useTrip(trip => trip.journey !== null);

  useEffect(() => setUpGuide(device), [device]);
  // A rider who did nothing on this phone still counts on being told where to get off.
  useEffect(() => onAccountForgotten(why => why !== 'deletedElsewhere' && stopGuiding()), []);
  useOnResume(() => void resumeGuiding());

  useEffect(() => {
    if (!isUnderWay) return;

    const timer = setInterval(advance, TICK_MS);
    return () => clearInterval(timer);
  }, [isUnderWay]);

  return null;
}
