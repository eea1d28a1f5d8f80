import { paymentsApi, t, type CheckInTrip } from '@halto/contract';
import { useCallback, type ReactElement } from 'react';
import { refresh } from '../../../api';
import { useLocation, useNow, useOnResume, useSignedInAction } from '../../../hooks';
import { requestSignIn, useAppNavigation } from '../../../navigation';
import { useRegion, useUser } from '../../../store';
import { addToDraft } from '../../chat';
import { hasBegun, useIsOnSale, usePaymentMethods } from '../../payments';
import { ticketToShow, useSubscription } from '../../subscription';
import { useActiveTrip } from '../hooks/useActiveTrip';
import { useAlwaysLocation } from '../hooks/useAlwaysLocation';
import { useCheckIn } from '../hooks/useCheckIn';
import { useCheckOut } from '../hooks/useCheckOut';
import { useFollowing } from '../services/followedTrip';
import { useHistory } from '../services/history';
import { useStops } from '../services/stopList';
import { nearestStop } from '../utils/nearestStop';
import { CheckInPanelView } from './CheckInPanel.view';

function useHoldsMonthlyTicket(): boolean {
  const now = useNow();
  const subscription = useSubscription().data?.subscription;
  const ticket = subscription && ticketToShow(subscription, now);

  return ticket ? hasBegun(ticket, now) : false;
}

/** The "Check in" tab of the Tickets screen. */
export function CheckInPanel(): ReactElement {
  const navigation = useAppNavigation();
  const isSignedIn = useUser() !== null;
  const isOnSale = useIsOnSale('checkIn');
  const { permission, position } = useLocation();
  const allowAlways = useAlwaysLocation();
  const stops = useStops(isOnSale);

  const trip = useActiveTrip();
  const followedId = useFollowing(state => state.trip?.id);
  const checkOut = useCheckOut();

  const start = {
    stop: position && stops.length > 0 ? nearestStop(stops, position) : undefined,
    methods: usePaymentMethods().data ?? (isSignedIn ? undefined : []),
    holdsMonthlyTicket: useHoldsMonthlyTicket(),
    checkIn: useCheckIn(trip !== null),
    onOpenMethods: useSignedInAction(() => navigation.navigate('PaymentMethods')),
  };
  useOnResume(() => void refresh(paymentsApi.listMethods));

  const hasChat = useRegion()?.offered.chat ?? true;
  const askAbout = useCallback(
    ({ number }: CheckInTrip) => {
      addToDraft(t('checkIn.history.question', { number }));
      navigation.navigate('Chat');
    },
    [navigation],
  );

  return (
    <CheckInPanelView
      history={useHistory()}
      active={trip && { trip, checkOut, isFollowed: trip.id === followedId }}
      unsent={useFollowing(state => state.trip?.ending ?? null)}
      start={isOnSale ? start : null}
      location={{ hasAlways: permission === 'always', onAllowAlways: () => void allowAlways() }}
      onAskAbout={hasChat ? askAbout : undefined}
      onSignIn={isSignedIn ? undefined : () => void requestSignIn()}
    />
  );
}
