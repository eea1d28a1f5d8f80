import type { CarBooking } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button, EmptyState, List, ListRow, Screen, Text } from '../../../components/ui';
import { dotted } from '../../../utils';
import { PART_NAMES } from '../utils/problemWords';

interface KnownDamageScreenViewProps {
  booking: CarBooking;
  onReport: () => void;
  onBack: () => void;
}

export function KnownDamageScreenView({
  booking,
  onReport,
  onBack,
}: KnownDamageScreenViewProps): ReactElement {
  const { car, plate, operator, damages } = booking;

  return (
    <Screen
      title="Known damage"
      subtitle={dotted(car.name, plate)}
      onBack={onBack}
      footer={<Button label="Report new damage" onPress={onReport} />}
    >
      {damages?.length ? (
        <>
          <Text>{`${operator} knows of this already. Walk round the car before you drive off, and report anything else.`}</Text>
          <List>
            {damages.map(({ part, description }, index) => (
              <ListRow
                key={index}
                title={PART_NAMES[part]}
                subtitle={<Text variant="caption">{description}</Text>}
              />
            ))}
          </List>
        </>
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={`${operator} knows of no damage`}
          message="Walk round the car before you drive off, and report any that you find."
        />
      )}
    </Screen>
  );
}
