export { ApiError, toApiError } from './ApiError';
export { call } from './client';
export { queryKeyOf, refresh, setAnswer } from './queryClient';
export { recoveryInterval, useRemote, type Remote } from './remote';
export { useAction } from './useAction';
export { useApiQuery } from './useApiQuery';
