import type { Feature } from '../../navigation';
import { AccountScreen } from './screens/AccountScreen';
import { SignInScreen } from './screens/SignInScreen';

export const accountFeature: Feature = {
  screens: { Account: { component: AccountScreen }, SignIn: { component: SignInScreen } },
};
