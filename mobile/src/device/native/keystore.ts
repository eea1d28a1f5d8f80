import { t } from '@halto/contract';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from '../device';

const service = 'app.halto.session';

export const keystore: Keystore = {
  async read() {
    // Android can lose the key that the token was sealed with. The rider then signs in again.
    const entry = await getGenericPassword({ service }).catch(() => null);
    return entry ? entry.password : null;
  },

  async write(token) {
    const saved = await setGenericPassword('session', token, {
      service,
      // A locked phone must be able to end a trip.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error(t('phone.signInNotKept'));
  },

  async clear() {
    await resetGenericPassword({ service });
  },
};
