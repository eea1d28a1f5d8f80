import { SIGN_IN_CODE_MINUTES, t } from '@halto/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '../../../components/common';
import { Banner, Button, Row, Screen, Sentence, Text, TextField } from '../../../components/ui';
import { styles } from './SignInScreen.styles';

interface SignInScreenViewProps {
  /** Null until a code has been mailed. */
  sentTo: string | null;
  /** The address, and then the code. */
  text: string;
  error: string | null;
  wasSignedOut: boolean;
  sentAgain: boolean;
  sending: boolean;
  signingIn: boolean;
  onType: (text: string) => void;
  onSubmit: () => void;
  onSendAgain: () => void;
  onChangeAddress: () => void;
  onPrivacy: () => void;
}

function Opening({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View collapsable={false} aria-live="polite" style={styles.opening}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </View>
  );
}

function AddressStep(props: SignInScreenViewProps): ReactElement {
  const { text, error, wasSignedOut, onType, onSubmit } = props;

  return (
    <>
      {wasSignedOut ? (
        <Opening title={t('account.signIn.welcomeBack')}>{t('account.signIn.ended')}</Opening>
      ) : (
        <Opening title={t('account.signIn.yourAddress')}>{t('account.signIn.howItWorks')}</Opening>
      )}
      <TextField
        label={t('account.signIn.address')}
        placeholder="name@example.org"
        value={text}
        error={error}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <View>
        <Row style={styles.help}>
          <Button label={t('account.signIn.whatWeKeep')} variant="link" onPress={props.onPrivacy} />
        </Row>
        <LegalLinks />
      </View>
    </>
  );
}

function CodeStep(props: SignInScreenViewProps): ReactElement {
  const { sentTo, text, error, sentAgain, sending, onType, onSubmit } = props;

  return (
    <>
      <Opening title={t('account.signIn.checkMail')}>
        <Sentence
          text="account.signIn.codeSent"
          parts={{ email: <Text variant="strong">{sentTo}</Text>, minutes: SIGN_IN_CODE_MINUTES }}
        />
      </Opening>
      <TextField
        label={t('account.signIn.code')}
        hint={t('account.signIn.spamHint')}
        value={text}
        error={error}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectTextOnFocus
        autoFocus
      />
      {sentAgain && <Banner tone="good" icon={MailCheck} message={t('account.signIn.sentAgain')} />}
      <Row wrap spread style={styles.help}>
        <Button
          label={t('account.signIn.sendAgain')}
          variant="link"
          busy={sending}
          onPress={props.onSendAgain}
        />
        <Button
          label={t('account.signIn.changeAddress')}
          variant="link"
          onPress={props.onChangeAddress}
        />
      </Row>
    </>
  );
}

export function SignInScreenView(props: SignInScreenViewProps): ReactElement {
  const { sentTo, sending, signingIn, onSubmit } = props;

  const submit = sentTo ? (
    <Button label={t('common.signIn')} busy={signingIn} onPress={onSubmit} />
  ) : (
    <Button label={t('account.signIn.send')} busy={sending} onPress={onSubmit} />
  );

  return (
    <Screen title={t('account.signIn.title')} footer={submit}>
      {sentTo ? <CodeStep {...props} /> : <AddressStep {...props} />}
    </Screen>
  );
}
