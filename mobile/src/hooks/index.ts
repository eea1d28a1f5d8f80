export { useIsOnline, useOnResume } from './useConnection';
export { useDebounced } from './useDebounced';
export { useIsVisible } from './useIsVisible';
export { useLocation } from './useLocation';
export { useNow } from './useNow';
export { usePlacePicker } from './usePlacePicker';
export { useSentPosition } from './useSentPosition';
export { useSignedInAction } from './useSignedInAction';
