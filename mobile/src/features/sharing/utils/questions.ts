import type { CancellationCost, CarBooking } from '@halto/contract';
import type { confirm } from '../../../components/ui';
import { countOf, dotted, formatDuration, formatMoney, formatTime } from '../../../utils';

type Question = Parameters<typeof confirm>[0];

export function cancelQuestion(
  { operator, price }: CarBooking,
  cost: CancellationCost | null,
): Question {
  const question = {
    title: 'Cancel this booking?',
    cancelLabel: 'Keep booking',
    destructive: true,
  };
  if (!cost) {
    const message = `${operator}'s terms apply, so there may be a fee.`;
    return { ...question, message, confirmLabel: 'Cancel anyway' };
  }
  if (cost.feeCents === 0)
    return { ...question, message: 'Cancelling now is free.', confirmLabel: 'Cancel for free' };

  const fee = formatMoney(cost.feeCents, price.currency);
  const message = `Free cancellation has ended. ${operator} will bill you ${fee}.`;
  return { ...question, message, confirmLabel: `Cancel for ${fee}` };
}

export function startQuestion({ car, plate, damages }: CarBooking): Question {
  const check = damages?.length
    ? `Before you drive off, compare it with the known damage (${damages.length}) and report anything new.`
    : 'Before you drive off, look it over and report any damage.';

  return {
    title: 'Are you at the car?',
    message: `${dotted(car.name, plate)}\nThis opens its doors and starts your rental. ${check}`,
    confirmLabel: 'Unlock and start',
    cancelLabel: 'Not yet',
  };
}

export function lateQuestion(station: string, arriveAt: string, minutesLate: number): Question {
  return {
    title: `You will be ${formatDuration(minutesLate)} late`,
    message: `The soonest you can be at ${station} is ${formatTime(arriveAt)}. You pay from the pick-up time, unless you move the booking.`,
    confirmLabel: 'Move the booking',
    cancelLabel: 'Keep it and show the way',
  };
}

export function returnQuestion({ car, station }: CarBooking): Question {
  const parked = car.fuel === 'electric' ? 'parked and plugged in' : 'parked';

  return {
    title: 'Return the car?',
    message: `Check that it is ${parked} at ${station.name}, and that you have all your things. You cannot open it again.`,
    confirmLabel: 'Lock and return',
    cancelLabel: 'Not yet',
  };
}

export function unlinkQuestion(operator: string, upcomingCount: number): Question {
  const message =
    upcomingCount > 0
      ? `You have ${countOf(upcomingCount, 'upcoming booking')}. Unlinking cancels nothing: ${operator} still bills you, and you cannot open, change or cancel a car here until you link again.`
      : `Halto can then no longer book in your name. Your ${operator} account stays as it is.`;

  return {
    title: `Unlink ${operator}?`,
    message,
    confirmLabel: 'Unlink',
    cancelLabel: 'Keep the link',
    destructive: true,
  };
}
