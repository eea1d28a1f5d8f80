import { formatInTimeZone } from 'date-fns-tz';
import { useState, type ReactElement } from 'react';
import { DEMO_TIME_ZONE } from '../../../demo-region/landmarks';
import type {
  SimulatorStatus,
  TrafficState,
  UpcomingRun,
} from '../../../server/realtime/controlTypes';
import { control, type DevInfo } from '../../control';
import { Choice, Section } from '../parts';
import { useAction, useControl } from '../useControl';

const REFRESH_MS = 5000;
const DELAY_STEPS = [1, 3, 10];

const states: Record<TrafficState, string> = {
  everyday: 'An ordinary day',
  punctual: 'All on time',
  down: 'Feed is down',
};

function describe({ plannedDep, line, direction, delayMinutes, cancelled }: UpcomingRun): string {
  const time = formatInTimeZone(plannedDep, DEMO_TIME_ZONE, 'HH:mm');
  const delay = delayMinutes > 0 ? ` +${delayMinutes}` : '';
  return `${time}${cancelled ? ' cancelled' : delay} · ${line} to ${direction}`;
}

function TrafficControls(): ReactElement | null {
  const [stopId, setStopId] = useState('marktplatz');
  const [tripId, setTripId] = useState('');
  const status = useControl<SimulatorStatus>('/live');
  const runs =
    useControl<{ runs: UpcomingRun[] }>(`/live/stops/${stopId}/runs`, REFRESH_MS)?.runs ?? [];
  const put = useAction(([path, body]: [string, object]) => control('PUT', path, body));
  if (!status) return null;

  const run = runs.find(candidate => candidate.tripId === tripId) ?? runs.at(0);
  const change = (changed: UpcomingRun, body: object): void => {
    setTripId(changed.tripId);
    put.mutate([`/live/runs/${changed.tripId}`, body]);
  };

  return (
    <Section title="Live times" folded error={put.error}>
      <Choice
        label="Traffic"
        value={status.state}
        options={states}
        onChange={state => put.mutate(['/live', { state }])}
      />
      <Choice
        label="Stop"
        value={stopId}
        options={Object.fromEntries(status.stops.map(({ id, name }) => [id, name]))}
        onChange={setStopId}
      />
      {run && (
        <>
          <Choice
            label="Run"
            value={run.tripId}
            options={Object.fromEntries(runs.map(option => [option.tripId, describe(option)]))}
            onChange={setTripId}
          />
          <div className="row">
            {DELAY_STEPS.map(minutes => (
              <button
                key={minutes}
                aria-label={`Delay by ${minutes} min`}
                disabled={put.isPending}
                onClick={() => change(run, { delayMinutes: run.delayMinutes + minutes })}
              >
                +{minutes}
              </button>
            ))}
            <button onClick={() => change(run, { cancelled: true })}>Cancel</button>
            <button onClick={() => change(run, { delayMinutes: 0 })}>On time</button>
          </div>
        </>
      )}
    </Section>
  );
}

/** Only the demo region has simulated live times. */
export function LiveSection(): ReactElement | null {
  return useControl<DevInfo>('/info')?.demo ? <TrafficControls /> : null;
}
