import { t, type Region } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Card, Icon, List, ListRow, Screen, Section, Text } from '../../../components/ui';
import { FactList } from '../components/FactList';
import { linkedFacts, unlinkedFacts } from '../utils/privacyFacts';
import { styles } from './PrivacyScreen.styles';

interface PrivacyScreenViewProps {
  credits: Region['credits'];
  onOpen: (url: string) => void;
}

export function PrivacyScreenView({ credits, onOpen }: PrivacyScreenViewProps): ReactElement {
  return (
    <Screen title={t('deletion.privacy.title')}>
      <Card tone="primary" style={styles.promise}>
        <Icon source={ShieldCheck} color="primary" />
        <Text style={styles.promiseText}>{t('deletion.privacy.promise')}</Text>
      </Card>
      <FactList title={t('deletion.privacy.linked')} facts={linkedFacts()} />
      <FactList title={t('deletion.privacy.notLinked')} facts={unlinkedFacts()} />
      {credits.length > 0 && (
        <Section title={t('deletion.privacy.credits')}>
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
