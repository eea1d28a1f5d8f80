import { t, type TicketOffer, type TicketOrder } from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, ChipGroup, KeyValueRow, List, Section, Text } from '../../../components/ui';
import { formatArrival, formatDayTime, formatTime } from '../../../utils';
import type { Choice } from '../utils/choice';

const STARTS = ['now', 'departure'] as const;

interface ValiditySectionProps {
  choice: Choice;
  onChoose: (start: TicketOrder['start']) => void;
}

export function ValiditySection({ choice, onChoose }: ValiditySectionProps): ReactElement {
  const starts = STARTS.map(value => ({ value, label: t(`tickets.validity.from.${value}`) }));

  return (
    <Section title={t('tickets.validity.title')}>
      {choice.hasDeparted ? (
        <Text variant="caption">{t('tickets.validity.departed')}</Text>
      ) : (
        <ChipGroup
          label={t('tickets.validity.start')}
          options={starts}
          value={choice.start}
          onChange={onChoose}
        />
      )}
      <List>
        <KeyValueRow label={t('tickets.validFrom')} value={formatDayTime(choice.validFrom)} />
        <KeyValueRow label={t('tickets.validUntil')} value={formatDayTime(choice.validUntil)} />
      </List>
    </Section>
  );
}

function OutlastedWarning({ validUntil, outlastedBy }: Choice): ReactElement | null {
  return (
    outlastedBy && (
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('tickets.validity.endsAt', { time: formatTime(validUntil) })}
        message={t('tickets.validity.outlasted', {
          product: outlastedBy.productName,
          time: formatTime(outlastedBy.validUntil),
        })}
      />
    )
  );
}

export function EndsEarlyWarning({
  offer,
  choice,
}: {
  offer: TicketOffer;
  choice: Choice;
}): ReactElement | null {
  if (!choice.endsBeforeArrival) return <OutlastedWarning {...choice} />;

  const canStartLater = choice.start === 'now' && !choice.hasDeparted;
  const advice = canStartLater
    ? t('tickets.validity.startLater')
    : t('tickets.validity.chooseLonger');

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('tickets.validity.endsBeforeArrival', {
        time: formatArrival(offer.arriveAt),
      })}
      message={advice}
    />
  );
}
