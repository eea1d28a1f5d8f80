import {
  allowedPickUps,
  rentalMinutes,
  returnTimeProblem,
  type RentalLimits,
  type RentalTimes,
} from '@halto/contract';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import { Chip, ChipGroup, Row } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { isSameTimes, movedTo } from '../../utils/draft';

const LENGTHS = [
  { value: 60, label: '1 h' },
  { value: 120, label: '2 h' },
  { value: 240, label: '4 h' },
  { value: 1440, label: '1 day' },
];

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
        label="Now"
        aria-label="Now: pick up at once"
        selected={isSameTimes(times, atOnce)}
        onPress={() => onChange(atOnce)}
      />
      <ChipGroup
        label="How long"
        options={LENGTHS.filter(({ value }) => !returnTimeProblem(lasting(value), limits))}
        value={rentalMinutes(times)}
        onChange={minutes => onChange(lasting(minutes))}
      />
    </Row>
  );
}
