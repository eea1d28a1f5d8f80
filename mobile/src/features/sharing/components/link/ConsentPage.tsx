import { t } from '@halto/contract';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BackContext,
  Icon,
  IconButton,
  Row,
  Screen,
  Spinner,
  Text,
} from '../../../../components/ui';
import { useDevice } from '../../../../device';
import type { Consent, LinkAttempt } from '../../hooks/useLinkAttempt';

interface ConsentPageProps extends Pick<LinkAttempt, 'complete' | 'fail'> {
  consent: Consent;
}

/** The operator's own page, under the name of the host that the rider gives their password to. */
export function ConsentPage({ consent, complete, fail }: ConsentPageProps): ReactElement {
  const { WebPage } = useDevice();
  const [host, setHost] = useState<string | null>(null);
  const title = t('sharing.link.signInAt', { operator: consent.operator.name });

  const heading = (
    <>
      <Text variant="heading" role="heading" numberOfLines={1}>
        {title}
      </Text>
      <Row gap="xs">
        {host !== null && <Icon source={Lock} size={12} />}
        <Text variant="caption" numberOfLines={1} ellipsizeMode="head" style={styles.host}>
          {host ?? t('sharing.link.loading')}
        </Text>
      </Row>
    </>
  );

  return (
    // The cross takes the place of the way back.
    <BackContext value={null}>
      <Screen
        title={heading}
        actions={<IconButton icon={X} label={t('common.close')} onPress={() => fail('closed')} />}
        scroll={false}
      >
        <WebPage
          url={consent.authorizationUrl}
          title={title}
          redirectUri={consent.redirectUri}
          onRedirect={callbackUrl => complete(consent, callbackUrl)}
          onLoaded={setHost}
          onLoadFailure={() => fail('page_failed')}
        />
        {host === null && (
          <View style={styles.waiting}>
            <Spinner />
          </View>
        )}
      </Screen>
    </BackContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  waiting: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
