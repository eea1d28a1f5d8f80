import {
  allowedPickUps,
  isSameTimes,
  rentalMinutes,
  returnTimeProblem,
  t,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, Row } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { formatDuration } from '../../../../utils';
import { movedTo } from '../../utils/draft';

function usualLengths(): { value: number; label: string }[] {
  const hours = [60, 120, 240].map(value => ({ value, label: formatDuration(value) }));
  return [...hours, { value: 1440, label: t('sharing.station.oneDay') }];
}

interface QuickTimesProps {
  times: RentalTimes;
  limits: RentalLimits;
  onChange: (times: RentalTimes) => void;
}

/** The usual rentals in one tap, where the pickers take several. */
export function QuickTimes({ times, limits, onChange }: QuickTimesProps): ReactElement {
  const atOnce = movedTo(allowedPickUps(limits, useNow()).earliest, times);
  const lasting = (minutes: number): RentalTimes => ({
    pickUpAt: times.pickUpAt,
    returnAt: addMinutes(times.pickUpAt, minutes).toISOString(),
  });

  return (
    <Row spread wrap>
      <Chip
        label={t('sharing.station.now')}
        aria-label={t('sharing.station.nowSpoken')}
        selected={isSameTimes(times, atOnce)}
        onPress={() => onChange(atOnce)}
      />
      <ChipGroup
        label={t('sharing.station.length')}
        options={usualLengths().filter(({ value }) => !returnTimeProblem(lasting(value), limits))}
        value={rentalMinutes(times)}
        onChange={minutes => onChange(lasting(minutes))}
      />
    </Row>
  );
}
