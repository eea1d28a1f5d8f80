import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import {
  between,
  carBooking,
  carDraft,
  carPrice,
  fleet,
  lindauto,
} from '../../../../../test/fixtures/sharing';
import { ApiError } from '../../../api';
import type { Review } from '../hooks/useReview';
import { ReviewCarScreenView } from './ReviewCarScreen.view';

const review: Review = {
  draft: carDraft,
  formerPrice: null,
  overlapping: null,
  unanswered: false,
  justLinked: false,
  problem: null,
  waiting: false,
  confirm: action('confirm'),
  link: action('link'),
};

const meta = {
  title: 'Sharing/Review',
  component: ReviewCarScreenView,
  args: {
    review,
    onDistance: action('distance'),
    onChooseAgain: action('choose again'),
  },
} satisfies Meta<typeof ReviewCarScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function reviewWith(changes: Partial<Review>): Story {
  return { args: { review: { ...review, ...changes } } };
}

function refusedWith(code: string, message: string): Story {
  return reviewWith({ problem: new ApiError('refused', { code, message }) });
}

export const Ready: Story = {};
export const FromAJourney = reviewWith({
  draft: { ...carDraft, ...between('08:00', '09:45'), distanceKm: 13 },
});
export const TermsUnknown = reviewWith({
  draft: { ...carDraft, operator: { ...lindauto, cancellation: null } },
});
export const SecondCar = reviewWith({ overlapping: carBooking({ car: fleet[1].car }) });
export const PriceChanged = reviewWith({ formerPrice: carPrice(200) });
export const JustLinked = reviewWith({ justLinked: true });
export const NoAnswer = reviewWith({ unanswered: true, problem: new ApiError('timeout') });
export const Offline = reviewWith({ problem: new ApiError('unreachable') });
export const LinkExpired = refusedWith('link_expired', 'link expired');
export const CarTaken = refusedWith('car_taken', 'Someone else has just booked this car.');
export const HoldExpired = refusedWith('hold_expired', 'The booking was not confirmed in time.');
export const Blocked = refusedWith('customer_blocked', 'Your Lindauto account is blocked.');
export const OperatorDown = refusedWith('operator_down', 'Lindauto cannot be reached right now.');
