import type { Journey, Mode } from '@halto/contract';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../../components/common';
import { Chip } from '../../../../components/ui';
import { dotted, formatDuration, spoken } from '../../../../utils';

const NAMES: Partial<Record<Mode, string>> = {
  walk: 'Walk all the way',
  bike: 'Cycle all the way',
  carshare: 'Drive a shared car',
};

interface DirectChipProps {
  journey: Journey;
  carCost?: string | null;
  onOpen: (journey: Journey) => void;
}

/** A way to go that needs no timetable. */
export function DirectChip({ journey, carCost, onOpen }: DirectChipProps): ReactElement {
  const mainLeg = journey.legs.find(leg => leg.mode !== 'walk') ?? journey.legs[0];
  const duration = formatDuration(journey.durationMin);
  const cost = mainLeg.mode === 'carshare' && carCost;

  return (
    <Chip
      icon={modeIcon(mainLeg)}
      label={dotted(journey.durationMin > 60 ? duration.replace(' min', '') : duration, cost)}
      aria-label={spoken(NAMES[mainLeg.mode], duration, cost && `about ${cost} there and back`)}
      onPress={() => onOpen(journey)}
    />
  );
}
