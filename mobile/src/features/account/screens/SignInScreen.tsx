import { accountApi, emailSchema, signInCodeSchema } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { call, useAction, type ApiError } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { startSession, useAccountOwner } from '../../../store';
import { SignInScreenView } from './SignInScreen.view';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const [formerEmail] = useState(useAccountOwner()?.email);
  const [text, setText] = useState(formerEmail ?? '');
  const [sent, setSent] = useState<{ email: string; again: boolean } | null>(null);
  const [error, setError] = useState<string | null>(null);
  const onError = ({ message }: ApiError): void => setError(message);

  function replaceText(next: string): void {
    setText(next);
    setError(null);
  }

  const sendCode = useAction((email: string) => call(accountApi.requestCode, { body: { email } }), {
    onError,
    onSuccess(_, email) {
      setSent({ email, again: sent !== null });
      replaceText('');
    },
  });

  const signIn = useAction(
    async (body: { email: string; code: string }) =>
      startSession(await call(accountApi.signIn, { body })),
    { onError },
  );

  function submit(typed: string): void {
    const parsed = (sent ? signInCodeSchema : emailSchema).safeParse(typed);
    setError(parsed.error?.issues[0].message ?? null);
    if (!parsed.success) return;

    if (sent) signIn.run({ email: sent.email, code: parsed.data });
    else sendCode.run(parsed.data);
  }

  function type(typed: string): void {
    replaceText(typed);
    if (sent && signInCodeSchema.safeParse(typed).success) submit(typed);
  }

  function changeAddress(): void {
    replaceText(sent?.email ?? '');
    setSent(null);
  }

  return (
    <SignInScreenView
      sentTo={sent?.email ?? null}
      text={text}
      error={error}
      wasSignedOut={formerEmail !== undefined}
      sentAgain={Boolean(sent?.again) && !error && !sendCode.pending}
      sending={sendCode.pending}
      signingIn={signIn.pending}
      onType={type}
      onSubmit={() => submit(text)}
      onSendAgain={() => sent && sendCode.run(sent.email)}
      onChangeAddress={changeAddress}
      onPrivacy={() => navigation.navigate('Privacy')}
    />
  );
}
