import type { CheckInStop, PaymentMethod } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '../../../components/common';
import { Banner, Button, List, ListRow, Text } from '../../../components/ui';
import { dotted, formatDistance } from '../../../utils';
import { PaymentMethodRow } from '../../payments';
import type { TripAction } from '../hooks/useCheckIn';
import { styles } from '../screens/CheckInPanel.styles';
import { STOP_REACH_METRES } from '../utils/nearestStop';

export interface StartControls {
  /** Null when no stop is near, and undefined while that is not known. */
  stop: CheckInStop | null | undefined;
  methods: PaymentMethod[] | undefined;
  holdsMonthlyTicket: boolean;
  checkIn: TripAction;
  onOpenMethods: () => void;
}

interface StartTripProps extends StartControls {
  hasAlways: boolean;
  onAllowAlways: () => void;
}

function describeStop(stop: StartControls['stop']): string {
  if (stop === undefined) return 'The one nearest to you';
  if (stop === null) return `None within ${formatDistance(STOP_REACH_METRES)}`;

  return dotted(stop.name, !stop.inArea && 'outside the tariff area');
}

export function StartTrip(props: StartTripProps): ReactElement {
  const { stop, methods, holdsMonthlyTicket, hasAlways, checkIn } = props;

  return (
    <>
      <List>
        <View style={styles.intro}>
          <Text variant="title" role="heading">
            Just get on and ride
          </Text>
          <Text color="textSecondary">
            Check in before you board, and Halto notices when you get off. You pay the cheapest fare
            for the day, and never more than a day ticket.
          </Text>
        </View>
        <ListRow icon={MapPin} title="Start stop" subtitle={describeStop(stop)} />
        <ListRow
          icon={LocateFixed}
          title="Location"
          subtitle={hasAlways ? 'Always allowed' : 'Needs to be set to “Always”'}
          onPress={hasAlways ? undefined : props.onAllowAlways}
        />
        <PaymentMethodRow
          methods={methods}
          whenNone="None. Add one to check in."
          onPress={props.onOpenMethods}
        />
      </List>

      {holdsMonthlyTicket && (
        <Banner
          tone="primary"
          message="Your monthly ticket covers your trips, so they cost nothing."
        />
      )}
      <ErrorBanner error={checkIn.error} />
      <Button label="Check in" busy={checkIn.pending} onPress={() => checkIn.run()} />
    </>
  );
}
