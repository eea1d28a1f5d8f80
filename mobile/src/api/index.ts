export { ApiError, toApiError } from './ApiError';
export { call, forgetIfDeleted } from './client';
export { queueCall } from './outbox';
export { queryKeyOf, refresh, setAnswer } from './queryClient';
export { useRemote, type Remote } from './remote';
export { createSender } from './sender';
export { useAction, type Action, type ActionState } from './useAction';
export { useApiQuery } from './useApiQuery';
