import { accountApi, t } from '@halto/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { call, setAnswer, useAction, useApiQuery } from '../../../api';
import { confirm } from '../../../components/ui';
import { useIsVisible } from '../../../hooks';
import { requestSignIn, type ScreenProps } from '../../../navigation';
import {
  signOut,
  signOutWarnings,
  updateUser,
  useAccountOwner,
  useRegion,
  useUser,
} from '../../../store';
import { UnreadChatBadge } from '../../chat';
import { useIsOnSale } from '../../payments';
import { LinkedAccountsSection } from '../../sharing';
import { AccountScreenView } from './AccountScreen.view';

const OPEN_TO_GUESTS = ['Preferences', 'Privacy'];

async function confirmAndSignOut(): Promise<void> {
  const message = [t('account.signOut.outcome'), ...signOutWarnings()].join('\n\n');
  const isSure = await confirm({
    title: t('account.signOut.question'),
    message,
    confirmLabel: t('account.signOut.confirm'),
    destructive: true,
  });
  if (isSure) await signOut();
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const isVisible = useIsVisible();
  const isSignedIn = useUser() !== null;
  const offered = useRegion()?.offered ?? { chat: true, taxiBusBooking: true };
  const [editedName, setEditedName] = useState<string | null>(null);

  // The name may have been changed on another phone.
  const profile = useApiQuery(accountApi.read, {}).data;
  useEffect(() => {
    if (profile && isSignedIn) updateUser(profile);
  }, [profile, isSignedIn]);

  const rename = useAction(
    async (displayName: string) => {
      setEditedName(displayName);
      setAnswer(accountApi.read, {}, await call(accountApi.update, { body: { displayName } }));
      setEditedName(null);
    },
    { signedIn: true },
  );

  function closeNameDialog(): void {
    rename.reset();
    setEditedName(null);
  }

  const owner = useAccountOwner();
  // A dialog would also cover the sign-in screen that a 401 opens.
  const isEditing = editedName !== null && isVisible;

  return (
    <AccountScreenView
      owner={owner}
      isSignedIn={isSignedIn}
      offered={{ ...offered, payments: useIsOnSale('checkIn', 'monthlyTicket') }}
      linkedAccounts={<LinkedAccountsSection />}
      chatBadge={<UnreadChatBadge />}
      nameDialog={
        isEditing
          ? { name: editedName, saving: rename, onSave: rename.run, onClose: closeNameDialog }
          : null
      }
      onEditName={() => setEditedName(owner?.displayName ?? '')}
      onOpen={async destination => {
        if (OPEN_TO_GUESTS.includes(destination) || (await requestSignIn()))
          navigation.navigate(destination);
      }}
      onSignIn={requestSignIn}
      onSignOut={confirmAndSignOut}
    />
  );
}
