import { t, type LinkedAccount } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import type { ActionState, Remote } from '../../../api';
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

const LOOKS = {
  linked: { tone: 'good', icon: CircleCheck },
  expired: { tone: 'warning', icon: Unlink },
} as const;

interface LinkedAccountScreenViewProps {
  link: Remote<LinkedAccount | null>;
  /** A car is out, or a booking is still being confirmed. */
  isNeeded: boolean;
  unlinking: ActionState;
  onLink: () => void;
  onUnlink: () => void;
}

function LinkFacts({ link }: { link: LinkedAccount }): ReactElement {
  return (
    <>
      <Banner
        {...LOOKS[link.status]}
        title={t(`sharing.linked.status.${link.status}`)}
        message={t(`sharing.linked.statusText.${link.status}`)}
      />
      <List>
        <KeyValueRow label={t('sharing.linked.customerNumber')} value={link.externalId} />
        <KeyValueRow
          label={t('sharing.linked.since')}
          value={formatInRegion(link.linkedAt, 'dayYear')}
        />
      </List>
      <Text variant="caption" style={styles.explanation}>
        {t('sharing.linked.privacy', { operator: link.operator })}
      </Text>
    </>
  );
}

export function LinkedAccountScreenView(props: LinkedAccountScreenViewProps): ReactElement {
  const { link, isNeeded, unlinking, onLink, onUnlink } = props;

  const footer = link.data && (
    <>
      <ErrorBanner error={unlinking.error} />
      {link.data.status === 'expired' && (
        <Button label={t('sharing.link.again')} onPress={onLink} />
      )}
      {isNeeded && (
        <Text variant="caption" centred>
          {t('sharing.linked.needed')}
        </Text>
      )}
      <Button
        label={t('sharing.linked.unlink')}
        disabled={isNeeded}
        variant="dangerLink"
        busy={unlinking.pending}
        onPress={onUnlink}
      />
    </>
  );

  return (
    <Screen
      title={link.data?.operator ?? t('sharing.linked.title')}
      subtitle={t('sharing.label.carSharing')}
      footer={footer}
    >
      <QueryState query={link} asOf={null}>
        {found =>
          found ? (
            <LinkFacts link={found} />
          ) : (
            <EmptyState
              icon={Link}
              title={t('sharing.linked.status.none')}
              message={t('sharing.linked.statusText.none')}
              action={{ label: t('sharing.link.title'), onPress: onLink }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
