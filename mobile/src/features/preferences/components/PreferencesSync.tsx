import { preferencesSender, useUnsentCount } from '../services/sync';

export function PreferencesSync(): null {
  preferencesSender.useRetries(useUnsentCount());
  return null;
}
