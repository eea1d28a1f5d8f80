import { t } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../../components/ui';
import { useDevice } from '../../../../device';
import { now, regionTimeZone, type PlanTime } from '../../../../store';

const MODES = ['now', 'depart', 'arrive', 'last'] as const;

type TimeMode = (typeof MODES)[number];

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
      <ChipGroup
        label={t('plan.form.when')}
        options={MODES.map(value => ({ value, label: t(`plan.time.${value}`) }))}
        value={modeOf(time)}
        onChange={choose}
      />
      {picking && (
        <DateTimePicker
          title={picking.arriveBy ? t('plan.time.arrive') : t('plan.time.depart')}
          value={picking.from}
          timeZone={regionTimeZone()}
          onPick={picked => onChange({ at: picked.toISOString(), arriveBy: picking.arriveBy })}
          onCancel={() => setPicking(null)}
        />
      )}
    </>
  );
}
