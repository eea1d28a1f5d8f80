import { t, type CarOperator } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { QueryState } from '../../../components/common';
import { Banner, Button, EmptyState, Screen, Spinner } from '../../../components/ui';
import { useOpenPage } from '../../../hooks';
import { CallButton } from '../components/CallButton';
import { ConsentPage } from '../components/link/ConsentPage';
import { LinkTerms } from '../components/link/LinkTerms';
import type { LinkAttempt } from '../hooks/useLinkAttempt';
import { describeRental } from '../utils/carWords';
import type { CarDraft } from '../utils/draft';
import { describeLinkFailure } from '../utils/linkFailures';
import { styles } from './LinkAccountScreen.styles';

interface LinkAccountScreenViewProps {
  operator: Remote<CarOperator | null>;
  reason: 'first' | 'expired' | 'otherAccount';
  /** Null for a guest. */
  email: string | null;
  draft?: CarDraft;
  attempt: LinkAttempt;
}

type KnownOperatorProps = Omit<LinkAccountScreenViewProps, 'operator'> & { operator: CarOperator };

function Footer({ operator, email, reason, attempt }: KnownOperatorProps): ReactElement {
  const openPage = useOpenPage();
  const { name, signUpUrl } = operator;
  const { step } = attempt;

  const buttonLabel =
    step.name === 'failure' ? describeLinkFailure(step.failure, name).buttonLabel : null;
  const label = email
    ? (buttonLabel ?? t('sharing.link.continue', { operator: name }))
    : t('sharing.link.signInFirst');

  return (
    <>
      <Button
        label={label}
        busy={attempt.starting}
        disabled={step.name === 'checking'}
        onPress={() => attempt.start(operator)}
      />
      {signUpUrl && reason === 'first' ? (
        <Button
          label={t('sharing.link.signUp')}
          variant="link"
          onPress={() => openPage(signUpUrl)}
          style={styles.signUp}
        />
      ) : null}
    </>
  );
}

function Body({ operator, reason, draft, attempt: { step } }: KnownOperatorProps): ReactElement {
  const saved = draft && (
    <Banner
      tone="primary"
      icon={CarFront}
      title={t('sharing.link.choiceSaved')}
      message={describeRental(draft)}
    />
  );

  if (step.name === 'failure') {
    const { icon, title, message } = describeLinkFailure(step.failure, operator.name);
    return (
      <>
        <EmptyState tone="warning" icon={icon} title={title} message={message} />
        {saved}
        <CallButton operator={operator.name} phone={operator.phone} />
      </>
    );
  }

  return step.name === 'checking' ? (
    <EmptyState
      icon={Link}
      title={t('sharing.link.checking')}
      message={t('sharing.link.checkingText', { operator: operator.name })}
    >
      <Spinner />
    </EmptyState>
  ) : (
    <>
      <EmptyState
        icon={Link}
        title={t(`sharing.link.opening.${reason}`, { operator: operator.name })}
        message={t(`sharing.link.openingText.${reason}`)}
      />
      {saved}
      <LinkTerms operator={operator.name} />
    </>
  );
}

export function LinkAccountScreenView(props: LinkAccountScreenViewProps): ReactElement {
  const { operator, email, attempt } = props;
  if (attempt.step.name === 'consent')
    return <ConsentPage {...attempt} consent={attempt.step.consent} />;

  return (
    <Screen
      title={t('sharing.link.title')}
      subtitle={email ? t('sharing.link.signedInAs', { email }) : undefined}
      footer={operator.data && <Footer {...props} operator={operator.data} />}
    >
      {operator.data ? (
        <Body {...props} operator={operator.data} />
      ) : (
        <QueryState query={operator} asOf={null}>
          {() => (
            <EmptyState
              icon={CarFront}
              title={t('sharing.link.off')}
              message={t('sharing.link.offText')}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
