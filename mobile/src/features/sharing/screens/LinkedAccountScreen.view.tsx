import type { LinkedAccount } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import type { ApiError, Remote } from '../../../api';
import { ErrorBanner, QueryState } from '../../../components/common';
import {
  Banner,
  Button,
  EmptyState,
  KeyValueRow,
  List,
  Screen,
  Text,
} from '../../../components/ui';
import { formatInRegion } from '../../../utils';
import { styles } from './LinkedAccountScreen.styles';

const STATUS_BANNERS = {
  linked: {
    tone: 'good',
    icon: CircleCheck,
    title: 'Linked',
    message: 'You can book and manage cars in Halto.',
  },
  expired: {
    tone: 'warning',
    icon: Unlink,
    title: 'Link expired',
    message: 'Your bookings stand. Link again to manage them and to book.',
  },
} as const;

interface LinkedAccountScreenViewProps {
  link: Remote<LinkedAccount | null>;
  /** A car is out, or a booking is still being confirmed. */
  isNeeded: boolean;
  unlinking: { pending: boolean; error: ApiError | null };
  onLink: () => void;
  onUnlink: () => void;
  onBack: () => void;
}

function LinkFacts({ link }: { link: LinkedAccount }): ReactElement {
  return (
    <>
      <Banner {...STATUS_BANNERS[link.status]} />
      <List>
        <KeyValueRow label="Customer number" value={link.externalId} />
        <KeyValueRow label="Linked on" value={formatInRegion(link.linkedAt, 'dayYear')} />
      </List>
      <Text variant="caption" style={styles.explanation}>
        Halto knows your customer number and the bookings you make here. Your password and payment
        details stay with {link.operator}.
      </Text>
    </>
  );
}

export function LinkedAccountScreenView(props: LinkedAccountScreenViewProps): ReactElement {
  const { link, isNeeded, unlinking, onLink, onUnlink, onBack } = props;

  const footer = link.data && (
    <>
      <ErrorBanner error={unlinking.error} />
      {link.data.status === 'expired' && <Button label="Link again" onPress={onLink} />}
      {isNeeded && (
        <Text variant="caption" centred>
          You can unlink once the booking that is under way has ended.
        </Text>
      )}
      <Button
        label="Unlink account"
        disabled={isNeeded}
        variant="dangerLink"
        busy={unlinking.pending}
        onPress={onUnlink}
      />
    </>
  );

  return (
    <Screen
      title={link.data?.operator ?? 'Linked account'}
      subtitle="Car sharing"
      onBack={onBack}
      footer={footer}
    >
      <QueryState query={link} asOf={null}>
        {found =>
          found ? (
            <LinkFacts link={found} />
          ) : (
            <EmptyState
              icon={Link}
              title="Not linked"
              message="Halto cannot book in your name until you link an account."
              action={{ label: 'Link account', onPress: onLink }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
