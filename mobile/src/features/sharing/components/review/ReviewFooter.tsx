import { needsLink } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../../components/ui';
import { useIsSlow } from '../../../../hooks/useIsSlow';
import { useOutsideLinks } from '../../hooks/useOutsideLinks';
import type { Review } from '../../hooks/useReview';
import { formatEstimate } from '../../utils/priceWords';
import { FailureBanner } from '../FailureBanner';

const TITLES: Partial<Record<string, string>> = {
  car_taken: 'This car is taken',
  hold_expired: 'The car was released',
  customer_blocked: 'Account blocked',
  booking_unsettled: 'Another booking is still open',
};

/** Confirming the same car and times again would only be refused again. */
const NEEDS_NEW_CHOICE = [
  'car_taken',
  'booking_rejected',
  'invalid_times',
  'station_not_found',
  'station_not_bookable',
  'carshare_off',
];

function News({ review }: { review: Review }): ReactElement | null {
  const { draft, problem, formerPrice, unanswered, justLinked } = review;
  const { name, phone } = draft.operator;
  const { dial } = useOutsideLinks();

  if (unanswered) {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={problem?.noConnection ? 'No connection' : 'No answer yet'}
        message="The car may be booked. Try again to find out: it is never booked twice."
        action={{ label: 'Call', onPress: () => dial(phone) }}
      />
    );
  }
  if (problem) {
    const title = TITLES[problem.code ?? ''] ?? 'Not booked';
    return <FailureBanner title={title} error={problem} operator={name} phone={phone} />;
  }
  if (formerPrice) {
    const former = formatEstimate({ ...draft, price: formerPrice });
    const message = `It comes to ${formatEstimate(draft)} now, and was ${former}. Nothing is booked yet.`;
    return (
      <Banner tone="warning" icon={TriangleAlert} title="The price has changed" message={message} />
    );
  }

  const message = 'Nothing is booked yet. Confirm to finish.';
  return justLinked ? (
    <Banner
      tone="good"
      icon={CircleCheck}
      title={`Your ${name} account is linked`}
      message={message}
    />
  ) : null;
}

function confirmLabel({ unanswered, problem, formerPrice }: Review): string {
  if (unanswered || problem) return 'Try again';
  return formerPrice ? 'Confirm new price' : 'Confirm booking';
}

interface ReviewFooterProps {
  review: Review;
  onChooseAgain: () => void;
}

function MainButton({ review, onChooseAgain }: ReviewFooterProps): ReactElement {
  const isSlow = useIsSlow(review.waiting);
  const refusal = review.problem?.code ?? '';

  if (needsLink(refusal)) return <Button label="Link account" onPress={review.link} />;
  if (NEEDS_NEW_CHOICE.includes(refusal))
    return <Button label="Choose another car or time" onPress={onChooseAgain} />;

  const label = isSlow ? `Asking ${review.draft.operator.name}` : confirmLabel(review);
  return <Button label={label} busy={review.waiting} onPress={review.confirm} />;
}

/** The news stands beside the button, where a small screen cannot scroll it away. */
export function ReviewFooter(props: ReviewFooterProps): ReactElement {
  return (
    <>
      <News review={props.review} />
      <MainButton {...props} />
    </>
  );
}
