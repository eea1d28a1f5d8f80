import type { Region } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Card, Icon, List, ListRow, Screen, Section, Text } from '../../../components/ui';
import { FactList } from '../components/FactList';
import { LINKED, NOT_LINKED } from '../utils/privacyFacts';
import { styles } from './PrivacyScreen.styles';

interface PrivacyScreenViewProps {
  credits: Region['credits'];
  onOpen: (url: string) => void;
  onBack: () => void;
}

export function PrivacyScreenView({
  credits,
  onOpen,
  onBack,
}: PrivacyScreenViewProps): ReactElement {
  return (
    <Screen title="Privacy" onBack={onBack}>
      <Card tone="primary" style={styles.promise}>
        <Icon source={ShieldCheck} color="primary" />
        <Text style={styles.promiseText}>
          Nothing is linked to a guest. If you have an account, you can delete it at any time.
        </Text>
      </Card>
      <FactList title="Linked to your account" facts={LINKED} />
      <FactList title="Not linked to you" facts={NOT_LINKED} />
      {credits.length > 0 && (
        <Section title="Data in this app comes from">
          <List>
            {credits.map(({ name, url }, index) => (
              <ListRow
                key={index}
                title={name}
                chevron={false}
                trailing={url && <Icon source={ExternalLink} size={18} color="primary" />}
                onPress={url ? () => onOpen(url) : undefined}
              />
            ))}
          </List>
        </Section>
      )}
    </Screen>
  );
}
