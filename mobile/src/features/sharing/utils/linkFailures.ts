import { LINK_ATTEMPT_MINUTES, t } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hand from 'lucide-react-native/icons/hand';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Unlink from 'lucide-react-native/icons/unlink';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ApiError } from '../../../api';
import type { IconSource } from '../../../components/ui';

/** Why an attempt ended with no working link. */
export type LinkFailure = 'closed' | 'page_failed' | 'link_timed_out' | 'link_expired' | ApiError;

interface FailureWords {
  icon: IconSource;
  title: string;
  message: string;
  /** The label of the button that starts a new attempt. */
  buttonLabel: string;
}

type Wording = (operator: string) => Partial<FailureWords>;

const WORDINGS: Partial<Record<string, Wording>> = {
  closed: operator => ({
    icon: Unlink,
    title: t('sharing.linkFailure.closed'),
    message: t('sharing.linkFailure.closedText', { operator }),
    buttonLabel: t('sharing.linkFailure.back', { operator }),
  }),
  page_failed: operator => ({
    icon: WifiOff,
    title: t('sharing.linkFailure.pageFailed', { operator }),
    message: t('sharing.linkFailure.pageFailedText'),
    buttonLabel: t('sharing.linkFailure.reload'),
  }),
  link_timed_out: operator => ({
    icon: TimerOff,
    title: t('sharing.linkFailure.timedOut'),
    message: t('sharing.linkFailure.timedOutText', { operator, minutes: LINK_ATTEMPT_MINUTES }),
    buttonLabel: t('sharing.linkFailure.startAgain'),
  }),
  link_expired: operator => ({
    icon: Unlink,
    title: t('sharing.linkFailure.expired'),
    message: t('sharing.linkFailure.expiredText', { operator }),
    buttonLabel: t('sharing.link.again'),
  }),
  link_declined: operator => ({
    icon: Hand,
    title: t('sharing.linkFailure.declined'),
    message: t('sharing.linkFailure.declinedText', { operator }),
  }),
  link_taken: () => ({
    icon: UsersRound,
    title: t('sharing.linkFailure.taken'),
    buttonLabel: t('sharing.linkFailure.linkAnother'),
  }),
  link_invalid: () => ({
    title: t('sharing.linkFailure.invalid'),
    buttonLabel: t('sharing.linkFailure.startAgain'),
  }),
  booking_under_way: () => ({ icon: CarFront, title: t('sharing.linkFailure.underWay') }),
  operator_down: operator => ({
    icon: CloudOff,
    title: t('sharing.linkFailure.operatorDown', { operator }),
  }),
};

export function describeLinkFailure(failure: LinkFailure, operator: string): FailureWords {
  const usual = {
    icon: CircleAlert,
    title: t('sharing.linkFailure.usual'),
    buttonLabel: t('sharing.label.tryAgain'),
  };
  if (typeof failure === 'string')
    return { ...usual, message: '', ...WORDINGS[failure]?.(operator) };

  if (failure.noConnection) {
    const message = t('sharing.linkFailure.offlineText');
    return { ...usual, icon: WifiOff, title: t('common.offline.title'), message };
  }
  return { ...usual, message: failure.message, ...WORDINGS[failure.code ?? '']?.(operator) };
}
