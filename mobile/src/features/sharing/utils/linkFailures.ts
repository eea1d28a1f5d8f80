import { LINK_ATTEMPT_MINUTES } from '@halto/contract';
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
    title: 'Not linked yet',
    message: `You closed ${operator}'s page before the link was made. Nothing was shared.`,
    buttonLabel: `Back to ${operator}`,
  }),
  page_failed: operator => ({
    icon: WifiOff,
    title: `${operator}'s page did not load`,
    message: 'Check your signal and load it again. Nothing was shared.',
    buttonLabel: 'Load it again',
  }),
  link_timed_out: operator => ({
    icon: TimerOff,
    title: 'That took too long',
    message: `For your safety, ${operator}'s page works for ${LINK_ATTEMPT_MINUTES} minutes only.`,
    buttonLabel: 'Start again',
  }),
  link_expired: operator => ({
    icon: Unlink,
    title: 'The new link has already expired',
    message: `${operator} ended it straight away. If that happens again, ask them about your account.`,
    buttonLabel: 'Link again',
  }),
  link_declined: operator => ({
    icon: Hand,
    title: 'You declined the link',
    message: `Nothing was shared. To book cars here, allow Halto on ${operator}'s page.`,
  }),
  link_taken: () => ({
    icon: UsersRound,
    title: 'Already linked elsewhere',
    buttonLabel: 'Link another account',
  }),
  link_invalid: () => ({ title: 'This attempt has ended', buttonLabel: 'Start again' }),
  booking_under_way: () => ({ icon: CarFront, title: 'A booking is under way' }),
  operator_down: operator => ({ icon: CloudOff, title: `${operator} is not answering` }),
};

export function describeLinkFailure(failure: LinkFailure, operator: string): FailureWords {
  const usual = { icon: CircleAlert, title: 'The link was not made', buttonLabel: 'Try again' };
  if (typeof failure === 'string')
    return { ...usual, message: '', ...WORDINGS[failure]?.(operator) };

  if (failure.noConnection) {
    const message = 'Check your signal and try again.';
    return { ...usual, icon: WifiOff, title: 'No connection', message };
  }
  return { ...usual, message: failure.message, ...WORDINGS[failure.code ?? '']?.(operator) };
}
