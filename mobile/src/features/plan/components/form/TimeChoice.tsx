import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../../components/ui';
import { useDevice } from '../../../../device';
import { now, regionTimeZone, type PlanTime } from '../../../../store';

const OPTIONS = [
  { value: 'now', label: 'Now' },
  { value: 'depart', label: 'Depart at' },
  { value: 'arrive', label: 'Arrive by' },
  { value: 'last', label: 'Last one tonight' },
] as const;

type TimeMode = (typeof OPTIONS)[number]['value'];

function modeOf({ at, arriveBy, lastTonight }: PlanTime): TimeMode {
  if (lastTonight) return 'last';
  if (!at) return 'now';
  return arriveBy ? 'arrive' : 'depart';
}

interface TimeChoiceProps {
  time: PlanTime;
  onChange: (time: PlanTime) => void;
}

export function TimeChoice({ time, onChange }: TimeChoiceProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const [picking, setPicking] = useState<{ from: Date; arriveBy: boolean } | null>(null);

  function choose(mode: TimeMode): void {
    if (mode === 'now') onChange({});
    else if (mode === 'last') onChange({ lastTonight: true });
    else setPicking({ from: time.at ? new Date(time.at) : now(), arriveBy: mode === 'arrive' });
  }

  return (
    <>
      <ChipGroup label="When" options={OPTIONS} value={modeOf(time)} onChange={choose} />
      {picking && (
        <DateTimePicker
          title={picking.arriveBy ? 'Arrive by' : 'Depart at'}
          value={picking.from}
          timeZone={regionTimeZone()}
          onPick={picked => onChange({ at: picked.toISOString(), arriveBy: picking.arriveBy })}
          onCancel={() => setPicking(null)}
        />
      )}
    </>
  );
}
