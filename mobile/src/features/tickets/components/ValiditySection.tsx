import { shownTime, type TicketOffer, type TicketOrder } from '@halto/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Banner, ChipGroup, KeyValueRow, List, Section, Text } from '../../../components/ui';
import { formatDayTime, formatTime } from '../../../utils';
import type { Choice } from '../utils/choice';

const STARTS = [
  { value: 'now', label: 'From now' },
  { value: 'departure', label: 'From departure' },
] as const;

interface ValiditySectionProps {
  choice: Choice;
  onChoose: (start: TicketOrder['start']) => void;
}

export function ValiditySection({ choice, onChoose }: ValiditySectionProps): ReactElement {
  return (
    <Section title="Validity">
      {choice.hasDeparted ? (
        <Text variant="caption">The departure time has passed, so the ticket starts now.</Text>
      ) : (
        <ChipGroup label="Start" options={STARTS} value={choice.start} onChange={onChoose} />
      )}
      <List>
        <KeyValueRow label="Valid from" value={formatDayTime(choice.validFrom)} />
        <KeyValueRow label="Valid until" value={formatDayTime(choice.validUntil)} />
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
        title={`This ticket ends at ${formatTime(validUntil)}`}
        message={`The ${outlastedBy.productName} lasts longer, until ${formatTime(outlastedBy.validUntil)}.`}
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
    ? 'Start it from the departure, or choose another ticket.'
    : 'Choose a ticket that lasts longer.';

  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={`This ticket ends before you arrive at ${formatTime(shownTime(offer.arriveAt, 'arrival'))}`}
      message={advice}
    />
  );
}
