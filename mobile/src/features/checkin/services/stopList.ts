import { checkInApi, type CheckInStop } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { call, queryKeyOf } from '../../../api';
import { queryClient } from '../../../api/queryClient';
import { createStoredStore } from '../../../store';

/** Kept on the phone, so that finding a stop needs no signal and sends no position. */
const useStopList = createStoredStore<{ version?: string; stops: CheckInStop[] }>({
  name: 'checkInStops',
  version: 1,
  initial: { stops: [] },
  owner: 'phone',
});

const query = {
  queryKey: queryKeyOf(checkInApi.stops),
  async queryFn(): Promise<true> {
    const knownVersion = useStopList.getState().version;
    const { version, stops } = await call(checkInApi.stops, { query: { knownVersion } });

    if (stops) await useStopList.setState({ version, stops });
    return true;
  },
};

export function knownStops(): CheckInStop[] {
  return useStopList.getState().stops;
}

export async function updateStops(): Promise<void> {
  await queryClient.fetchQuery(query);
}

export function useStops(isWanted: boolean): CheckInStop[] {
  useQuery({ ...query, enabled: isWanted, notifyOnChangeProps: [] });
  return useStopList(state => state.stops);
}
