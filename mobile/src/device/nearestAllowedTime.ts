import type { DateTimePickerProps } from './views';

type Limits = Pick<DateTimePickerProps, 'minimum' | 'maximum' | 'minuteStep'>;

/** Not every system picker keeps to limits and steps, so each one's answer passes through here. */
export function nearestAllowedTime(
  picked: Date,
  { minimum, maximum, minuteStep = 1 }: Limits,
): Date {
  const step = minuteStep * 60_000;
  const first = minimum ? Math.ceil(minimum.getTime() / step) : -Infinity;
  const last = maximum ? Math.floor(maximum.getTime() / step) : Infinity;

  return new Date(Math.min(Math.max(Math.round(picked.getTime() / step), first), last) * step);
}
