import type { LinkedAccount } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { Badge, List, ListRow, Section } from '../../../../components/ui';

const STATUSES = {
  linked: { label: 'Linked', tone: 'good' },
  expired: { label: 'Link expired', tone: 'warning' },
  none: { label: 'Not linked', tone: 'neutral' },
} as const;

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
  return (
    <Section title="Linked accounts">
      <List>
        <ListRow
          icon={CarFront}
          title={operator}
          subtitle="Car sharing"
          trailing={link !== undefined && <Badge {...STATUSES[link?.status ?? 'none']} />}
          onPress={onPress}
        />
      </List>
    </Section>
  );
}
