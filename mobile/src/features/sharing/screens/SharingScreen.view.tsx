import { isOpenCarBooking, t, type CarBooking, type NearbyStation } from '@halto/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { SavedCopyNotice } from '../../../components/common/SavedCopyNotice';
import { Banner, Button, List, ListRow, Row, Screen, Section } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { BookingRow } from '../components/booking/BookingRow';
import { StationList } from '../components/StationList';
import type { NearbyStations } from '../hooks/useNearbyStations';
import { isStillAhead, type SavedDraft } from '../services/drafts';
import { describeRental } from '../utils/carWords';
import type { CarDraft } from '../utils/draft';
import { groupBookings } from '../utils/bookingStatus';
import { styles } from './SharingScreen.styles';

interface SharingScreenViewProps {
  drafts: SavedDraft[];
  bookings: Remote<CarBooking[]>;
  nearby: NearbyStations;
  /** Given where cars can be booked. */
  onFindCar?: () => void;
  onLink: () => void;
  onResume: (draft: CarDraft) => void;
  onDiscard: (draft: CarDraft) => void;
  onOpenBooking: (booking: CarBooking) => void;
  onOpenPast: () => void;
  onOpenStation: (station: NearbyStation) => void;
  /** Given while the rider is not signed in. */
  onSignIn?: () => void;
}

function UnfinishedBooking({
  saved: { draft, unanswered },
  onResume,
  onDiscard,
}: SharingScreenViewProps & { saved: SavedDraft }): ReactElement {
  return (
    <Banner
      tone={unanswered ? 'warning' : 'primary'}
      icon={unanswered ? Hourglass : CarFront}
      title={unanswered ? t('sharing.list.unanswered') : t('sharing.list.unfinished')}
      message={describeRental(draft)}
    >
      <Row>
        <Button
          label={t('sharing.list.finish')}
          variant="secondary"
          compact
          onPress={() => onResume(draft)}
          style={styles.resume}
        />
        <Button label={t('sharing.list.discard')} variant="link" onPress={() => onDiscard(draft)} />
      </Row>
    </Banner>
  );
}

function Bookings(props: SharingScreenViewProps): ReactElement | null {
  const { bookings, onOpenBooking, onOpenPast, onLink, onSignIn } = props;
  const now = useNow();
  const drafts = props.drafts.filter(saved => isStillAhead(saved, now));
  const { current, past } = groupBookings(bookings.data ?? [], now);
  const unchecked = current.find(booking => !booking.linked && isOpenCarBooking(booking, now));

  const hasBookings = current.length + past.length > 0;
  if (!hasBookings && drafts.length === 0) return null;

  return (
    <Section title={t('sharing.list.title')}>
      {current.length > 0 && (
        <SavedCopyNotice
          error={bookings.error}
          onSignIn={onSignIn}
          message={t('sharing.list.saved')}
        />
      )}
      {unchecked && (
        <Banner
          tone="warning"
          icon={Unlink}
          message={t('sharing.list.unchecked', { operator: unchecked.operator })}
        >
          <Button label={t('sharing.link.again')} variant="secondary" compact onPress={onLink} />
        </Banner>
      )}
      {drafts.map(saved => (
        <UnfinishedBooking key={saved.key} {...props} saved={saved} />
      ))}
      {hasBookings && (
        <List>
          {current.map(booking => (
            <BookingRow key={booking.id} booking={booking} now={now} onOpen={onOpenBooking} />
          ))}
          {past.length > 0 && (
            <ListRow
              icon={History}
              title={t('sharing.past.title')}
              trailing={String(past.length)}
              onPress={onOpenPast}
            />
          )}
        </List>
      )}
    </Section>
  );
}

export function SharingScreenView(props: SharingScreenViewProps): ReactElement {
  return (
    <Screen title={t('sharing.title')}>
      {props.onFindCar && (
        <Button label={t('sharing.find.title')} icon={Search} onPress={props.onFindCar} />
      )}
      <Bookings {...props} />
      <StationList {...props.nearby} onOpen={props.onOpenStation} />
    </Screen>
  );
}
