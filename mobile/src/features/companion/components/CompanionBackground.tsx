import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useOnResume } from '../../../hooks';
import { advance, setUpGuide, resumeGuiding } from '../services/guide';
import { useTrip } from '../services/trip';

const TICK_MS = 1000;

export function CompanionBackground(): null {
  const device = useDevice();
  const isUnderWay = useTrip(trip => trip.journey !== null);

  useEffect(() => setUpGuide(device), [device]);
  useOnResume(() => void resumeGuiding());

  useEffect(() => {
    if (!isUnderWay) return;

    const timer = setInterval(advance, TICK_MS);
    return () => clearInterval(timer);
  }, [isUnderWay]);

  return null;
}
