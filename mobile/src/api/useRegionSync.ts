import { regionApi, type Region } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { rememberRegion } from '../store/region';
import { call } from './client';
import { queryKeyOf } from './queryClient';

const LONGEST_TRIP_MS = 20_000;

async function readRegion(): Promise<Region> {
  const askedAt = Date.now();
  const region = await call(regionApi.read);
  // An answer that waited while the app was suspended would set the clock back.
  if (Date.now() - askedAt > LONGEST_TRIP_MS) return readRegion();

  rememberRegion(region);
  return region;
}

/** Reads the region, and with it the server's clock, whenever the app comes to the front. */
export function useRegionSync(): void {
  useQuery({
    queryKey: queryKeyOf(regionApi.read),
    queryFn: readRegion,
    staleTime: 0,
    notifyOnChangeProps: [],
  });
}
