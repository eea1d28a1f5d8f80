import { t, type Place, type Run } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { Notices, QueryState } from '../../../components/common';
import { Banner, Screen } from '../../../components/ui';
import { useIsCurrent, useNow } from '../../../hooks';
import { describeService, dotted, formatDelay, formatLine, otherDay } from '../../../utils';
import { RunCalls } from '../components/RunCalls';
import { RunMap } from '../components/RunMap';
import type { RunPart } from '../routes';
import { currentDelay, spanOf } from '../utils/runCalls';

interface RunScreenViewProps {
  ride: RunPart;
  run: Remote<Run>;
  onOpenStop: (stop: Place) => void;
}

/** A delay stands until there is other news, but only current data can say "on time". */
function timingOf(run: Run, now: Date, isCurrent: boolean): string | null {
  if (run.cancelled) return null;

  const delay = currentDelay(run, now);
  if (delay === null) return t('departures.timetable');
  return delay !== 0 || isCurrent ? formatDelay(delay) : null;
}

export function RunScreenView({ ride, run, onOpenStop }: RunScreenViewProps): ReactElement {
  const { data } = run;
  const now = useNow();
  const asOf = data?.liveAt ?? run.updatedAt;
  const isCurrent = useIsCurrent(run, asOf);
  const line = formatLine(ride);

  return (
    <Screen
      title={describeService(ride)}
      subtitle={dotted(
        otherDay(ride.plannedDep, now),
        data?.operator,
        data && timingOf(data, now, isCurrent),
      )}
      hero={data && <RunMap run={data} {...spanOf(data, ride)} />}
    >
      <QueryState query={run} asOf={asOf}>
        {found => (
          <>
            {found.cancelled && (
              <Banner
                tone="danger"
                icon={CircleAlert}
                title={t('journey.cancelled.line', { line })}
              />
            )}
            <Notices notices={found.notices} />
            <RunCalls
              run={found}
              {...spanOf(found, ride)}
              now={now}
              isCurrent={isCurrent}
              onOpenStop={onOpenStop}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
