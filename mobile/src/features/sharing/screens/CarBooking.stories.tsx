import type { CarBooking } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { action } from 'storybook/actions';
import { at } from '../../../../../test/fixtures';
import {
  between,
  carBooking,
  driveBack,
  handover,
  pastCarBookings,
} from '../../../../../test/fixtures/sharing';
import { ApiError } from '../../../api';
import { useNotificationAccess } from '../../../hooks';
import { CarBookingScreenView } from './CarBookingScreen.view';

const meta = {
  title: 'Sharing/Booking',
  component: CarBookingScreenView,
  args: {
    booking: carBooking(),
    checkError: null,
    running: null,
    failure: null,
    findingWay: false,
    mayRemind: true,
    onAction: action('action'),
    onFindWay: action('find way'),
    onExtend: action('extend'),
    onOpen: action('open'),
    onBookAgain: action('book again'),
    onAllowReminders: action('allow reminders'),
    onLink: action('link'),
  },
} satisfies Meta<typeof CarBookingScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function bookingWith(details: Partial<CarBooking>, args?: Story['args']): Story {
  return { args: { booking: carBooking(details), ...args } };
}

function WithoutExactAlarms(props: ComponentProps<typeof CarBookingScreenView>): ReactElement {
  useEffect(() => {
    useNotificationAccess.setState({ exactAlarms: false });
    return () => useNotificationAccess.setState({ exactAlarms: true });
  }, []);

  return <CarBookingScreenView {...props} />;
}

const started = { ...between('07:30', '10:30'), status: 'started' } as const;
const jammed = new ApiError('refused', {
  code: 'action_refused',
  message: 'Lindauto refused this.',
});

export const Confirmed: Story = {};
export const RemindersOff = bookingWith({ plate: null }, { mayRemind: false });
export const RemindersMayBeLate: Story = { render: args => <WithoutExactAlarms {...args} /> };
export const Confirming = bookingWith({ status: 'confirming', plate: null });
export const ReadyToUnlock = bookingWith({ ...between('08:00', '10:00'), ...handover });
export const NoRemoteAccess = bookingWith({
  ...between('08:00', '10:00'),
  remoteAccess: false,
  cancellation: null,
});
export const Unlocked = bookingWith({ ...started, doors: 'unlocked' });
export const TimeToSetOff = bookingWith(
  { ...started, ...between('07:00', '08:30'), ...handover, doors: 'unlocked' },
  { drive: driveBack },
);
export const CannotMakeIt = bookingWith(
  {
    ...started,
    ...between('07:00', '08:10'),
    doors: 'locked',
    reports: [{ kind: 'dirty', at: at('07:05') }],
  },
  { drive: driveBack },
);
export const ChangedByOperator = bookingWith({
  plate: null,
  operatorChanges: ['station', 'car', 'times', 'price'],
});
export const LockJammed = bookingWith(
  { ...started, doors: 'locked' },
  { failure: { command: 'unlock', error: jammed } },
);
export const Overdue = bookingWith({ ...started, ...between('05:00', '07:45'), doors: 'locked' });
export const Returned = bookingWith(pastCarBookings[0]);
export const AwaitingCost = bookingWith({ ...pastCarBookings[0], finalCost: null });
export const Cancelled = bookingWith(pastCarBookings[1]);
export const CancelledByOperator = bookingWith({ status: 'cancelled', cancelledBy: 'operator' });
export const Failed = bookingWith({ status: 'failed', plate: null });
export const LinkExpired = bookingWith({ linked: false, checkedAt: at('06:40') });
export const Offline = bookingWith(
  { checkedAt: at('07:35') },
  { checkError: new ApiError('unreachable') },
);
export const Forgotten: Story = { args: { booking: undefined } };
