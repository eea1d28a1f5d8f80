import type { Journey, Mode } from '@halto/contract';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../../components/common';
import { Chip } from '../../../../components/ui';
import { formatDuration, spoken } from '../../../../utils';

const NAMES: Partial<Record<Mode, string>> = {
  walk: 'Walk all the way',
  bike: 'Cycle all the way',
  carshare: 'Drive a shared car',
};

interface DirectChipProps {
  journey: Journey;
  onOpen: (journey: Journey) => void;
}

/** A way to go that needs no timetable. */
export function DirectChip({ journey, onOpen }: DirectChipProps): ReactElement {
  const mainLeg = journey.legs.find(leg => leg.mode !== 'walk') ?? journey.legs[0];
  const duration = formatDuration(journey.durationMin);

  return (
    <Chip
      icon={modeIcon(mainLeg)}
      label={journey.durationMin > 60 ? duration.replace(' min', '') : duration}
      aria-label={spoken(NAMES[mainLeg.mode], duration)}
      onPress={() => onOpen(journey)}
    />
  );
}
