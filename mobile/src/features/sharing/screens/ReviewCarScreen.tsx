import { coveringTimes, isSameTimes, rentalsOverlap, t } from '@halto/contract';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import { askToNotify, useIsVisible, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { formatTime } from '../../../utils';
import { useReview } from '../hooks/useReview';
import { abandonDraft } from '../services/drafts';
import { timesOf } from '../utils/draft';
import { ReviewCarScreenView } from './ReviewCarScreen.view';

const OUTDATED_SCREENS = ['FindCar', 'MobilityDetail', 'ReviewCar', 'CarBooking'];

export function ReviewCarScreen({ navigation, route }: ScreenProps<'ReviewCar'>): ReactElement {
  const { draft, justLinked = false } = route.params;
  const { notifications } = useDevice();
  const isVisible = useIsVisible();
  const [distanceKm, setDistanceKm] = useState(draft.distanceKm);
  const { booking, ...review } = useReview({ ...draft, distanceKm }, justLinked);
  const bookingId = booking?.id;

  // Going back from the booking leads to where the rider set out, not to the car's offer.
  const showBooking = useEffectEvent((id: string) => {
    navigation.dispatch(state => {
      const earlier = state.routes.filter(({ name }) => !OUTDATED_SCREENS.includes(name));
      const routes = [...earlier, { name: 'CarBooking', params: { id } }];
      return CommonActions.reset({ ...state, routes, index: earlier.length });
    });
    void askToNotify(notifications);
  });

  useEffect(() => {
    if (bookingId && isVisible) showBooking(bookingId);
  }, [bookingId, isVisible]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => abandonDraft(draft)),
    [navigation, draft],
  );

  // A booking for "now" moves on with the clock, unless its order may have left.
  const times = coveringTimes(draft, draft.operator.limits, useNow());
  const isBehind = !isSameTimes(times, draft) && rentalsOverlap(times, draft);
  const mayMove = !booking && !review.waiting && !review.unanswered;

  const catchUp = useEffectEvent(() => {
    abandonDraft(draft);
    navigation.setParams({ draft: { ...draft, ...times } });
    showToast(t('sharing.review.movedOn', { time: formatTime(times.pickUpAt) }));
  });

  useEffect(() => {
    if (isBehind && mayMove && isVisible) catchUp();
  }, [isBehind, mayMove, isVisible]);

  function chooseAgain(): void {
    if (navigation.getState().routes.at(-2)?.name === 'FindCar') return navigation.goBack();
    navigation.popTo('MobilityDetail', {
      stationId: draft.station.id,
      distanceKm,
      ...timesOf(draft),
    });
  }

  return (
    <ReviewCarScreenView review={review} onDistance={setDistanceKm} onChooseAgain={chooseAgain} />
  );
}
