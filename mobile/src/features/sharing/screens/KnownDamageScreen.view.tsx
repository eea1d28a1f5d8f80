import { t, type CarBooking } from '@halto/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Button, EmptyState, List, ListRow, Screen, Text } from '../../../components/ui';
import { dotted } from '../../../utils';

interface KnownDamageScreenViewProps {
  booking: CarBooking;
  onReport: () => void;
}

export function KnownDamageScreenView({
  booking,
  onReport,
}: KnownDamageScreenViewProps): ReactElement {
  const { car, plate, operator, damages } = booking;

  return (
    <Screen
      title={t('sharing.damage.title')}
      subtitle={dotted(car.name, plate)}
      footer={<Button label={t('sharing.damage.report')} onPress={onReport} />}
    >
      {damages?.length ? (
        <>
          <Text>{t('sharing.damage.intro', { operator })}</Text>
          <List>
            {damages.map(({ part, description }, index) => (
              <ListRow
                key={index}
                title={t(`sharing.damage.part.${part}`)}
                subtitle={<Text variant="caption">{description}</Text>}
              />
            ))}
          </List>
        </>
      ) : (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={t('sharing.damage.none', { operator })}
          message={t('sharing.damage.noneText')}
        />
      )}
    </Screen>
  );
}
