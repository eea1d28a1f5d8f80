import { subMinutes } from 'date-fns/subMinutes';

export const TAXIBUS_NOTICE_MINUTES = 30;

/** The last moment at which a taxi-bus can be booked. */
export function taxiBusDeadline(pickupAt: string | Date): Date {
  return subMinutes(pickupAt, TAXIBUS_NOTICE_MINUTES);
}
