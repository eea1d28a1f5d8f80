import { checkInApi, paymentsApi, t, type CheckInStop } from '@halto/contract';
import { useEffect } from 'react';
import { ApiError, refresh, useAction, type Action } from '../../../api';
import { confirm } from '../../../components/ui';
import { useDevice, type LocationService } from '../../../device';
import { useAppNavigation } from '../../../navigation';
import { formatDistance } from '../../../utils';
import { knownStops, updateStops } from '../services/stopList';
import { currentFix, startTrip } from '../services/trips';
import { nearestStop, STOP_REACH_METRES } from '../utils/nearestStop';
import { useAlwaysLocation } from './useAlwaysLocation';

const NO_METHOD = 'payment_method_required';

async function findStartStop(location: LocationService): Promise<CheckInStop> {
  const [fix] = await Promise.all([currentFix(location), updateStops()]);
  const stop = fix && nearestStop(knownStops(), fix);
  if (stop) return stop;

  const message = fix
    ? t('checkIn.start.tooFar', { distance: formatDistance(STOP_REACH_METRES) })
    : t('checkIn.start.noPosition');
  throw new ApiError('refused', { code: 'no_stop', message });
}

export function useCheckIn(isCheckedIn: boolean): Action {
  const { location, notifications } = useDevice();
  const navigation = useAppNavigation();
  const allowAlways = useAlwaysLocation();

  async function checkIn(): Promise<void> {
    if (!(await allowAlways())) return;
    const stop = await findStartStop(location);

    // Either way, the server may have charged what was owed, or know of another phone's trip.
    await startTrip(stop.id).finally(() => void refresh(checkInApi.list, paymentsApi.listMethods));
    void notifications.requestPermission();
  }

  async function offerMethods(): Promise<void> {
    const adds = await confirm({
      title: t('payments.methods.add'),
      message: t('checkIn.start.whyMethod'),
      confirmLabel: t('checkIn.start.addMethod'),
      cancelLabel: t('checkIn.notNow'),
    });
    if (adds) navigation.navigate('PaymentMethods');
  }

  const { error, reset, ...action } = useAction(checkIn, {
    signedIn: true,
    onError: ({ code }) => code === NO_METHOD && offerMethods(),
  });

  // A check-in can take effect although its answer was lost.
  useEffect(() => {
    if (isCheckedIn && error) reset();
  }, [isCheckedIn, error, reset]);

  return { ...action, error: error?.code === NO_METHOD ? null : error };
}
