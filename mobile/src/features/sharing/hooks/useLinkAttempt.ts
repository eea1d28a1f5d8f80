import {
  LINK_ATTEMPT_MINUTES,
  linkedAccountsApi,
  type CarOperator,
  type LinkedAccount,
} from '@halto/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { call, useAction } from '../../../api';
import { requestSignIn } from '../../../navigation';
import { currentSession } from '../../../store';
import { completeLink, readLink } from '../services/links';
import type { LinkFailure } from '../utils/linkFailures';

export interface Consent {
  operator: CarOperator;
  authorizationUrl: string;
  redirectUri: string;
  linkBefore: LinkedAccount | null;
}

export type LinkStep =
  | { name: 'intro' | 'checking' }
  | { name: 'consent'; consent: Consent }
  | { name: 'failure'; failure: LinkFailure };

export interface LinkAttempt {
  step: LinkStep;
  starting: boolean;
  start: (operator: CarOperator) => void;
  complete: (consent: Consent, callbackUrl: string) => void;
  fail: (failure: LinkFailure) => void;
}

interface LinkAttemptOptions {
  replacesLink: boolean;
  onLinked: (link: LinkedAccount) => void;
}

export function useLinkAttempt({ replacesLink, onLinked }: LinkAttemptOptions): LinkAttempt {
  const [step, setStep] = useState<LinkStep>({ name: 'intro' });
  const fail = (failure: LinkFailure): void => setStep({ name: 'failure', failure });

  async function openConsent(operator: CarOperator): Promise<void> {
    const wasGuest = currentSession().token === null;
    if (!(await requestSignIn())) return;

    // The link may have been made on another phone, or by an attempt whose answer got lost.
    const linkBefore = await readLink(operator);
    if (linkBefore?.status === 'linked' && !replacesLink) return onLinked(linkBefore);
    // A second sign-in form straight after the first would look like a failure.
    if (wasGuest) return setStep({ name: 'intro' });

    const page = await call(linkedAccountsApi.start, { body: { provider: operator.provider } });
    setStep({ name: 'consent', consent: { ...page, operator, linkBefore } });
  }

  async function redeem(answer: Consent & { callbackUrl: string }): Promise<void> {
    setStep({ name: 'checking' });
    const link = await completeLink(answer.operator, answer.callbackUrl, answer.linkBefore);

    if (link?.status === 'linked') onLinked(link);
    else fail('link_expired');
  }

  const opening = useAction(openConsent, { onError: fail });
  const redeeming = useAction(redeem, { onError: fail });

  useEffect(() => {
    if (step.name !== 'consent') return;

    const timeOut = (): void => setStep({ name: 'failure', failure: 'link_timed_out' });
    const timer = setTimeout(timeOut, LINK_ATTEMPT_MINUTES * millisecondsInMinute);
    return () => clearTimeout(timer);
  }, [step]);

  return {
    step,
    starting: opening.pending,
    start: opening.run,
    complete: (consent, callbackUrl) => redeeming.run({ ...consent, callbackUrl }),
    fail,
  };
}
