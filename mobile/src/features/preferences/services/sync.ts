import { DEFAULT_PREFERENCES, preferencesApi, type Preferences } from '@halto/contract';
import { call } from '../../../api';
import { createStoredStore, usePreferences } from '../../../store';

/**
 * The choices that phone and account last had in common. Whatever differs from them was changed on
 * this phone. They outlast a sign-out, so that old choices do not overwrite the account's later.
 */
const useAgreed = createStoredStore<{ agreed: Partial<Preferences> }>({
  name: 'agreedPreferences',
  version: 1,
  initial: { agreed: DEFAULT_PREFERENCES },
  owner: 'phone',
});

function changesSince(earlier: Partial<Preferences>): Partial<Preferences> {
  const changed = Object.entries(usePreferences.getState()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(earlier[name as keyof Preferences]),
  );
  return Object.fromEntries(changed);
}

export function hasUnsentChanges(): boolean {
  return Object.keys(changesSince(useAgreed.getState().agreed)).length > 0;
}

async function send(changes: Partial<Preferences>): Promise<Preferences> {
  // If the answer is lost, nobody knows what the account holds of these, so they stay unsent.
  const certain = Object.entries(useAgreed.getState().agreed).filter(
    ([name]) => !(name in changes),
  );
  await useAgreed.setState({ agreed: Object.fromEntries(certain) });

  return (await call(preferencesApi.change, { body: changes })).preferences;
}

/** Sends what was changed on this phone, and takes over everything else from the account. */
export async function syncPreferences(): Promise<true> {
  const { preferences: stored } = await call(preferencesApi.read);

  const own = usePreferences.getState();
  const changes = stored ? changesSince(useAgreed.getState().agreed) : own;
  const agreed = stored && !hasUnsentChanges() ? stored : await send(changes);

  const changedMeanwhile = changesSince(own);
  await Promise.all([
    usePreferences.setState({ ...agreed, ...changedMeanwhile }),
    useAgreed.setState({ agreed }),
  ]);
  return hasUnsentChanges() ? syncPreferences() : true;
}
