import { runsApi } from '@halto/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { REFRESH_MS } from '../hooks/useBoard';
import { RunScreenView } from './RunScreen.view';

export function RunScreen({ navigation, route }: ScreenProps<'Run'>): ReactElement {
  const { ride } = route.params;
  const request = ride.runId ? { params: { id: ride.runId } } : null;

  return (
    <RunScreenView
      ride={ride}
      run={useApiQuery(runsApi.read, request, { pollMs: REFRESH_MS })}
      onOpenStop={stop => navigation.push('Departures', { stop })}
    />
  );
}
