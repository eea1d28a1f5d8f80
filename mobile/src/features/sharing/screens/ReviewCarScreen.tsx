import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useDevice } from '../../../device';
import { askToNotify } from '../../../hooks';
import { useIsVisible } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { useReview } from '../hooks/useReview';
import { abandonDraft } from '../services/drafts';
import { timesOf } from '../utils/draft';
import { ReviewCarScreenView } from './ReviewCarScreen.view';

const OUTDATED_SCREENS = ['MobilityDetail', 'ReviewCar', 'CarBooking'];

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

  return (
    <ReviewCarScreenView
      review={review}
      onDistance={setDistanceKm}
      onChooseAgain={() =>
        navigation.popTo('MobilityDetail', {
          stationId: draft.station.id,
          distanceKm,
          ...timesOf(draft),
        })
      }
      onBack={navigation.goBack}
    />
  );
}
