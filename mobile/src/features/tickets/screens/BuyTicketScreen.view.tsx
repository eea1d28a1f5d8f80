import { isRide, t, type Journey, type TicketOffer } from '@halto/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { LegalLinks, QueryState } from '../../../components/common';
import { Banner, Button, EmptyState, List, Screen, Stepper } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { dotted, formatMoney, formatZones } from '../../../utils';
import {
  PaymentFailure,
  PaymentWaiting,
  SalesUnavailable,
  type PaymentState,
} from '../../payments';
import { ProductList } from '../components/ProductList';
import { EndsEarlyWarning, ValiditySection } from '../components/ValiditySection';
import { nearestPrice, completeChoice, type Choice, type PartialChoice } from '../utils/choice';

interface BuyTicketScreenViewProps {
  offer: Remote<TicketOffer> | 'notOnSale' | 'outsideTariff';
  journey: Journey;
  /** The name of a ticket that the rider already holds for this journey. */
  coveredBy: string | null;
  picked: PartialChoice;
  payment: PaymentState;
  /** A ticket is paid, and the server has yet to issue it. */
  isWaiting: boolean;
  onChange: (picked: PartialChoice) => void;
  /** Left out once this order is paid. */
  onPay?: (choice: Choice) => void;
}

function describeRides({ legs }: Journey): string {
  const rides = legs.filter(isRide);
  return t('common.fromTo', { from: rides[0].from.name, to: rides[rides.length - 1].to.name });
}

function NoOffer({ offer }: Pick<BuyTicketScreenViewProps, 'offer'>): ReactElement {
  if (offer === 'notOnSale') return <SalesUnavailable />;
  if (offer !== 'outsideTariff') return <QueryState query={offer} />;

  return (
    <EmptyState
      icon={MapPinOff}
      tone="neutral"
      title={t('plan.noTicket')}
      message={t('tickets.buy.outsideTariff')}
    />
  );
}

function JourneyNotices({ journey, coveredBy }: BuyTicketScreenViewProps): ReactElement {
  return (
    <>
      {coveredBy ? (
        <Banner
          tone="good"
          icon={TicketCheck}
          title={t('tickets.buy.covered.title')}
          message={t('tickets.buy.covered.message', { product: coveredBy })}
        />
      ) : null}
      {journey.cancelled && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('tickets.buy.cancelled.title')}
          message={t('tickets.buy.cancelled.message')}
        />
      )}
    </>
  );
}

export function BuyTicketScreenView(props: BuyTicketScreenViewProps): ReactElement {
  const { journey, picked, payment, isWaiting, onChange, onPay } = props;
  const now = useNow();

  const offer = typeof props.offer === 'string' ? undefined : props.offer.data;
  if (!offer) {
    return (
      <Screen title={t('tickets.buy.title')}>
        <NoOffer offer={props.offer} />
      </Screen>
    );
  }

  const choice = completeChoice(offer, picked, now);
  const footer = (
    <>
      {isWaiting && <PaymentWaiting />}
      <EndsEarlyWarning offer={offer} choice={choice} />
      <PaymentFailure payment={payment} />
      <Button
        label={t('tickets.buy.pay', { price: formatMoney(choice.priceCents, offer.currency) })}
        busy={payment.pending}
        disabled={!onPay}
        onPress={() => onPay?.(choice)}
      />
    </>
  );

  return (
    <Screen
      title={t('tickets.buy.title')}
      subtitle={dotted(describeRides(journey), formatZones(offer))}
      footer={footer}
    >
      <JourneyNotices {...props} />
      <ProductList
        offer={offer}
        chosen={choice.product}
        passengers={picked.passengers}
        onChoose={productCode => onChange({ productCode })}
      />
      <List>
        <Stepper
          icon={Users}
          title={t('tickets.buy.passengers')}
          unit="passengers"
          value={choice.passengers}
          min={nearestPrice(choice.product).passengers}
          max={nearestPrice(choice.product, Infinity).passengers}
          onChange={passengers => onChange({ passengers })}
        />
      </List>
      <ValiditySection choice={choice} onChoose={start => onChange({ start })} />
      <LegalLinks />
    </Screen>
  );
}
