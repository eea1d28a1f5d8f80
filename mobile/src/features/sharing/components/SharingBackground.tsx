import { carBookingsApi, isOpenCarBooking, type CarBooking } from '@halto/contract';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refresh } from '../../../api';
import { useDevice } from '../../../device';
import { useNotificationAccess } from '../../../hooks';
import { now, useRegion } from '../../../store';
import { useBookings } from '../services/bookings';
import { dropBookedDrafts } from '../services/drafts';
import { scheduleReminders } from '../services/reminders';

const WHILE_CONFIRMING_MS = 20_000;
const WHILE_OPEN_MS = 60_000;

function useReminders(bookings: CarBooking[] | undefined): void {
  const { notifications } = useDevice();
  const { mayNotify, exactAlarms } = useNotificationAccess();
  // Each reading of the region may move the clock.
  const region = useRegion();

  useEffect(() => {
    if (mayNotify !== null) void scheduleReminders(notifications, (mayNotify && bookings) || []);
  }, [notifications, mayNotify, exactAlarms, bookings, region]);
}

/** Operators confirm and cancel at any time, whichever screen the rider is on. */
function useOperatorNews(bookings: CarBooking[] = []): void {
  const open = bookings.filter(booking => isOpenCarBooking(booking, now()));
  const isAnyOpen = open.length > 0;
  const isAnyConfirming = open.some(booking => booking.status === 'confirming');

  useEffect(() => {
    if (!isAnyOpen) return;

    const timer = setInterval(
      () => focusManager.isFocused() && refresh(carBookingsApi.list),
      isAnyConfirming ? WHILE_CONFIRMING_MS : WHILE_OPEN_MS,
    );
    return () => clearInterval(timer);
  }, [isAnyOpen, isAnyConfirming]);
}

export function SharingBackground(): null {
  const bookings = useBookings().data;

  useReminders(bookings);
  useOperatorNews(bookings);
  useEffect(() => dropBookedDrafts(bookings ?? []), [bookings]);
  return null;
}
