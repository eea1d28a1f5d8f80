import { t, type CarBooking, type Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { adviseOnReturn } from '../../utils/rentalDay';

const TONES = { later: 'primary', soon: 'warning', tooLate: 'danger' } as const;

interface ReturnBannerProps {
  booking: CarBooking;
  drive: Leg;
  onExtend: (minutes: number) => void;
}

export function ReturnBanner({ booking, drive, onExtend }: ReturnBannerProps): ReactElement {
  const { urgency, title, message, minutesShort } = adviseOnReturn(booking, drive, useNow());

  return (
    <Banner tone={TONES[urgency]} title={title} message={message}>
      {minutesShort > 0 && booking.linked && (
        <Button
          label={t('sharing.wayBack.extend')}
          variant="secondary"
          compact
          onPress={() => onExtend(minutesShort)}
        />
      )}
    </Banner>
  );
}
