import { cancellationCost, carBookingsApi, type CarBooking } from '@halto/contract';
import { call, type ApiError } from '../../../api';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';
import { now } from '../../../store';
import { cancelQuestion, returnQuestion, startQuestion } from '../utils/questions';
import { useBookingAction } from './useBookingAction';

type CarCommand = 'unlock' | 'lock' | 'return' | 'cancel';

export interface CarCommands {
  give: (command: CarCommand, booking: CarBooking) => void;
  running: CarCommand | null;
  failure: { command: CarCommand; error: ApiError } | null;
}

interface Order {
  command: CarCommand;
  /** As it stood when the rider gave the command. */
  booking: CarBooking;
  feeCents: number | null;
}

function send({ command, booking: { id }, feeCents }: Order): Promise<CarBooking> {
  return command === 'cancel'
    ? call(carBookingsApi.cancel, { params: { id }, body: { feeCents } })
    : call(carBookingsApi[command], { params: { id } });
}

/** Null if the rider thinks better of it. */
async function agree(command: CarCommand, booking: CarBooking): Promise<Order | null> {
  const cost = cancellationCost(booking, now());
  const question = {
    unlock: booking.status === 'started' ? null : startQuestion(booking),
    lock: null,
    return: returnQuestion(booking),
    cancel: cancelQuestion(booking, cost),
  }[command];

  const isAgreed = !question || (await confirm(question));
  return isAgreed ? { command, booking, feeCents: cost?.feeCents ?? null } : null;
}

export function useCarCommands(current: CarBooking | undefined): CarCommands {
  const device = useDevice();

  const { run, pending, error, latest } = useBookingAction(current, async (order: Order) => {
    const booking = await send(order);
    // A rider at the car is looking at its doors, not at the phone.
    if (order.command !== 'cancel') device.vibrate();
    return booking;
  });

  // A command whose answer got lost may show up as done a moment later.
  const doorsMoved = current?.doors && current.doors !== latest?.booking.doors;
  const hasMovedOn = latest?.booking.status !== current?.status || doorsMoved;

  return {
    give: (command, booking) => void agree(command, booking).then(order => order && run(order)),
    running: pending && latest ? latest.command : null,
    failure: error && latest && !hasMovedOn ? { command: latest.command, error } : null,
  };
}
