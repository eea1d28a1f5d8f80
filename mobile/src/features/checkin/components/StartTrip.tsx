import { t, type CheckInStop, type PaymentMethod } from '@halto/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../../../api';
import { ErrorBanner, LegalLinks } from '../../../components/common';
import { Banner, Button, List, ListRow, Text } from '../../../components/ui';
import { dotted, formatDistance } from '../../../utils';
import { PaymentMethodRow } from '../../payments';
import { styles } from '../screens/CheckInPanel.styles';
import { STOP_REACH_METRES } from '../utils/nearestStop';

export interface StartControls {
  /** Null when no stop is near, and undefined while that is not known. */
  stop: CheckInStop | null | undefined;
  methods: PaymentMethod[] | undefined;
  holdsMonthlyTicket: boolean;
  checkIn: Action;
  onOpenMethods: () => void;
}

interface StartTripProps extends StartControls {
  hasAlways: boolean;
  onAllowAlways: () => void;
}

function describeStop(stop: StartControls['stop']): string {
  if (stop === undefined) return t('checkIn.start.nearestStop');
  if (stop === null)
    return t('checkIn.start.noStop', { distance: formatDistance(STOP_REACH_METRES) });

  return dotted(stop.name, !stop.inArea && t('checkIn.start.outsideArea'));
}

export function StartTrip(props: StartTripProps): ReactElement {
  const { stop, methods, holdsMonthlyTicket, hasAlways, checkIn } = props;

  return (
    <>
      <List>
        <View style={styles.intro}>
          <Text variant="title" role="heading">
            {t('checkIn.start.title')}
          </Text>
          <Text color="textSecondary">{t('checkIn.start.introduction')}</Text>
        </View>
        <ListRow icon={MapPin} title={t('checkIn.start.stop')} subtitle={describeStop(stop)} />
        <ListRow
          icon={LocateFixed}
          title={t('checkIn.start.location')}
          subtitle={hasAlways ? t('checkIn.start.hasAlways') : t('checkIn.start.needsAlways')}
          onPress={hasAlways ? undefined : props.onAllowAlways}
        />
        <PaymentMethodRow
          methods={methods}
          whenNone={t('checkIn.start.noMethod')}
          onPress={props.onOpenMethods}
        />
      </List>

      {holdsMonthlyTicket && <Banner tone="primary" message={t('checkIn.start.monthlyTicket')} />}
      <ErrorBanner error={checkIn.error} />
      <Button
        label={t('checkIn.start.checkIn')}
        busy={checkIn.pending}
        onPress={() => checkIn.run()}
      />
      <LegalLinks />
    </>
  );
}
