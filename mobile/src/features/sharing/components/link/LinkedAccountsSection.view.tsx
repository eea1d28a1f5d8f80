import { t, type LinkedAccount } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { Badge, List, ListRow, Section } from '../../../../components/ui';

const TONES = { linked: 'good', expired: 'warning', none: 'neutral' } as const;

interface LinkedAccountsSectionViewProps {
  operator: string;
  /** Undefined while it is not known. */
  link: LinkedAccount | null | undefined;
  onPress: () => void;
}

export function LinkedAccountsSectionView({
  operator,
  link,
  onPress,
}: LinkedAccountsSectionViewProps): ReactElement {
  const status = link?.status ?? 'none';

  return (
    <Section title={t('sharing.linked.section')}>
      <List>
        <ListRow
          icon={CarFront}
          title={operator}
          subtitle={t('sharing.label.carSharing')}
          trailing={
            link !== undefined && (
              <Badge label={t(`sharing.linked.status.${status}`)} tone={TONES[status]} />
            )
          }
          onPress={onPress}
        />
      </List>
    </Section>
  );
}
