import { DEFAULT_PREFERENCES, preferencesApi, type Preferences } from '@halto/contract';
import { call, createSender, queueCall } from '../../../api';
import { createStoredStore, usePreferences } from '../../../store';

/** Null where a change went unanswered, so nobody knows what the account holds. */
type Agreed = { [Name in keyof Preferences]?: Preferences[Name] | null };

/** Version 1 had these preferences, and left out those whose change went unanswered. */
const UNANSWERED_IN_VERSION_1: Agreed = {
  modes: null,
  bikeCarriage: null,
  stepFree: null,
  walkSpeed: null,
  maxTransfers: null,
  signalVoice: null,
  signalVibrate: null,
  signalSound: null,
};

/**
 * The choices that phone and account last had in common. Whatever differs from them was changed on
 * this phone.
 */
const useAgreed = createStoredStore<{ agreed: Agreed }>({
  name: 'agreedPreferences',
  version: 2,
  migrate: stored => ({
    agreed: { ...UNANSWERED_IN_VERSION_1, ...(stored as { agreed: Agreed }).agreed },
  }),
  initial: { agreed: DEFAULT_PREFERENCES },
  owner: 'account',
  beforeWipe({ agreed }) {
    const body = changesSince(agreed);
    return Object.keys(body).length > 0 && queueCall(preferencesApi.change, { body });
  },
});

/** A preference that is newer than `known` counts from its default. */
function changesSince(known: Agreed): Partial<Preferences> {
  const earlier = { ...DEFAULT_PREFERENCES, ...known };
  const changed = Object.entries(usePreferences.getState()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(earlier[name as keyof Preferences]),
  );
  return Object.fromEntries(changed);
}

export function hasUnsentChanges(): boolean {
  return Object.keys(changesSince(useAgreed.getState().agreed)).length > 0;
}

export function useUnsentCount(): number {
  const { agreed } = useAgreed();
  return usePreferences(() => Object.keys(changesSince(agreed)).length);
}

async function send(changes: Partial<Preferences>): Promise<Preferences> {
  const unanswered = Object.fromEntries(Object.keys(changes).map(name => [name, null]));
  await useAgreed.setState(({ agreed }) => ({ agreed: { ...agreed, ...unanswered } }));

  return (await call(preferencesApi.change, { body: changes })).preferences;
}

/** Sends what was changed on this phone, and takes over everything else from the account. */
async function syncPreferences(): Promise<void> {
  const { preferences: stored } = await call(preferencesApi.read);

  const own = usePreferences.getState();
  const changes = stored ? changesSince(useAgreed.getState().agreed) : own;
  // A server that does not know a preference yet leaves it as the phone has it.
  const agreed = { ...own, ...(stored && !hasUnsentChanges() ? stored : await send(changes)) };

  const changedMeanwhile = changesSince(own);
  await Promise.all([
    usePreferences.setState({ ...agreed, ...changedMeanwhile }),
    useAgreed.setState({ agreed }),
  ]);
  if (hasUnsentChanges()) await syncPreferences();
}

export const preferencesSender = createSender(syncPreferences);
