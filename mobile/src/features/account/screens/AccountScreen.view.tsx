import type { User } from '@halto/contract';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import CreditCard from 'lucide-react-native/icons/credit-card';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
import { spoken } from '../../../utils';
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
          <Text variant="heading">{owner ? 'You were signed out' : 'You travel as a guest'}</Text>
          <Text variant="caption">
            {owner
              ? `Sign in again as ${owner.email}. Your tickets and bookings are still on this phone.`
              : 'Sign in to buy tickets, book cars and keep your favourites on any phone.'}
          </Text>
        </View>
      </Row>
      <Button label="Sign in" onPress={onSignIn} />
    </Card>
  );
}

function Profile({ user, onEditName }: { user: User; onEditName: () => void }): ReactElement {
  const name = user.displayName || 'Add your name';

  return (
    <List>
      <ListRow
        aria-label={spoken(name, user.email, 'Edit name')}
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
    <Section title="Travel">
      <List>
        <ListRow
          icon={SlidersHorizontal}
          title="Preferences"
          onPress={() => onOpen('Preferences')}
        />
        {offered.payments && (
          <ListRow
            icon={CreditCard}
            title="Payment methods"
            onPress={() => onOpen('PaymentMethods')}
          />
        )}
        {offered.taxiBusBooking && (
          <ListRow
            icon={CarTaxiFront}
            title="Taxi-bus bookings"
            onPress={() => onOpen('TaxiBusBookings')}
          />
        )}
      </List>
    </Section>
  );
}

function Help({ offered, chatBadge, onOpen }: AccountScreenViewProps): ReactElement {
  return (
    <Section title="Help">
      <List>
        <ListRow
          icon={MessageCircle}
          title="Service chat"
          subtitle={!offered.chat && 'Not offered in this region'}
          trailing={chatBadge}
          onPress={() => onOpen('Chat')}
        />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => onOpen('Privacy')} />
      </List>
    </Section>
  );
}

export function AccountScreenView(props: AccountScreenViewProps): ReactElement {
  const { owner, isSignedIn, linkedAccounts, nameDialog, onEditName, onOpen, onSignOut } = props;

  return (
    <Screen title="Account">
      {owner && isSignedIn ? (
        <Profile user={owner} onEditName={onEditName} />
      ) : (
        <Invitation {...props} />
      )}
      <Travel {...props} />
      {isSignedIn && linkedAccounts}
      <Help {...props} />
      {owner && (
        <List style={styles.leaving}>
          <ListRow
            icon={LogOut}
            title={isSignedIn ? 'Sign out' : 'Remove account from this phone'}
            chevron={false}
            onPress={onSignOut}
          />
          {isSignedIn && (
            <ListRow
              icon={Trash}
              title="Delete account"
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
