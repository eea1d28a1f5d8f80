import { DEFAULT_PREFERENCES, type Preferences } from '@halto/contract';
import { createStoredStore } from './storedStore';

export const usePreferences = createStoredStore<Preferences>({
  name: 'preferences',
  version: 1,
  initial: DEFAULT_PREFERENCES,
  owner: 'account',
});
