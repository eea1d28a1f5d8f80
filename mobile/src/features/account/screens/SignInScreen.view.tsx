import { SIGN_IN_CODE_MINUTES } from '@halto/contract';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, Button, Row, Screen, Text, TextField } from '../../../components/ui';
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
  onBack: () => void;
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
        <Opening title="Welcome back">
          Your sign-in has ended. Get a new code, and carry on where you were.
        </Opening>
      ) : (
        <Opening title="Your e-mail address">
          We send you a code, so there is no password. If you are new, this creates your account.
        </Opening>
      )}
      <TextField
        label="E-mail address"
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
      <Row style={styles.help}>
        <Button label="What we keep about you" variant="link" onPress={props.onPrivacy} />
      </Row>
    </>
  );
}

function CodeStep(props: SignInScreenViewProps): ReactElement {
  const { sentTo, text, error, sentAgain, sending, onType, onSubmit } = props;

  return (
    <>
      <Opening title="Check your e-mail">
        We sent six digits to <Text variant="strong">{sentTo}</Text>. They work for{' '}
        {SIGN_IN_CODE_MINUTES} minutes.
      </Opening>
      <TextField
        label="Code"
        hint="Nothing there? Look in your spam folder."
        value={text}
        error={error}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectTextOnFocus
        autoFocus
      />
      {sentAgain && (
        <Banner tone="good" icon={MailCheck} message="We sent a new code. Only that one works." />
      )}
      <Row wrap spread style={styles.help}>
        <Button label="Send a new code" variant="link" busy={sending} onPress={props.onSendAgain} />
        <Button label="Change address" variant="link" onPress={props.onChangeAddress} />
      </Row>
    </>
  );
}

export function SignInScreenView(props: SignInScreenViewProps): ReactElement {
  const { sentTo, sending, signingIn, onSubmit, onBack } = props;

  const submit = sentTo ? (
    <Button label="Sign in" busy={signingIn} onPress={onSubmit} />
  ) : (
    <Button label="Send code" busy={sending} onPress={onSubmit} />
  );

  return (
    <Screen title="Sign in to Halto" onBack={onBack} footer={submit}>
      {sentTo ? <CodeStep {...props} /> : <AddressStep {...props} />}
    </Screen>
  );
}
