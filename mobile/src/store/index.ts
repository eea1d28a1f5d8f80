export {
  setPlanPlace,
  usePlanDraft,
  type PlanDraft,
  type PlanField,
  type PlanTime,
} from './planDraft';
export { usePreferences } from './preferences';
export { now, regionTimeZone, toServerTime, useRegion } from './region';
export {
  currentSession,
  forgetDeletedAccount,
  onAccountForgotten,
  signOut,
  startSession,
  updateUser,
  useAccountOwner,
  useUser,
} from './session';
export { accountsWithLeftovers, createStoredStore, signOutWarnings } from './storedStore';
