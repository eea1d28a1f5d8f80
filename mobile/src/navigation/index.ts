export { navigationRef, showTab } from './navigationRef';
export { requestSignIn } from './requestSignIn';
export type { Feature, ScreenProps } from './types';
export { useAppNavigation } from './useAppNavigation';
