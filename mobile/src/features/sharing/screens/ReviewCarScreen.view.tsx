import { t } from '@halto/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '../../../components/common';
import {
  Banner,
  Button,
  Card,
  Icon,
  KeyValueRow,
  List,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { dotted, formatDayTime, formatMoney } from '../../../utils';
import { useNow, useOpenPage } from '../../../hooks';
import { BusyStrip } from '../components/BusyStrip';
import { CarHeading } from '../components/CarHeading';
import { DistanceChoice } from '../components/review/DistanceChoice';
import { ReviewFooter } from '../components/review/ReviewFooter';
import type { Review } from '../hooks/useReview';
import { describeCar, describeRental } from '../utils/carWords';
import type { CarDraft } from '../utils/draft';
import {
  costOf,
  describeCancellation,
  describeCostLine,
  formatEstimate,
} from '../utils/priceWords';
import { styles } from './ReviewCarScreen.styles';

interface ReviewCarScreenViewProps {
  review: Review;
  onDistance: (km: number) => void;
  onChooseAgain: () => void;
}

function Costs({ draft }: { draft: CarDraft }): ReactElement {
  const { currency } = draft.price;

  return (
    <List>
      {costOf(draft).lines.map((line, index) => (
        <KeyValueRow
          key={index}
          label={describeCostLine(line, currency)}
          value={formatMoney(line.cents, currency)}
        />
      ))}
      <KeyValueRow label={t('sharing.review.estimate')} value={formatEstimate(draft)} strong />
    </List>
  );
}

function Terms({ draft }: { draft: CarDraft }): ReactElement {
  const openPage = useOpenPage();
  const { name, cancellation, termsUrl } = draft.operator;
  const cancelling = describeCancellation({ ...draft, operator: name, cancellation }, useNow());

  const terms = [
    { icon: CalendarX, text: cancelling },
    { icon: FileText, text: t('sharing.review.billing', { operator: name }) },
    { icon: MapPin, text: t('sharing.review.returnTo', { station: draft.station.name }) },
  ];

  return (
    <View style={styles.terms}>
      {terms.map(({ icon, text }) => (
        <Row key={text} style={styles.term}>
          <Icon source={icon} size={16} />
          <Text variant="caption" style={styles.termText}>
            {text}
          </Text>
        </Row>
      ))}
      {termsUrl ? (
        <Button
          label={t('sharing.review.terms', { operator: name })}
          variant="link"
          onPress={() => openPage(termsUrl)}
          style={styles.termsLink}
        />
      ) : null}
    </View>
  );
}

export function ReviewCarScreenView(props: ReviewCarScreenViewProps): ReactElement {
  const { review, onDistance, onChooseAgain } = props;
  const { draft, overlapping } = review;

  return (
    <Screen
      title={t('sharing.review.title')}
      subtitle={dotted(
        draft.operator.name,
        t('sharing.review.about', { price: formatEstimate(draft) }),
      )}
      footer={<ReviewFooter review={review} onChooseAgain={onChooseAgain} />}
    >
      {overlapping && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('sharing.review.secondCar')}
          message={t('sharing.review.secondCarText', { rental: describeRental(overlapping) })}
        />
      )}
      <Card>
        <CarHeading name={draft.car.name} details={describeCar(draft.car)} />
        {draft.busyTimes && <BusyStrip times={draft} busyTimes={draft.busyTimes} />}
      </Card>
      <List>
        <KeyValueRow label={t('sharing.label.pickUp')} value={formatDayTime(draft.pickUpAt)} />
        <KeyValueRow label={t('sharing.label.return')} value={formatDayTime(draft.returnAt)} />
        <KeyValueRow label={t('sharing.label.station')} value={draft.station.name} />
      </List>
      <DistanceChoice km={draft.distanceKm} onChange={onDistance} />
      <Costs draft={draft} />
      <Terms draft={draft} />
      <LegalLinks />
    </Screen>
  );
}
