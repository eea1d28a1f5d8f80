import { preferencesApi } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeyOf, recoveryInterval } from '../../../api';
import { usePreferences, useUser } from '../../../store';
import { hasUnsentChanges, syncPreferences } from '../services/sync';

/** Syncs at sign-in, after each change, and whenever the app or the signal comes back. */
export function PreferencesSync(): null {
  const isSignedIn = useUser() !== null;
  const preferences = usePreferences();

  const { refetch } = useQuery({
    queryKey: queryKeyOf(preferencesApi.read),
    queryFn: syncPreferences,
    enabled: isSignedIn,
    staleTime: 0,
    refetchInterval: ({ state }) => recoveryInterval(state.error),
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    // A sync that is under way picks the change up by itself.
    if (isSignedIn && hasUnsentChanges()) void refetch({ cancelRefetch: false });
  }, [preferences, isSignedIn, refetch]);

  return null;
}
