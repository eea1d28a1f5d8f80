import { LEGAL_PAGES, t, type User } from '@halto/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLegalLinks } from '../../../components/common';
import {
  Button,
  Card,
  Icon,
  IconTile,
  List,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '../../../components/ui';
import { aloud } from '../../../utils';
import { NameDialog, type NameDialogProps } from '../components/NameDialog';
import { styles } from './AccountScreen.styles';

type Destination =
  'PaymentMethods' | 'Preferences' | 'TaxiBusBookings' | 'Chat' | 'Privacy' | 'DeleteAccount';

interface AccountScreenViewProps {
  /** Whose data the phone holds, also after their sign-in has ended. */
  owner: User | null;
  isSignedIn: boolean;
  offered: { payments: boolean; chat: boolean; taxiBusBooking: boolean };
  linkedAccounts: ReactNode;
  chatBadge: ReactNode;
  nameDialog: NameDialogProps | null;
  onEditName: () => void;
  onOpen: (destination: Destination) => void;
  onSignIn: () => void;
  onSignOut: () => void;
}

function Invitation({ owner, onSignIn }: AccountScreenViewProps): ReactElement {
  return (
    <Card style={styles.invitation}>
      <Row gap="m">
        <IconTile source={UserRound} tone="primary" size={48} />
        <View style={styles.invitationTexts}>
          <Text variant="heading">
            {owner ? t('account.home.signedOut') : t('account.home.guest')}
          </Text>
          <Text variant="caption">
            {owner
              ? t('account.home.signInAgain', { email: owner.email })
              : t('account.home.invitation')}
          </Text>
        </View>
      </Row>
      <Button label={t('common.signIn')} onPress={onSignIn} />
    </Card>
  );
}

function Profile({ user, onEditName }: { user: User; onEditName: () => void }): ReactElement {
  const name = user.displayName || t('account.name.add');

  return (
    <List>
      <ListRow
        aria-label={aloud(() => [name, user.email, t('account.name.edit')])}
        leading={<IconTile source={UserRound} tone="primary" size={48} />}
        title={<Text variant="heading">{name}</Text>}
        subtitle={user.email}
        trailing={<Icon source={Pencil} size={18} color="primary" />}
        chevron={false}
        onPress={onEditName}
      />
    </List>
  );
}

function Travel({ offered, onOpen }: AccountScreenViewProps): ReactElement {
  return (
    <Section title={t('account.home.travel')}>
      <List>
        <ListRow
          icon={SlidersHorizontal}
          title={t('account.home.preferences')}
          onPress={() => onOpen('Preferences')}
        />
        {offered.payments && (
          <ListRow
            icon={CreditCard}
            title={t('account.home.paymentMethods')}
            onPress={() => onOpen('PaymentMethods')}
          />
        )}
        {offered.taxiBusBooking && (
          <ListRow
            icon={CarTaxiFront}
            title={t('taxiBus.list.title')}
            onPress={() => onOpen('TaxiBusBookings')}
          />
        )}
      </List>
    </Section>
  );
}

function Help({ offered, chatBadge, onOpen }: AccountScreenViewProps): ReactElement {
  return (
    <Section title={t('account.home.help')}>
      <List>
        <ListRow
          icon={MessageCircle}
          title={t('chat.title')}
          subtitle={!offered.chat && t('account.home.notOffered')}
          trailing={chatBadge}
          onPress={() => onOpen('Chat')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('account.home.privacy')}
          onPress={() => onOpen('Privacy')}
        />
      </List>
    </Section>
  );
}

function Legal(): ReactElement | null {
  const links = useLegalLinks(LEGAL_PAGES);
  if (links.length === 0) return null;

  return (
    <Section title={t('account.home.legal')}>
      <List>
        {links.map(({ title, open }) => (
          <ListRow
            key={title}
            title={title}
            trailing={<Icon source={ExternalLink} size={18} color="primary" />}
            chevron={false}
            onPress={open}
          />
        ))}
      </List>
    </Section>
  );
}

export function AccountScreenView(props: AccountScreenViewProps): ReactElement {
  const { owner, isSignedIn, linkedAccounts, nameDialog, onEditName, onOpen, onSignOut } = props;

  return (
    <Screen title={t('account.home.title')}>
      {owner && isSignedIn ? (
        <Profile user={owner} onEditName={onEditName} />
      ) : (
        <Invitation {...props} />
      )}
      <Travel {...props} />
      {isSignedIn && linkedAccounts}
      <Help {...props} />
      <Legal />
      {owner && (
        <List style={styles.leaving}>
          <ListRow
            icon={LogOut}
            title={isSignedIn ? t('account.signOut.action') : t('account.signOut.forget')}
            chevron={false}
            onPress={onSignOut}
          />
          {isSignedIn && (
            <ListRow
              icon={Trash}
              title={t('deletion.screen.title')}
              danger
              onPress={() => onOpen('DeleteAccount')}
            />
          )}
        </List>
      )}
      {nameDialog && <NameDialog {...nameDialog} />}
    </Screen>
  );
}
