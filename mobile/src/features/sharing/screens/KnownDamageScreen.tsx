import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { useHeldBooking } from '../hooks/useBooking';
import { KnownDamageScreenView } from './KnownDamageScreen.view';

export function KnownDamageScreen({
  navigation,
  route,
}: ScreenProps<'KnownDamage'>): ReactElement | null {
  const { id } = route.params;
  const booking = useHeldBooking(id);
  if (!booking) return null;

  return (
    <KnownDamageScreenView
      booking={booking}
      onReport={() => navigation.replace('ReportProblem', { id, kind: 'damage' })}
    />
  );
}
