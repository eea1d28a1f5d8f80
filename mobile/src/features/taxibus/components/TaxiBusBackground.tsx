import { t } from '@halto/contract';
import { useEffect, useRef } from 'react';
import { showToast } from '../../../components/ui';
import { isAnyOpen, savedBookings } from '../services/bookings';

const POLL_MS = 60_000;

/** Keeps the phone's copy fresh, and says on any screen that a confirmed pick-up is off. */
export function TaxiBusBackground(): null {
  const bookings = savedBookings.useAnswer({
    pollMs: known => (isAnyOpen(known.bookings) ? POLL_MS : undefined),
  }).data?.bookings;
  const former = useRef(bookings);

  useEffect(() => {
    const confirmed = former.current?.filter(({ status }) => status === 'confirmed');
    const off = bookings?.find(({ id, reason }) => reason && confirmed?.some(one => one.id === id));
    if (off?.reason)
      showToast(t('taxiBus.calledOff', { stop: off.pickupStop, reason: off.reason }));
    former.current = bookings;
  }, [bookings]);

  return null;
}
