import { t, type CarBooking, type CarInstruction } from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Card, Chip, Row, Summary, Text } from '../../../../components/ui';
import { useOpenPage } from '../../../../hooks';
import { aloud } from '../../../../utils';

function Instruction({ instruction }: { instruction: CarInstruction }): ReactElement {
  const openPage = useOpenPage();

  switch (instruction.kind) {
    case 'text':
      return <Text selectable>{instruction.text}</Text>;
    case 'code':
      // Spelt out, or a screen reader would say "four thousand eight hundred".
      return (
        <Summary
          standalone
          sentence={aloud(() => [instruction.label, [...instruction.code].join(' ')])}
        >
          <Row spread wrap>
            <Text>{instruction.label}</Text>
            <Text variant="title" tabular>
              {instruction.code}
            </Text>
          </Row>
        </Summary>
      );
    case 'link': {
      const [, , host] = instruction.url.split('/');
      return (
        <Row>
          <Chip
            label={t('sharing.booking.openHost', { host })}
            icon={ExternalLink}
            onPress={() => openPage(instruction.url)}
          />
        </Row>
      );
    }
  }
}

export function Instructions({ booking }: { booking: CarBooking }): ReactElement | null {
  if (booking.instructions.length === 0) return null;

  return (
    <Card>
      <Text variant="captionStrong" role="heading">
        {t('sharing.booking.instructions', { operator: booking.operator })}
      </Text>
      {booking.instructions.map((instruction, index) => (
        <Instruction key={index} instruction={instruction} />
      ))}
    </Card>
  );
}
