import { needsLink, t, type TextKey } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../../components/ui';
import { useIsSlow } from '../../../../hooks/useIsSlow';
import { useDial } from '../../hooks/useDial';
import type { Review } from '../../hooks/useReview';
import { formatEstimate } from '../../utils/priceWords';
import { FailureBanner } from '../FailureBanner';

const TITLES: Partial<Record<string, TextKey>> = {
  car_taken: 'sharing.review.carTaken',
  hold_expired: 'sharing.review.released',
  customer_blocked: 'sharing.review.blocked',
  booking_unsettled: 'sharing.review.unsettled',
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
  const dial = useDial();

  if (unanswered) {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={problem?.noConnection ? t('common.offline.title') : t('sharing.review.unanswered')}
        message={t('sharing.review.unansweredText')}
        action={{ label: t('sharing.label.call'), onPress: () => dial(phone) }}
      />
    );
  }
  if (problem) {
    const title = t(TITLES[problem.code ?? ''] ?? 'sharing.status.failed');
    return <FailureBanner title={title} error={problem} operator={name} phone={phone} />;
  }
  if (formerPrice) {
    const former = formatEstimate({ ...draft, price: formerPrice });
    const message = t('sharing.review.priceChangedText', { price: formatEstimate(draft), former });
    return (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('sharing.review.priceChanged')}
        message={message}
      />
    );
  }

  const message = t('sharing.review.linkedText');
  return justLinked ? (
    <Banner
      tone="good"
      icon={CircleCheck}
      title={t('sharing.link.done', { operator: name })}
      message={message}
    />
  ) : null;
}

function confirmLabel({ unanswered, problem, formerPrice }: Review): string {
  if (unanswered) return t('sharing.label.tryAgain');
  // In German, a button that places a new order says that it costs money.
  if (problem) return t('sharing.review.confirmAgain');
  return formerPrice ? t('sharing.review.confirmNewPrice') : t('sharing.review.confirm');
}

interface ReviewFooterProps {
  review: Review;
  onChooseAgain: () => void;
}

function MainButton({ review, onChooseAgain }: ReviewFooterProps): ReactElement {
  const isSlow = useIsSlow(review.waiting);
  const refusal = review.problem?.code ?? '';

  if (needsLink(refusal)) return <Button label={t('sharing.link.title')} onPress={review.link} />;
  if (NEEDS_NEW_CHOICE.includes(refusal))
    return <Button label={t('sharing.review.chooseAgain')} onPress={onChooseAgain} />;

  const label = isSlow
    ? t('sharing.review.asking', { operator: review.draft.operator.name })
    : confirmLabel(review);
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
