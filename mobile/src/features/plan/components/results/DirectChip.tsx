import { t, type Journey } from '@halto/contract';
import type { ReactElement } from 'react';
import { modeIcon } from '../../../../components/common';
import { Chip } from '../../../../components/ui';
import { aloud, dotted, formatAmount, formatDuration, streetMode } from '../../../../utils';

/** "1 h 50", since a chip has no room for a second unit. */
function formatBriefly(minutes: number): string {
  if (minutes < 60 || minutes % 60 === 0) return formatDuration(minutes);
  return `${formatAmount(Math.floor(minutes / 60), 'hours')} ${minutes % 60}`;
}

interface DirectChipProps {
  journey: Journey;
  carCost?: string | null;
  onOpen: (journey: Journey) => void;
}

/** A way to go that needs no timetable. */
export function DirectChip({ journey, carCost, onOpen }: DirectChipProps): ReactElement {
  const mainLeg = journey.legs.find(leg => leg.mode !== 'walk') ?? journey.legs[0];

  const cost = mainLeg.mode === 'carshare' && carCost;

  return (
    <Chip
      icon={modeIcon(mainLeg)}
      label={dotted(formatBriefly(journey.durationMin), cost)}
      aria-label={aloud(() => [
        t(`plan.results.direct.${streetMode(mainLeg)}`),
        formatDuration(journey.durationMin),
        cost && t('plan.results.carCost', { cost }),
      ])}
      onPress={() => onOpen(journey)}
    />
  );
}
