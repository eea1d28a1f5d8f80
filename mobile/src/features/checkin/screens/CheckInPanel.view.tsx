import { LONGEST_TRIP_HOURS, type CheckInTrip, type TripHistory as History } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { Banner } from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { SalesUnavailable } from '../../payments';
import { ActiveTrip } from '../components/ActiveTrip';
import { StartTrip, type StartControls } from '../components/StartTrip';
import { TripHistory } from '../components/TripHistory';
import type { TripAction } from '../hooks/useCheckIn';
import type { Ending } from '../services/followedTrip';
import { describeEnding } from '../utils/tripWords';

interface CheckInPanelViewProps {
  history: Remote<History>;
  active: { trip: CheckInTrip; isFollowed: boolean; checkOut: TripAction<CheckInTrip> } | null;
  /** A check-out that the server has yet to hear of. */
  unsent: Ending | null;
  /** Null when check-in is not on sale. */
  start: StartControls | null;
  location: { hasAlways: boolean; onAllowAlways: () => void };
  onAskAbout?: (trip: CheckInTrip) => void;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

/** A trip that is over on the phone, while the saved list still has it as active. */
function EndNotice({ history, active, unsent }: CheckInPanelViewProps): ReactElement | null {
  if (unsent) {
    const message = `${describeEnding(unsent)} This is saved, and is sent as soon as Halto can be reached.`;
    return <Banner tone="primary" icon={Clock} title="Checked out" message={message} />;
  }
  if (active || !history.data?.trips.some(trip => trip.status === 'active')) return null;

  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={`Your trip ended after ${LONGEST_TRIP_HOURS} hours`}
      message="Check in again to travel on."
    />
  );
}

function Debt({ trips, owedCents, wasRefused }: History): ReactElement | null {
  if (owedCents === 0) return null;

  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={`${formatMoney(owedCents, trips[0].currency)} is still to pay`}
      message={
        wasRefused === false
          ? 'You had no payment method that we could charge. Once you have one, we charge it within the hour.'
          : 'Your payment was refused. Once you have a payment method that works, we charge it within the hour.'
      }
    />
  );
}

export function CheckInPanelView(props: CheckInPanelViewProps): ReactElement {
  const { history, active, start, location, onSignIn } = props;
  const trips = history.data?.trips;
  const offer = start ? <StartTrip {...start} {...location} /> : <SalesUnavailable />;

  return (
    <>
      {history.data && (
        <>
          <SavedCopyNotice
            message="Your trips are saved on this phone."
            error={history.error}
            onSignIn={onSignIn}
          />
          <Debt {...history.data} />
        </>
      )}
      <EndNotice {...props} />

      {active ? <ActiveTrip {...active} {...location} /> : offer}

      {trips && (start || trips.length > 0) && (
        <TripHistory trips={trips} onAsk={props.onAskAbout} />
      )}
      {!trips && !onSignIn && <QueryState query={history} compact />}
    </>
  );
}
