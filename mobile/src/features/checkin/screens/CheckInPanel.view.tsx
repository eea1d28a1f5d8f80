import {
  LONGEST_TRIP_HOURS,
  t,
  type CheckInTrip,
  type TripHistory as History,
} from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { Action, Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { Banner } from '../../../components/ui';
import { formatMoney } from '../../../utils';
import { SalesUnavailable } from '../../payments';
import { ActiveTrip } from '../components/ActiveTrip';
import { StartTrip, type StartControls } from '../components/StartTrip';
import { TripHistory } from '../components/TripHistory';
import type { Ending } from '../services/followedTrip';
import { describeEnding } from '../utils/tripWords';

interface CheckInPanelViewProps {
  history: Remote<History>;
  active: { trip: CheckInTrip; isFollowed: boolean; checkOut: Action<CheckInTrip> } | null;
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
    const message = t('checkIn.unsent.message', { ending: describeEnding(unsent) });
    return (
      <Banner tone="primary" icon={Clock} title={t('checkIn.unsent.title')} message={message} />
    );
  }
  if (active || !history.data?.trips.some(trip => trip.status === 'active')) return null;

  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('checkIn.timedOut.title', { hours: LONGEST_TRIP_HOURS })}
      message={t('checkIn.timedOut.message')}
    />
  );
}

function Debt({ trips, owedCents, wasRefused }: History): ReactElement | null {
  if (owedCents === 0) return null;

  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={t('checkIn.debt.title', { amount: formatMoney(owedCents, trips[0].currency) })}
      message={wasRefused === false ? t('checkIn.debt.noMethod') : t('checkIn.debt.refused')}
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
            message={t('checkIn.savedCopy')}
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
