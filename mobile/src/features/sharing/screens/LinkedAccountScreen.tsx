import { isCarBookingUnderWay, isOpenCarBooking } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction } from '../../../api';
import { confirm } from '../../../components/ui';
import { now } from '../../../store';
import { useLinkFlow } from '../hooks/useLinkFlow';
import { useBookings } from '../services/bookings';
import { unlink, useLink, useOperator } from '../services/links';
import { unlinkQuestion } from '../utils/questions';
import { LinkedAccountScreenView } from './LinkedAccountScreen.view';

export function LinkedAccountScreen(): ReactElement {
  const openLinkFlow = useLinkFlow();
  const operator = useOperator().data;
  const bookings = useBookings().data ?? [];
  const unlinking = useAction(unlink);

  async function confirmAndUnlink(): Promise<void> {
    const open = bookings.filter(booking => isOpenCarBooking(booking, now()));
    if (operator && (await confirm(unlinkQuestion(operator.name, open.length))))
      unlinking.run(operator);
  }

  return (
    <LinkedAccountScreenView
      link={useLink(operator)}
      isNeeded={bookings.some(booking => isCarBookingUnderWay(booking, now()))}
      unlinking={unlinking}
      onLink={() => openLinkFlow()}
      onUnlink={confirmAndUnlink}
    />
  );
}
